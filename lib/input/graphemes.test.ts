import * as fc from 'fast-check';

import { splitGraphemes } from './graphemes';

const NAME_PARTS = [
  ...['Zoë', 'Nguyễn', 'Ọlọ́run', '李', '𠮷田', '김민준', 'ｶﾞｸ', 'مُحَمَّد', 'علی\u200Cرضا', 'שָׂרָה'],
  ...['लक्ष्मी', 'শ্রী', 'தமிழ்', 'น้ำฝน', ' ', '-', '’'],
  ...['👵🏽', '👨‍👩‍👧‍👦', '🇬🇧', '🇯🇵', '🏴󠁧󠁢󠁷󠁬󠁳󠁿', '❤️', '1️⃣'],
];

describe('splitGraphemes', () => {
  it('keeps an emoji sequence, a flag and a conjunct whole', () => {
    expect(splitGraphemes('A👨‍👩‍👧‍👦🇬🇧🇯🇵क्षि')).toEqual(['A', '👨‍👩‍👧‍👦', '🇬🇧', '🇯🇵', 'क्षि']);
  });

  it('agrees with Intl.Segmenter on names that mix scripts and emoji', () => {
    const segmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });
    const property = fc.property(fc.array(fc.constantFrom(...NAME_PARTS)), (parts) => {
      const name = parts.join('').normalize('NFC');

      expect(splitGraphemes(name)).toEqual([...segmenter.segment(name)].map(({ segment }) => segment));
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
