import { createTrailNodes, createTrailStimuli } from './stimuli';

describe('createTrailStimuli', () => {
  it.each([
    ['a', 'scored', '1 2 3 4 5 6 7 8 9 10 11 12 13 14 15'],
    ['b', 'scored', '1 A 2 B 3 C 4 D 5 E 6 F 7 G 8 H'],
    ['a', 'practice', '1 2 3 4 5'],
    ['b', 'practice', '1 A 2 B 3 C'],
  ] as const)('labels part %s in a %s round', (part, round, labels) => {
    expect(createTrailStimuli(part, { round, seed: 1, dominantHand: 'right' }).labels.join(' ')).toBe(labels);
  });
});

describe('createTrailNodes', () => {
  it('mirrors the layout for the left hand', () => {
    const [rightNodes, leftNodes] = (['right', 'left'] as const).map((dominantHand) =>
      createTrailNodes(createTrailStimuli('a', { round: 'scored', seed: 1, dominantHand }), {
        width: 300,
        height: 450,
      }),
    );

    expect(leftNodes).toEqual(rightNodes.map((node) => ({ ...node, x: 300 - node.x })));
  });
});
