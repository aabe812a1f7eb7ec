import * as fc from 'fast-check';

import { PACKAGE_TESTS } from '@/constants/tests';
import { buildPerson } from '@/test/builders/records';
import { saveCompletedSession, type CompletedSessionOptions } from '@/test/builders/saveCompletedSession';
import { createInMemoryRepository } from '@/test/fakes/inMemoryRepository';

import { explainStatus } from './explainStatus';

type SessionOptions = Omit<CompletedSessionOptions, 'personId'>;

const BASELINE: SessionOptions[] = [{}, {}, {}];

/** Explains the last of `sessions`. Every score that is left open is 80. */
async function explainLatest(sessions: SessionOptions[]) {
  const repository = createInMemoryRepository();
  const person = buildPerson();
  await repository.createPerson(person);
  let sessionId = '';
  for (const options of sessions)
    sessionId = await saveCompletedSession(repository, { personId: person.id, ...options });
  const comparison = (await repository.getSessionComparison(sessionId))!;
  return { comparison, ...explainStatus(comparison) };
}

async function listDetailTexts(sessions: SessionOptions[]) {
  return (await explainLatest(sessions)).details.map(({ text }) => text);
}

describe('reason', () => {
  it('counts the sessions toward a missing baseline', async () => {
    expect((await explainLatest([{}])).short.headline).toBe('Baseline: 1 of 3 tests.');
  });

  it.each([
    [82, 'About 2 points above your last two tests, and 2 points above your baseline.'],
    [80.4, 'Level with your last two tests, and level with your baseline.'],
    [79, 'About 1 point below your last two tests, and 1 point below your baseline.'],
    [72, 'About 8 points below your last two tests, and 8 points below your baseline.'],
  ])('places a score of %d against a history of 80', async (score, expected) => {
    expect((await explainLatest([...BASELINE, { score }])).reason).toBe(expected);
  });

  it('does not round a stable change of 7.6 up to the threshold', async () => {
    expect((await explainLatest([...BASELINE, { score: 72.4 }])).reason).toMatch(/^Just under 8 points below/);
  });

  it('names a dropped domain even when the composite rose by 8', async () => {
    const { reason } = await explainLatest([...BASELINE, { score: 100, domainScores: { orientation: 60 } }]);

    expect(reason).toBe('Orientation is 20 points below your baseline.');
  });

  it('lists several dropped domains', async () => {
    const { reason } = await explainLatest([...BASELINE, { domainScores: { memory: 50, planning: 50, emotions: 50 } }]);

    expect(reason).toBe('Memory, Planning and Emotions are below your baseline.');
  });
});

describe('details', () => {
  it.each<[SessionOptions['scaledScores'], string]>([
    [{ orientation: 60 }, 'Orientation: one answer fewer than your usual.'],
    [{ word_recall_delayed: 37.5 }, 'Delayed Word Recall: 3 words fewer than your usual.'],
    [{ reaction_time: 40 }, 'Reaction Time: 220 ms slower than your usual.'],
    [{ sequential_planning: 60 }, 'Sequential Planning: 2 moves more than your usual.'],
    [{ sequential_planning: 56 }, 'Sequential Planning: 2 moves more and 20 s slower than your usual.'],
  ])('gives %j in raw units', async (scaledScores, expected) => {
    expect(await listDetailTexts([...BASELINE, { scaledScores }])).toEqual([expected]);
  });

  it('says "at least" when the two previous results differ', async () => {
    const sessions = [75, 62.5, 100].map((score) => ({ scaledScores: { word_recall_delayed: score } }));

    expect(await listDetailTexts([{}, ...sessions])).toEqual([
      'Delayed Word Recall: at least 2 words more than the last two times.',
    ]);
  });

  it('compares with the baseline when the result is between the two previous ones', async () => {
    const sessions = [50, 100, 87.5].map((score) => ({ scaledScores: { word_recall_delayed: score } }));

    expect(await listDetailTexts([{}, ...sessions])).toEqual(['Delayed Word Recall: one word more than your usual.']);
  });

  it('gives only the largest difference of each domain when several dropped', async () => {
    const scaledScores = { word_recall_immediate: 62.5, word_recall_delayed: 25, orientation: 60 };

    expect(await listDetailTexts([...BASELINE, { scaledScores }])).toEqual([
      'Delayed Word Recall: 4 words fewer than your usual.',
      'Orientation: one answer fewer than your usual.',
    ]);
  });

  it('reports a timeout as such, not as a difference in seconds', async () => {
    const { comparison } = await explainLatest([...BASELINE, { scaledScores: { trail_making_a: 0 } }]);
    const results = comparison.session.results.map((result) =>
      result.testKey === 'trail_making_a' ? { ...result, rawValue: 150 } : result,
    );

    expect(explainStatus({ ...comparison, session: { ...comparison.session, results } }).details).toEqual([
      { domain: 'attention', text: 'Trail Making A: not finished in 150 s.' },
    ]);
  });
});

