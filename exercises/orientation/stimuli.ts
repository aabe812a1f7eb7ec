import { getDayOfMonthAfter, type LocalTime } from '@/lib/localTime';
import { createRandom } from '@/lib/random';
import type { RoundContext } from '@/types/exercise';

import { MONTHS, PARTS_OF_DAY, SEASONS, WEEKDAYS } from './text';

export type Question =
  | { kind: 'practice' | 'month' | 'weekday' | 'part_of_day' | 'season' }
  /** The options are consecutive numbers, with the current value at `answerIndex`. */
  | { kind: 'year' | 'day_of_month'; answerIndex: number };

export type QuestionKind = Question['kind'];

export const PRACTICE_ANSWER = '24';
const PRACTICE_OPTIONS = ['12', PRACTICE_ANSWER, '36', '48'];
const YEAR_OPTION_COUNT = 6;
/** 3 of the 12 days are accepted, so a guess is as likely to be right as for the season. */
const DAY_OPTION_COUNT = 12;

export function createQuestions({
  round,
  seed,
  seasons,
}: Pick<RoundContext, 'round' | 'seed' | 'seasons'>): Question[] {
  if (round === 'practice') return [{ kind: 'practice' }];
  const random = createRandom(seed);
  return [
    { kind: 'year', answerIndex: random.nextInteger(0, YEAR_OPTION_COUNT - 1) },
    { kind: 'month' },
    { kind: 'weekday' },
    { kind: 'part_of_day' },
    seasons === 'none'
      ? { kind: 'day_of_month', answerIndex: random.nextInteger(1, DAY_OPTION_COUNT - 2) }
      : { kind: 'season' },
  ];
}

export function getOptions(question: Question, time: LocalTime): readonly string[] {
  switch (question.kind) {
    case 'practice':
      return PRACTICE_OPTIONS;
    case 'year':
      return Array.from({ length: YEAR_OPTION_COUNT }, (_, index) => String(time.year + index - question.answerIndex));
    case 'month':
      return MONTHS;
    case 'weekday':
      return WEEKDAYS;
    case 'part_of_day':
      return PARTS_OF_DAY;
    case 'season':
      return SEASONS;
    case 'day_of_month':
      return Array.from({ length: DAY_OPTION_COUNT }, (_, index) =>
        String(getDayOfMonthAfter(time, index - question.answerIndex)),
      );
  }
}
