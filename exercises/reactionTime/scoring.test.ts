import type { ReactionTrial } from './reducer';
import { getReactionFeedback, scoreReactionTime } from './scoring';

const FALSE_START: ReactionTrial = { delayMs: 2000, outcome: 'false_start', latencyMs: null, reactionMs: null };
const TIMEOUT: ReactionTrial = { delayMs: 2000, outcome: 'timeout', latencyMs: null, reactionMs: 3000 };

function buildResponse(reactionMs: number): ReactionTrial {
  return { delayMs: 2000, outcome: 'response', latencyMs: reactionMs, reactionMs };
}

describe('scoreReactionTime', () => {
  it('takes the median, so that one timeout barely matters', () => {
    const score = scoreReactionTime([buildResponse(300), TIMEOUT, buildResponse(340), buildResponse(320)]);

    expect(score.rawValue).toBe(330);
  });

  it.each([
    [200, 100],
    [250, 100],
    [525, 50],
    [800, 0],
    [900, 0],
  ])('scales %d ms to %d', (reactionMs, scaled) => {
    expect(scoreReactionTime([buildResponse(reactionMs)]).scaled).toBeCloseTo(scaled);
  });

  it('counts repeated false starts as errors and leaves them out of the median', () => {
    expect(scoreReactionTime([FALSE_START, FALSE_START, buildResponse(400)])).toMatchObject({
      rawValue: 400,
      errors: 2,
    });
  });
});

describe('getReactionFeedback', () => {
  it('succeeds when the repeat of a false start is answered', () => {
    expect(getReactionFeedback([FALSE_START, buildResponse(400)]).isSuccessful).toBe(true);
  });

  it('explains a missed circle', () => {
    expect(getReactionFeedback([TIMEOUT])).toEqual({
      isSuccessful: false,
      message: expect.stringContaining('without a tap'),
    });
  });
});