describe('change of package', () => {
  const LOW_DIGIT_SPAN: SessionOptions = { package: 'standard', scaledScores: { digit_span: 100 / 6 } };

  it('attributes a drop to a test that the baseline lacked', async () => {
    expect(await listDetailTexts([...BASELINE, LOW_DIGIT_SPAN])).toEqual([
      'Digit Span (4 digits) was not part of your baseline.',
      'Counting only the exercises that both packages share, Memory is level with your baseline.',
    ]);
  });

  it('names the package as the possible cause in the short form', async () => {
    expect((await explainLatest([...BASELINE, LOW_DIGIT_SPAN])).short).toEqual({
      headline: 'Memory is 21 points below your baseline.',
      detail: 'The change of package may be the cause.',
      nextStep: 'Keep to one package next time.',
    });
  });

  it('does not blame the package when the shared tests dropped too', async () => {
    const { nextStep } = await explainLatest([...BASELINE, { package: 'standard', domainScores: { memory: 50 } }]);

    expect(nextStep).toMatch(/^A single dip is common/);
  });

  it.each<[SessionOptions[], RegExp]>([
    [[...BASELINE, { package: 'standard' }], /Standard package, and your baseline came from Quick/],
    [[{ package: 'standard' }, {}, {}, {}], /Quick package, and your baseline came partly from Standard/],
    [[...BASELINE, { package: 'standard' }, {}], /your last two tests included a Standard one/],
    [[...BASELINE, { recallMode: 'typed' }], /recalled the words in a different way/],
  ])('remarks on the difference in %j', async (sessions, expected) => {
    expect((await explainLatest(sessions)).remarks).toEqual([expect.stringMatching(expected)]);
  });

  it('has no remark when the sessions are comparable', async () => {
    expect((await explainLatest([...BASELINE, {}])).remarks).toEqual([]);
  });
});

it('does not call a second Attention in a row a single dip', async () => {
  const { nextStep } = await explainLatest([...BASELINE, { score: 60 }, { score: 60 }]);

  expect(nextStep).toMatch(/^Your previous test was also marked ‘Attention’/);
});

describe('any history', () => {
  const sessionOptions = fc.record({
    package: fc.constantFrom('quick' as const, 'standard' as const),
    scaledScores: fc.dictionary(fc.constantFrom(...PACKAGE_TESTS.standard), fc.integer({ min: 30, max: 100 })),
  });

  function assertForAnyHistory(check: (explanation: Awaited<ReturnType<typeof explainLatest>>) => void) {
    const histories = fc.array(sessionOptions, { minLength: 1, maxLength: 6 });
    return fc.assert(
      fc.asyncProperty(histories, async (sessions) => check(await explainLatest(sessions))),
      { seed: 1 },
    );
  }

  it('gives the urgent advice exactly for Attention', () =>
    assertForAnyHistory(({ comparison, urgentAdvice }) => {
      const isAttention = comparison.session.status === 'attention';
      expect(urgentAdvice).toBe(isAttention ? 'Sudden confusion needs urgent medical help.' : null);
    }));

  it('has no broken value, zero difference or forbidden reassurance', () =>
    assertForAnyHistory(({ comparison: _comparison, ...explanation }) => {
      expect(JSON.stringify(explanation)).not.toMatch(
        /NaN|undefined|\d\.\d|-\d|\b0 point|all clear|normal|no decline/i,
      );
    }));
});
