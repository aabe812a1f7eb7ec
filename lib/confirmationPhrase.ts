/** Ignores case, outer and repeated spaces, Unicode normalisation form, and the keyboard's curly apostrophe. */
export function matchesConfirmationPhrase(typedText: string, phrase: string): boolean {
  return normalizePhrase(typedText) === normalizePhrase(phrase);
}

function normalizePhrase(text: string): string {
  return text.normalize('NFKC').trim().replace(/\s+/g, ' ').replace(/[‘’]/g, "'").toLowerCase();
}
