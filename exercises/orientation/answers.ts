import { getDayOfMonthAfter, getLocalTime, type LocalTime } from '@/lib/localTime';
import type { RoundContext } from '@/types/exercise';
import type { Seasons } from '@/types/records';

import { PRACTICE_ANSWER, type QuestionKind } from './stimuli';
import { MONTHS, PARTS_OF_DAY, SEASONS, WEEKDAYS } from './text';

export type AnswerContext = Pick<RoundContext, 'seasons' | 'startEpochMs' | 'timeZone'>;

const MINUTES_PER_DAY = 1440;
/** Indexed like `PARTS_OF_DAY`. */
const PART_OF_DAY_START_HOURS = [5, 12, 17, 21];
const PART_OF_DAY_TOLERANCE_MINUTES = 60;
const SPRING_START_MONTH_INDICES = { northern: 2, southern: 8 };
const LAST_DAY_OF_PREVIOUS_SEASON = 23;
/** Limits how long the date at the start of the round stays accepted, since a paused round can resume days later. */
const START_DATE_VALIDITY_MS = 3_600_000;

/** The answers that are right at `answerEpochMs`. In a round that crosses midnight, both dates are right. */
export function getAcceptedAnswers(kind: QuestionKind, answerEpochMs: number, context: AnswerContext): string[] {
  const isStartDateAccepted = kind !== 'part_of_day' && answerEpochMs - context.startEpochMs <= START_DATE_VALIDITY_MS;
  const instants = isStartDateAccepted ? [answerEpochMs, context.startEpochMs] : [answerEpochMs];
  const answers = instants.flatMap((epochMs) =>
    getAnswersAt(kind, getLocalTime(epochMs, context.timeZone), context.seasons),
  );
  return [...new Set(answers)];
}

function getAnswersAt(kind: QuestionKind, time: LocalTime, seasons: Seasons): string[] {
  switch (kind) {
    case 'practice':
      return [PRACTICE_ANSWER];
    case 'year':
      return [String(time.year)];
    case 'month':
      return [MONTHS[time.monthIndex]];
    case 'weekday':
      return [WEEKDAYS[time.weekdayIndex]];
    case 'part_of_day':
      return getPartsOfDay(time);
    case 'season':
      return getSeasons(time, SPRING_START_MONTH_INDICES[seasons === 'southern' ? 'southern' : 'northern']);
    case 'day_of_month':
      return [0, -1, 1].map((dayOffset) => String(getDayOfMonthAfter(time, dayOffset)));
  }
}

function getPartsOfDay({ minuteOfDay }: LocalTime): string[] {
  return PARTS_OF_DAY.filter((_, index) => {
    const endHour = PART_OF_DAY_START_HOURS[(index + 1) % PARTS_OF_DAY.length];
    const firstMinute = PART_OF_DAY_START_HOURS[index] * 60 - PART_OF_DAY_TOLERANCE_MINUTES;
    const lastMinute = endHour * 60 + PART_OF_DAY_TOLERANCE_MINUTES;
    return countMinutesBetween(firstMinute, minuteOfDay) <= countMinutesBetween(firstMinute, lastMinute);
  });
}

/** Counts forwards, wrapping at midnight. */
function countMinutesBetween(fromMinute: number, toMinute: number): number {
  return (toMinute - fromMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

function getSeasons({ monthIndex, dayOfMonth }: LocalTime, springStartMonthIndex: number): string[] {
  const monthsSinceSpringStart = (monthIndex - springStartMonthIndex + 12) % 12;
  const seasonIndex = Math.floor(monthsSinceSpringStart / 3);
  const previousSeasonIndex = (seasonIndex + SEASONS.length - 1) % SEASONS.length;
  const isPreviousAccepted = monthsSinceSpringStart % 3 === 0 && dayOfMonth <= LAST_DAY_OF_PREVIOUS_SEASON;
  return isPreviousAccepted ? [SEASONS[seasonIndex], SEASONS[previousSeasonIndex]] : [SEASONS[seasonIndex]];
}
