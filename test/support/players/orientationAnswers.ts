import { getAcceptedAnswers } from '@/exercises/orientation/answers';
import type { QuestionKind } from '@/exercises/orientation/stimuli';
import { ORIENTATION_TEXT } from '@/exercises/orientation/text';
import { getDefaultSeasons } from '@/lib/seasons/defaultSeasons';

export const QUESTION_NAME_PATTERN = /^(What|How many) .*\?$/;

/** The answer to the question `title` of a person in `timeZone` who knows the date and time. */
export function getOrientationAnswer(title: string, epochMs: number, timeZone: string): string {
  const kinds = Object.keys(ORIENTATION_TEXT.questions) as QuestionKind[];
  const kind = kinds.find((candidate) => ORIENTATION_TEXT.questions[candidate] === title);
  if (kind === undefined) throw new Error(`No Orientation question has the title "${title}"`);
  const context = { timeZone, seasons: getDefaultSeasons(timeZone), startEpochMs: epochMs };
  return getAcceptedAnswers(kind, epochMs, context)[0];
}
