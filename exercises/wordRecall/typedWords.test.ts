import { resolveEntry } from './typedWords';
import { WORD_LISTS } from './wordLists';

const TARGETS = ['Rainbow', 'Tomato', 'Library', 'Canvas', 'Kite'];
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

function listSingleEdits(word: string): string[] {
  return Array.from({ length: word.length + 1 }, (_, index) => {
    const [prefix, rest] = [word.slice(0, index), word.slice(index)];
    return [
      prefix + rest.slice(1),
      prefix + rest.charAt(1) + rest.charAt(0) + rest.slice(2),
      ...LETTERS.flatMap((letter) => [prefix + letter + rest, prefix + letter + rest.slice(1)]),
    ];
  }).flat();
}

describe('resolveEntry', () => {
  it.each([
    ['upper case', 'RAINBOW', 'Rainbow'],
    ['outer spaces', '  rainbow ', 'Rainbow'],
    ['an inner space', 'rain bow', 'Rainbow'],
    ['a hyphen', 'rain-bow', 'Rainbow'],
    ['a full stop', 'rainbow.', 'Rainbow'],
    ['full-width letters', 'ｋｉｔｅ', 'Kite'],
    ['an accent', 'kité', 'Kite'],
    ['a plural in -s', 'kites', 'Kite'],
    ['a plural in -es', 'canvases', 'Canvas'],
    ['a plural in -ies', 'libraries', 'Library'],
    ['a missing letter', 'libary', 'Library'],
    ['an extra letter', 'tommato', 'Tomato'],
    ['a wrong letter', 'tomsto', 'Tomato'],
    ['swapped letters', 'rianbow', 'Rainbow'],
    ['a plural with a typo', 'tomatoas', 'Tomato'],
  ])('forgives %s', (_description, entry, expectedWord) => {
    expect(resolveEntry(entry, TARGETS)).toEqual([expectedWord]);
  });

  it('does not forgive 2 typos', () => {
    expect(resolveEntry('potato', TARGETS)).toEqual(['potato']);
  });

  it('does not forgive a typo in a word of 4 letters', () => {
    expect(resolveEntry('kate', TARGETS)).toEqual(['kate']);
  });

  it('resolves each word of an entry with several', () => {
    expect(resolveEntry('tomato, rain bow horse kite', TARGETS)).toEqual(['Tomato', 'Rainbow', 'horse', 'Kite']);
  });

  it('credits every single typo of a target to that target only', () => {
    const miscreditedTypos = WORD_LISTS.flatMap(({ targets }) =>
      targets.flatMap((target) => {
        const otherTargets = targets.filter((other) => other !== target);
        return listSingleEdits(target.toLowerCase()).filter(
          (typo) => resolveEntry(typo, [...otherTargets, target])[0] !== target,
        );
      }),
    );

    expect(miscreditedTypos).toEqual([]);
  });

  it('credits no other word of any list as a target', () => {
    const allTargets = WORD_LISTS.flatMap((list) => list.targets);
    const allWords = WORD_LISTS.flatMap((list) => Object.values(list).flat());

    const miscreditedWords = allWords.filter((word) => {
      const otherTargets = allTargets.filter((target) => target !== word);
      return resolveEntry(word, otherTargets)[0] !== word.toLowerCase();
    });

    expect(miscreditedWords).toEqual([]);
  });
});
