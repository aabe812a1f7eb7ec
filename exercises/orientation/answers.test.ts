import { getAcceptedAnswers, type AnswerContext } from './answers';
import type { QuestionKind } from './stimuli';

function getAnswers(kind: QuestionKind, answeredAt: string, overrides: Partial<AnswerContext> = {}): string[] {
  const answerEpochMs = Date.parse(answeredAt);
  const context: AnswerContext = { seasons: 'northern', timeZone: 'UTC', startEpochMs: answerEpochMs, ...overrides };
  return getAcceptedAnswers(kind, answerEpochMs, context);
}

describe('the date', () => {
  it.each([
    ['year', '2027'],
    ['month', 'January'],
    ['weekday', 'Sunday'],
  ] as const)('accepts only the current %s', (kind, expectedAnswer) => {
    expect(getAnswers(kind, '2027-01-10T10:00Z')).toEqual([expectedAnswer]);
  });

  it.each([
    ['Pacific/Auckland', '2027'],
    ['America/Los_Angeles', '2026'],
  ])('is judged in the time zone %s', (timeZone, expectedYear) => {
    expect(getAnswers('year', '2026-12-31T20:00Z', { timeZone })).toEqual([expectedYear]);
  });

  it.each([
    ['year', ['2027', '2026']],
    ['month', ['January', 'December']],
    ['weekday', ['Friday', 'Thursday']],
  ] as const)('accepts the %s on both sides of a midnight within the round', (kind, expectedAnswers) => {
    const startEpochMs = Date.parse('2026-12-31T23:59Z');

    expect(getAnswers(kind, '2027-01-01T00:01Z', { startEpochMs })).toEqual(expectedAnswers);
  });

  it('does not accept the start date of a round that resumes days later', () => {
    const startEpochMs = Date.parse('2027-01-07T10:00Z');

    expect(getAnswers('weekday', '2027-01-10T10:00Z', { startEpochMs })).toEqual(['Sunday']);
  });
});

describe('the part of the day', () => {
  it.each([
    ['00:00', ['Night']],
    ['03:59', ['Night']],
    ['04:00', ['Morning', 'Night']],
    ['06:00', ['Morning', 'Night']],
    ['06:01', ['Morning']],
    ['10:59', ['Morning']],
    ['11:00', ['Morning', 'Afternoon']],
    ['13:00', ['Morning', 'Afternoon']],
    ['13:01', ['Afternoon']],
    ['16:00', ['Afternoon', 'Evening']],
    ['18:01', ['Evening']],
    ['20:00', ['Evening', 'Night']],
    ['22:01', ['Night']],
  ])('at %s accepts %j', (time, expectedAnswers) => {
    expect(getAnswers('part_of_day', `2027-01-10T${time}Z`)).toEqual(expectedAnswers);
  });

  it('is judged at the time of the answer', () => {
    const startEpochMs = Date.parse('2027-01-10T12:30Z');

    expect(getAnswers('part_of_day', '2027-01-10T13:15Z', { startEpochMs })).toEqual(['Afternoon']);
  });

  it('follows daylight saving time', () => {
    expect(getAnswers('part_of_day', '2027-07-10T12:30Z', { timeZone: 'Europe/London' })).toEqual(['Afternoon']);
  });
});

describe('the season', () => {
  it('accepts summer on 15 January in Sydney', () => {
    const sydney = { timeZone: 'Australia/Sydney', seasons: 'southern' } as const;

    expect(getAnswers('season', '2027-01-15T10:00+11:00', sydney)).toEqual(['Summer']);
  });

  it.each([
    ['northern', '02-28', ['Winter']],
    ['northern', '03-01', ['Spring', 'Winter']],
    ['northern', '03-23', ['Spring', 'Winter']],
    ['northern', '03-24', ['Spring']],
    ['northern', '07-10', ['Summer']],
    ['northern', '12-10', ['Winter', 'Autumn']],
    ['southern', '06-23', ['Winter', 'Autumn']],
    ['southern', '10-10', ['Spring']],
  ] as const)('with %s seasons on %s accepts %j', (seasons, date, expectedAnswers) => {
    expect(getAnswers('season', `2027-${date}T10:00Z`, { seasons })).toEqual(expectedAnswers);
  });
});

describe('the day of the month', () => {
  it.each([
    ['2027-01-10', ['10', '9', '11']],
    ['2027-01-31', ['31', '30', '1']],
    ['2028-03-01', ['1', '29', '2']],
  ])('on %s accepts %j', (date, expectedAnswers) => {
    expect(getAnswers('day_of_month', `${date}T10:00Z`)).toEqual(expectedAnswers);
  });
});
