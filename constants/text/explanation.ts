export const EXPLANATION_TEXT = {
  baselineProgress: (count: number, required: number) => `Baseline: ${count} of ${required} tests.`,
  baselinePurpose: 'Your first three tests set the baseline that later ones are compared with.',

  above: (distance: string) => `${distance} above`,
  below: (distance: string) => `${distance} below`,
  level: 'level with',
  about: (points: string) => `about ${points}`,
  justUnder: (points: string) => `just under ${points}`,
  recentComparison: (position: string) => `${position} your last two tests.`,
  fullComparison: (recentPosition: string, baselinePosition: string) =>
    `${recentPosition} your last two tests, and ${baselinePosition} your baseline.`,
  droppedDomain: (domain: string, position: string) => `${domain} is ${position} your baseline.`,
  droppedDomains: (domains: string[]) =>
    `${domains.slice(0, -1).join(', ')} and ${domains[domains.length - 1]} are below your baseline.`,
  inLine: 'In line with your last two tests.',

  testValue: (test: string, value: string) => `${test}: ${value}.`,
  testDifference: (test: string, difference: string, reference: string) => `${test}: ${difference} than ${reference}.`,
  references: { baseline: 'your usual', lastTwo: 'the last two times', last: 'last time' },
  atLeast: (difference: string) => `at least ${difference}`,
  both: (first: string, second: string) => `${first} and ${second}`,
  one: (noun: string) => `one ${noun}`,
  move: 'move',
  percentagePoint: 'percentage point',
  time: { increase: 'slower', decrease: 'faster' },
  count: { increase: 'more', decrease: 'fewer' },
  rate: { increase: 'higher', decrease: 'lower' },

  testNotInBaseline: (test: string, value: string) => `${test} (${value}) was not part of your baseline.`,
  sharedTestsOnly: (domain: string, position: string) =>
    `Counting only the exercises that both packages share, ${domain} is ${position} your baseline.`,
  packageExplainsStatus: 'The change of package may be the cause.',
  baselinePackageDiffers: (current: string, other: string, isEveryTest: boolean) =>
    `This was a ${current} package, and your baseline came ${isEveryTest ? '' : 'partly '}from ${other}, so the scores do not compare exactly.`,
  recentPackageDiffers: (current: string, other: string) =>
    `This was a ${current} package, and your last two tests included a ${other} one, so the scores do not compare exactly.`,
  recallModeDiffers: 'You recalled the words in a different way in your baseline. Typing is harder than choosing.',

  nextSteps: {
    noBaseline: 'Take the same package again in about a month.',
    stable: 'Test again in about a month.',
    improving: 'Practice can lift scores too. Test again in about a month.',
    singleDip: 'A single dip is common. Test again when you are rested, and talk to a doctor if you are worried.',
    repeatedDip: 'Your previous test was also marked ‘Attention’. If this continues or worries you, talk to a doctor.',
    packageChange: 'Keep to one package for a fair comparison, and test again in about a month.',
  },
  shortNextSteps: {
    noBaseline: 'Test once a month to complete it.',
    stable: 'Keep testing once a month.',
    improving: 'Keep testing once a month.',
    singleDip: 'A single dip is common. Test again when rested.',
    repeatedDip: 'If this continues, talk to a doctor.',
    packageChange: 'Keep to one package next time.',
  },
  urgentAdvice: 'Sudden confusion needs urgent medical help.',
};
