import * as fc from 'fast-check';

import { buildScoredSession } from '@/test/builders/scoredSession';

import { createDomainScores, type ScoredSession } from './sessionScores';
import { computeSessionStatuses } from './status';

function buildSessions(scores: number[]): ScoredSession[] {
  return scores.map((score) => buildScoredSession(score));
}

function computeLastStatus(sessions: ScoredSession[]) {
  return computeSessionStatuses(sessions)[sessions.length - 1];
}

describe('computeSessionStatuses', () => {
  it('returns no entry for no session', () => expect(computeSessionStatuses([])).toEqual([]));

  it('gives the third session the first status', () => {
    expect(computeSessionStatuses(buildSessions([70, 72, 74]))).toEqual([
      { status: 'no_baseline', compositeChange: null, droppedDomains: [] },
      { status: 'no_baseline', compositeChange: null, droppedDomains: [] },
      { status: 'stable', compositeChange: 3, droppedDomains: [] },
    ]);
  });

  it.each([
    [60, 'attention'],
    [65, 'attention'],
    [65.001, 'stable'],
    [71, 'stable'],
    [80.999, 'stable'],
    [81, 'improving'],
  ])('classifies %d after 70, 72 and 74 as %s', (score, expectedStatus) => {
    expect(computeLastStatus(buildSessions([70, 72, 74, score])).status).toBe(expectedStatus);
  });

  it.each([
    [64.1, 56.1, 'attention'],
    [56.1, 64.1, 'improving'],
  ])('counts %d to %d as a change of 8 despite floating-point error', (previousScore, score, expectedStatus) => {
    expect(computeLastStatus(buildSessions([previousScore, previousScore, score])).status).toBe(expectedStatus);
  });

  it('measures the change against the previous 2 sessions, not the baseline', () => {
    expect(computeLastStatus(buildSessions([50, 50, 50, 80, 90, 82])).compositeChange).toBe(-3);
  });

  it.each([
    [65, 'attention'],
    [65.001, 'stable'],
  ])('classifies a memory score of %d against a baseline of 80 as %s', (memory, expectedStatus) => {
    const sessions = [...buildSessions([80, 80, 80]), buildScoredSession(80, { memory })];

    expect(computeLastStatus(sessions).status).toBe(expectedStatus);
  });

  it('lists the dropped domains in display order', () => {
    const sessions = [
      ...buildSessions([80, 80, 80]),
      buildScoredSession(80, { emotions: 50, memory: 60, planning: 70 }),
    ];

    expect(computeLastStatus(sessions).droppedDomains).toEqual(['memory', 'emotions']);
  });

  it('prefers attention when improving also applies', () => {
    const sessions = [...buildSessions([60, 60, 60]), buildScoredSession(90, { orientation: 40 })];

    expect(computeLastStatus(sessions)).toEqual({
      status: 'attention',
      compositeChange: 20,
      droppedDomains: ['orientation'],
    });
  });

  it('applies the domain rule to the third session', () => {
    const sessions = [...buildSessions([80, 80]), buildScoredSession(80, { orientation: 60 })];

    expect(computeLastStatus(sessions).status).toBe('attention');
  });
});

describe('computeSessionStatuses properties', () => {
  const PROPERTY_OPTIONS = { seed: 1 };
  const scoreArbitrary = fc.integer({ min: 400, max: 900 }).map((tenths) => tenths / 10);
  const sessionArbitrary = fc
    .record({
      memory: scoreArbitrary,
      attention: scoreArbitrary,
      planning: scoreArbitrary,
      orientation: scoreArbitrary,
      emotions: scoreArbitrary,
    })
    .map((domainScores) => ({ domainScores }));
  const historyArbitrary = fc.array(sessionArbitrary, { minLength: 3, maxLength: 12 });

  function shiftSession({ domainScores }: ScoredSession, offset: number): ScoredSession {
    return { domainScores: createDomainScores((domain) => domainScores[domain] + offset) };
  }

  it('never changes an earlier entry when a session is added', () => {
    fc.assert(
      fc.property(historyArbitrary, sessionArbitrary, (sessions, session) => {
        expect(computeSessionStatuses([...sessions, session]).slice(0, -1)).toEqual(computeSessionStatuses(sessions));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never gives a worse status for higher scores', () => {
    const statusRanking = ['attention', 'stable', 'improving'];

    fc.assert(
      fc.property(historyArbitrary, sessionArbitrary, fc.nat(10), (sessions, session, gain) => {
        const computeRank = (offset: number) =>
          statusRanking.indexOf(computeLastStatus([...sessions, shiftSession(session, offset)]).status);
        return computeRank(gain) >= computeRank(0);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives the same statuses when every score shifts by a constant', () => {
    fc.assert(
      fc.property(historyArbitrary, (sessions) => {
        const listStatuses = (offset: number) =>
          computeSessionStatuses(sessions.map((session) => shiftSession(session, offset))).map(({ status }) => status);

        expect(listStatuses(7.3)).toEqual(listStatuses(0));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
