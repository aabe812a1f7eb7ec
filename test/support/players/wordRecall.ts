import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, waitForInput } from '@/test/support/actions';
import type { Round } from '@/types/exercise';

const POLL_INTERVAL_MS = 500;
const STUDY_PROGRESS_PATTERN = /^Word \d of \d$/;

/** The words of the latest study phase. */
let studiedWords: string[] = [];

/** Watches a study phase or a review to its end, and returns its words. */
export async function studyWords(): Promise<string[]> {
  const words = new Set<string>();
  await screen.findByText(STUDY_PROGRESS_PATTERN);
  while (screen.queryByText(STUDY_PROGRESS_PATTERN) !== null) {
    screen.queryAllByTestId('study-word').forEach((element) => words.add(element.props.children));
    await advanceTime(POLL_INTERVAL_MS);
  }
  studiedWords = [...words];
  return studiedWords;
}

/** Selects or types `words`, whichever the screen offers. A word that the grid lacks is left out. */
export async function enterWords(words: readonly string[]): Promise<void> {
  await waitForInput();
  const input = screen.queryByLabelText('Type a word');
  for (const word of words) {
    if (input === null) {
      screen.queryAllByLabelText(word).forEach((tile) => fireEvent.press(tile));
    } else {
      fireEvent.changeText(input, word);
      fireEvent(input, 'submitEditing');
    }
  }
}

async function recallWords(words: readonly string[]) {
  await enterWords(words);
  await pressButton('Done');
  if (screen.queryByText('Any more words?') !== null) await pressButton('Finish');
}

export async function playWordRecallImmediate(_round: Round): Promise<void> {
  await recallWords(await studyWords());
}

export async function playWordRecallDelayed(round: Round): Promise<void> {
  if (round === 'scored') return recallWords(studiedWords);
  const question: string = (await screen.findByText(/^Practice: /)).props.children;
  return recallWords([question.split(/[“”]/)[1]]);
}
