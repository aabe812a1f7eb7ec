import { getLocalTime } from '@/lib/localTime';
import type { Seasons } from '@/types/records';

import { createQuestions, getOptions } from './stimuli';

const TIME = getLocalTime(Date.parse('2027-02-01T10:00Z'), 'UTC');
const SEEDS = Array.from({ length: 100 }, (_, seed) => seed);

function createScoredQuestions(seasons: Seasons, seed = 1) {
  return createQuestions({ round: 'scored', seed, seasons });
}

describe('createQuestions', () => {
  it('asks the year, month, weekday, part of the day and season', () => {
    const kinds = createScoredQuestions('northern').map((question) => question.kind);

    expect(kinds).toEqual(['year', 'month', 'weekday', 'part_of_day', 'season']);
  });

  it('asks the day of the month where there are no seasons', () => {
    expect(createScoredQuestions('none')[4].kind).toBe('day_of_month');
  });

  it('asks no scored question in practice', () => {
    expect(createQuestions({ round: 'practice', seed: 1, seasons: 'northern' })).toEqual([{ kind: 'practice' }]);
  });
});

describe('getOptions', () => {
  it('puts the current year in any of the 6 positions', () => {
    const positions = SEEDS.map((seed) => getOptions(createScoredQuestions('northern', seed)[0], TIME).indexOf('2027'));

    expect(new Set(positions)).toEqual(new Set([0, 1, 2, 3, 4, 5]));
  });

  it('offers the current day and both adjacent days for every seed', () => {
    for (const seed of SEEDS) {
      expect(getOptions(createScoredQuestions('none', seed)[4], TIME).join()).toContain('31,1,2');
    }
  });
});
