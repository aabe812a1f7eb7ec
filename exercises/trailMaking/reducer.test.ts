import { getTrailHint } from './hint';
import { createTrailState, reduceTrail } from './reducer';
import { createTrailStimuli } from './stimuli';

/** The trail is 1, A, 2, B, 3, C. */
const STIMULI = createTrailStimuli('b', { round: 'practice', seed: 1, dominantHand: 'right' });

function tapNodes(labels: string[]) {
  return labels.reduce(
    (state, label) =>
      reduceTrail(state, { type: 'node_tapped', nodeIndex: STIMULI.labels.indexOf(label), elapsedMs: 1000 }),
    createTrailState(STIMULI),
  );
}

describe('reduceTrail', () => {
  it('advances on the next node', () => {
    expect(tapNodes(['1', 'A']).visitedCount).toBe(2);
  });

  it('marks a wrong node and keeps the progress', () => {
    expect(tapNodes(['1', '2'])).toMatchObject({ visitedCount: 1, mistake: { type: 'wrong_node', nodeIndex: 2 } });
  });

  it('clears the mark at the next correct tap', () => {
    expect(tapNodes(['1', '2', 'A']).mistake).toBeNull();
  });

  it('records nothing for a visited node', () => {
    expect(tapNodes(['1', 'A', 'A', '1']).taps).toHaveLength(2);
  });

  it('completes at the last node', () => {
    expect(tapNodes(STIMULI.labels).phase).toBe('completed');
  });

  it('ignores a timeout after the last node', () => {
    expect(reduceTrail(tapNodes(STIMULI.labels), { type: 'timed_out' }).phase).toBe('completed');
  });

  it('ignores a tap after the timeout', () => {
    const timedOutState = reduceTrail(tapNodes([]), { type: 'timed_out' });

    expect(reduceTrail(timedOutState, { type: 'node_tapped', nodeIndex: 0, elapsedMs: 300_001 }).taps).toEqual([]);
  });
});

describe('getTrailHint', () => {
  it.each([
    [[], 'scored', 'Start at 1'],
    [['A'], 'scored', 'Not that one. Start at 1.'],
    [['1'], 'practice', 'Now tap A'],
    [['1'], 'scored', 'Finish at C'],
    [['1', 'A', 'B'], 'scored', 'Not that one. Carry on from A.'],
  ] as const)('after taps %j in a %s round is "%s"', (labels, round, hint) => {
    expect(getTrailHint(tapNodes([...labels]), round)).toBe(hint);
  });
});
