import { screen } from '@testing-library/react-native';

import { waitForInput } from '@/test/support/actions';
import type { Round } from '@/types/exercise';

import { chooseAnswer } from './choices';
import { getOrientationAnswer, QUESTION_NAME_PATTERN } from './orientationAnswers';

/** The time zone of the fake clock. */
const TIME_ZONE = 'Europe/London';

export async function playOrientation(round: Round): Promise<void> {
  await waitForInput();
  for (let questionIndex = 0; questionIndex < (round === 'practice' ? 1 : 5); questionIndex++) {
    const title: string = screen.getByText(QUESTION_NAME_PATTERN).props.children;
    await chooseAnswer(getOrientationAnswer(title, Date.now(), TIME_ZONE));
  }
}
