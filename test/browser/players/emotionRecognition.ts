import type { Page } from '@playwright/test';

import type { Round } from '@/types/exercise';

import { chooseAnswer } from './choices';

/** The file name of the loaded image stands in for looking at the face. */
export async function playEmotionRecognition(page: Page, round: Round): Promise<void> {
  if (round === 'practice') return chooseAnswer(page, 'Sleepy');
  for (let faceNumber = 1; faceNumber <= 12; faceNumber++) {
    const image = page.getByRole('img', { name: `Face ${faceNumber}`, exact: true }).locator('img');
    const emotion = (await image.getAttribute('src'))?.match(/([a-z]+)-[12]\./)?.[1];
    await chooseAnswer(page, new RegExp(`^${emotion}$`, 'i'));
  }
}
