const MIN_LENGTH_FOR_TYPO = 5;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SEPARATORS = /[\s,.;:!?/'"‘’“”-]+/;
const PLURAL_SUFFIXES = [
  { pattern: /s$/, replacement: '' },
  { pattern: /es$/, replacement: '' },
  { pattern: /ies$/, replacement: 'y' },
];

/** Splits typed text into lower-case tokens. NFKD also maps full-width letters to ASCII and detaches accents. */
export function splitTokens(text: string): string[] {
  return text.normalize('NFKD').replace(COMBINING_MARKS, '').toLowerCase().split(SEPARATORS).filter(Boolean);
}

/**
 * Resolves one typed entry to words: a target for each run of tokens that spells one ("rain bow"), and the token
 * itself for each other token.
 */
export function resolveEntry(entry: string, targets: readonly string[]): string[] {
  const tokens = splitTokens(entry);
  const words: string[] = [];
  while (tokens.length > 0) {
    const { word, tokenCount } = resolveLeadingTokens(tokens, targets);
    words.push(word);
    tokens.splice(0, tokenCount);
  }
  return words;
}

function resolveLeadingTokens(tokens: string[], targets: readonly string[]): { word: string; tokenCount: number } {
  for (let tokenCount = tokens.length; tokenCount > 0; tokenCount--) {
    const typedWord = tokens.slice(0, tokenCount).join('');
    const word = targets.find((target) => matchesTarget(typedWord, target.toLowerCase()));
    if (word !== undefined) return { word, tokenCount };
  }
  return { word: tokens[0], tokenCount: 1 };
}

function matchesTarget(typedWord: string, target: string): boolean {
  const singulars = PLURAL_SUFFIXES.map(({ pattern, replacement }) => typedWord.replace(pattern, replacement));
  return [typedWord, ...singulars].some((word) =>
    target.length >= MIN_LENGTH_FOR_TYPO ? isWithinOneEdit(word, target) : word === target,
  );
}

/** An edit is an insertion, a deletion, a substitution, or a transposition of adjacent letters. */
function isWithinOneEdit(first: string, second: string): boolean {
  let prefixLength = 0;
  while (prefixLength < first.length && first[prefixLength] === second[prefixLength]) prefixLength++;
  const firstRest = first.slice(prefixLength);
  const secondRest = second.slice(prefixLength);
  return (
    firstRest.slice(1) === secondRest ||
    firstRest === secondRest.slice(1) ||
    firstRest.slice(1) === secondRest.slice(1) ||
    firstRest.charAt(1) + firstRest.charAt(0) + firstRest.slice(2) === secondRest
  );
}
