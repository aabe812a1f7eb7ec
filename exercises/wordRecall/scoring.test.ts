import type { RecallMode } from '@/types/records';

import { getDelayedFeedback, getImmediateFeedback, scoreRecall, type RecallTrial } from './scoring';

const TARGETS = ['Album', 'Uncle', 'Sleeve', 'Bamboo', 'Lettuce', 'Giraffe', 'Library', 'Caravan'];

function buildTrials(mode: RecallMode, responses: string[], targets = TARGETS): RecallTrial[] {
  return [{ listIndex: 0, targets, options: [], exposures: [], mode, responses, responseTimeMs: 10_000 }];
}

describe('scoreRecall', () => {
  it('scores 6 targets and 2 distractors as 75 with 2 errors', () => {
    expect(scoreRecall(buildTrials('grid', [...TARGETS.slice(0, 6), 'Horse', 'Table']))).toEqual({
      rawValue: 6,
      rawUnit: 'count',
      errors: 2,
      scaled: 75,
      durationMs: null,
    });
  });

  it('scores no responses as 0', () => {
    expect(scoreRecall(buildTrials('grid', []))).toMatchObject({ rawValue: 0, errors: 0, scaled: 0 });
  });

  it('counts several spellings of a target once', () => {
    const score = scoreRecall(buildTrials('typed', ['giraffe', 'girafe', 'Giraffes']));

    expect(score).toMatchObject({ rawValue: 1, errors: 0 });
  });

  it('counts a repeated wrong word as 1 error', () => {
    const score = scoreRecall(buildTrials('typed', ['horse album', 'Horse']));

    expect(score).toMatchObject({ rawValue: 1, errors: 1 });
  });
});

describe('practice feedback', () => {
  it('is successful when exactly the targets are given', () => {
    expect(getImmediateFeedback(buildTrials('grid', ['Sock', 'Kite'], ['Kite', 'Sock'])).isSuccessful).toBe(true);
  });

  it('names the practice words after a miss', () => {
    const { message } = getImmediateFeedback(buildTrials('grid', ['Kite'], ['Kite', 'Sock']));

    expect(message).toContain('The words were Kite and Sock.');
  });

  it('is unsuccessful when a wrong word is added', () => {
    expect(getDelayedFeedback(buildTrials('typed', ['kite', 'horse'], ['Kite'])).isSuccessful).toBe(false);
  });
});
