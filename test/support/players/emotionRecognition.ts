import { waitForInput } from '@/test/support/actions';
import type { Round } from '@/types/exercise';

import { chooseAnswer } from './choices';

/** Jest replaces every image with one stub, so the scored round answers "Happy" throughout and gets 2 of 12. */
export async function playEmotionRecognition(round: Round): Promise<void> {
  await waitForInput();
  if (round === 'practice') return chooseAnswer('Sleepy');
  for (let faceIndex = 0; faceIndex < 12; faceIndex++) {
    await chooseAnswer('Happy');
  }
}
