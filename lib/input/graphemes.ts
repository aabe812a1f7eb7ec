const FLAG = String.raw`\p{Regional_Indicator}{2}`;
/** A virama of Devanagari, Bengali, Gujarati, Oriya, Telugu or Malayalam, and the consonant that it joins. */
const CONJUNCT = String.raw`[\u094D\u09CD\u0ACD\u0B4D\u0C4D\u0D4D]\u200D?\p{Lo}`;
const JOINED_EMOJI = String.raw`\u200D\p{Extended_Pictographic}`;
/** Marks, skin tones, joiners, and the Thai and Lao vowel AM. */
const EXTENSION = String.raw`[\p{M}\p{Grapheme_Extend}\p{Emoji_Modifier}\u200D\u0E33\u0EB3]`;

const GRAPHEME = new RegExp(`(?:${FLAG}|[^])(?:${CONJUNCT}|${JOINED_EMOJI}|${EXTENSION})*`, 'gu');

/**
 * Splits NFC `text` into user-perceived characters. Hermes has no `Intl.Segmenter`, so this implements the rules of
 * Unicode Standard Annex 29 that names need; it omits those for CRLF, prepended signs and uncomposed Hangul jamo.
 */
export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME) ?? [];
}
