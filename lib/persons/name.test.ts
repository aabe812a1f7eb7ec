import * as fc from 'fast-check';

import { buildPerson } from '@/test/builders/records';

import { getDisplayName, parseName } from './name';

describe('parseName', () => {
  it.each([
    ['outer and repeated spaces', '\u3000Mary  Ann\n', 'Mary Ann'],
    ['a tab between words', 'Mary\tAnn', 'Mary Ann'],
    ['control characters', 'Ma\u0000ry\u0007', 'Mary'],
    ['direction overrides and zero-width spaces', '\u202EMa\u200Bry', 'Mary'],
    ['a lone surrogate', 'Mary\uD83D', 'Mary'],
    ['a decomposed accent', 'Zoe\u0308', 'Zoë'],
  ])('normalises %s', (_description, text, expectedName) => {
    expect(parseName(text)).toEqual({ value: expectedName });
  });

  it.each(['李', 'O’Neil', '<b>é & 李</b>', 'علی\u200Cرضا', '👵🏽', '❤️', '🏴󠁧󠁢󠁷󠁬󠁳󠁿'])('keeps %s as typed', (name) => {
    expect(parseName(name)).toEqual({ value: name });
  });

  it.each(['a', '𠮷', '👨‍👩‍👧‍👦', '🇬🇧'])('accepts 30 × %s', (character) => {
    expect(parseName(character.repeat(30))).toEqual({ value: character.repeat(30) });
  });

  it.each(['a', '👨‍👩‍👧‍👦'])('rejects 31 × %s', (character) => {
    expect(parseName(character.repeat(31))).toEqual({ error: 'This name has 31 characters. Use 1 to 30.' });
  });

  it('rejects a blank name', () => {
    expect(parseName('  ')).toEqual({ error: 'Enter a name of 1 to 30 characters.' });
  });

  it.each(['\u200B', '\u200D\uFE0F', '\u3164', '\u2800', '\u0301', '\u0000'])(
    'rejects the invisible name %j',
    (text) => {
      expect(parseName(text)).toEqual({ error: expect.stringContaining('no visible characters') });
    },
  );

  it('rejects a stack of combining marks', () => {
    expect(parseName(`x${'\u0301'.repeat(16)}`)).toEqual({ error: expect.stringContaining('too many accents') });
  });

  it('accepts its own output unchanged', () => {
    const unit = fc.oneof(
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
      fc.constantFrom('e', ' ', '\n', '\u0301', '\u200B', '\u200D', '\uFEFF', '\u0085'),
    );
    const property = fc.property(fc.string({ unit }), (text) => {
      const result = parseName(text);
      fc.pre('value' in result);

      expect(parseName(result.value)).toEqual(result);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('getDisplayName', () => {
  const person = buildPerson({ name: 'Maria', birthYear: 1958 });

  it('returns a unique name alone', () => {
    expect(getDisplayName(person, [person, buildPerson({ name: 'Joseph' })])).toBe('Maria');
  });

  it('adds the birth year if another person has the name in any case', () => {
    expect(getDisplayName(person, [person, buildPerson({ name: 'maria', birthYear: 1936 })])).toBe('Maria (1958)');
  });
});
