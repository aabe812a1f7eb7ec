import * as fc from 'fast-check';

import { buildPerson } from '@/test/builders/records';
import { saveCompletedSession, type CompletedSessionOptions } from '@/test/builders/saveCompletedSession';
import { createInMemoryRepository } from '@/test/fakes/inMemoryRepository';

import { loadSustainedChangeSummary, summarizeSustainedChange } from './sustainedChangeSummary';

type SessionOptions = Omit<CompletedSessionOptions, 'personId'> & { monthIndex?: number };

/** One session a month unless `monthIndex` is given. */
async function saveSessions(sessions: SessionOptions[]) {
  const repository = createInMemoryRepository();
  const person = buildPerson();
  await repository.createPerson(person);
  for (const [index, { monthIndex = index, ...options }] of sessions.entries()) {
    const completedAt = new Date(Date.UTC(2020, monthIndex, 15, 12)).toISOString();
    await saveCompletedSession(repository, { personId: person.id, completedAt, ...options });
  }
  const latestSession = (await repository.getLatestCompletedSession(person.id))!;
  return { repository, latestSession, summary: await loadSustainedChangeSummary(repository, latestSession) };
}

function repeatSession(count: number, options: SessionOptions = {}): SessionOptions[] {
  return Array(count).fill(options);
}

it('needs 1 more sample after 5 monthly sessions', async () => {
  const { summary } = await saveSessions(repeatSession(5));

  expect(summary).toEqual({ kind: 'too_few_samples', missingSampleCount: 1 });
});

it('counts the sessions of one month as one sample', async () => {
  const { summary } = await saveSessions(repeatSession(6, { monthIndex: 0 }));

  expect(summary).toEqual({ kind: 'too_few_samples', missingSampleCount: 5 });
});

it('finds no clear change in 6 equal months', async () => {
  const { summary } = await saveSessions(repeatSession(6));

  expect(summary).toEqual({ kind: 'no_clear_change' });
});

it('finds a change after 3 low months', async () => {
  const { summary } = await saveSessions([...repeatSession(3), ...repeatSession(3, { score: 70 })]);

  expect(summary).toMatchObject({ kind: 'change', change: { declines: [{ metric: 'composite', points: 10 }] } });
});

it('ignores the tests that only the Standard package has', async () => {
  const lowExtraTests = {
    package: 'standard',
    scaledScores: { digit_span: 0, go_no_go: 0, trail_making_b: 0 },
  } as const;
  const { summary } = await saveSessions([...repeatSession(3), ...repeatSession(3, lowExtraTests)]);

  expect(summary).toEqual({ kind: 'no_clear_change' });
});

it.each<SessionOptions>([{ assisted: true }, { recallMode: 'typed' }])(
  'uses only the sessions that match the latest one in %j',
  async (options) => {
    const { summary } = await saveSessions([...repeatSession(6), ...repeatSession(2, options)]);

    expect(summary).toEqual({ kind: 'too_few_samples', missingSampleCount: 4 });
  },
);

it('gives the same answer from its bounded read as from the full history', async () => {
  const histories = fc.record({
    noise: fc.array(fc.integer({ min: -3, max: 3 }), { minLength: 36, maxLength: 55 }),
    monthlyLoss: fc.constantFrom(0, 0.35, 0.5),
    onsetIndex: fc.integer({ min: 0, max: 35 }),
  });

  await fc.assert(
    fc.asyncProperty(histories, async ({ noise, monthlyLoss, onsetIndex }) => {
      const sessions = noise.map((offset, index) => ({
        score: 80 + offset - monthlyLoss * Math.max(0, index - onsetIndex),
      }));
      const { repository, latestSession, summary } = await saveSessions(sessions);
      const allSessions = await repository.listMonthlySessions({
        ...latestSession,
        earliestCount: 100,
        latestCount: 0,
      });

      expect(summary).toEqual(summarizeSustainedChange(allSessions));
    }),
    { seed: 1, numRuns: 25 },
  );
});
