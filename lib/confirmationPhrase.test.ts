import { matchesConfirmationPhrase } from './confirmationPhrase';

it.each([
  ['case', 'MARGARET', 'Margaret'],
  ['outer spaces', ' Margaret ', 'Margaret'],
  ['a decomposed accent', 'Rene\u0301e', 'Renée'],
  ['a curly apostrophe', 'O’Neill', "O'Neill"],
])('ignores %s', (_difference, typedText, phrase) => {
  expect(matchesConfirmationPhrase(typedText, phrase)).toBe(true);
});

it('rejects a prefix of the phrase', () => {
  expect(matchesConfirmationPhrase('Marg', 'Margaret')).toBe(false);
});
