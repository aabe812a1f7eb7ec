import type { Hand, RecallMode, Seasons } from './records';

export type Round = 'practice' | 'scored';

/** The inputs of one round. Constant while the round's view is mounted. */
export interface RoundContext {
  round: Round;
  /** New for every round, including a restarted one. */
  seed: number;
  dominantHand: Hand;
  recallMode: RecallMode;
  /** The session's position in the word list rotation; unbounded, so take it modulo the list count. */
  wordListCursor: number;
  seasons: Seasons;
  /** Wall-clock time and time zone at the start of the round. */
  startEpochMs: number;
  timeZone: string;
}

export interface PracticeFeedback {
  isSuccessful: boolean;
  /** One or two sentences for the user. */
  message: string;
}
