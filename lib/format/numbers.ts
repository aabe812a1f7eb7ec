/** Formats a count with its noun: "1 word", "3 words". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Scores are stored and compared unrounded, and shown as whole numbers. */
export function formatScore(score: number): string {
  return String(Math.round(score));
}
