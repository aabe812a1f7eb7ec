import type { StorageErrorKind } from '@/lib/db/storageError';
import type { PracticeFeedback, RoundContext } from '@/types/exercise';
import type { Hand, Seasons, Session, TestKey, TestResultSummary } from '@/types/records';
import type { SessionRepository } from '@/types/repository';
import type { Services } from '@/types/services';

/** The properties of an exercise that affect the runner's control flow. */
export interface ExerciseTraits {
  /** A timed exercise resumes after a countdown, and restarts after more than 2 minutes in the background. */
  isTimed: boolean;
  /** The scored round starts a study phase, so the runner advances the word list cursor first. */
  advancesWordList?: boolean;
  /** For an exercise that recalls the stimuli of `sourceTestKey`, which are shown again after a late resume. */
  review?: { sourceTestKey: TestKey };
}

export interface RunnerOptions extends Pick<Services, 'clock' | 'createId' | 'createSeed'> {
  repository: SessionRepository;
  exercises: Record<TestKey, ExerciseTraits>;
  session: Session;
  /** The results that the session already has. The runner starts at the first test without one. */
  savedResults: readonly TestResultSummary[];
  dominantHand: Hand;
  seasons: Seasons;
}

export type RunnerStep =
  | { kind: 'instructions'; isRestart: boolean }
  | { kind: 'round'; roundId: number; context: RoundContext }
  | { kind: 'feedback'; feedback: PracticeFeedback }
  | { kind: 'saving' }
  | { kind: 'save_failed'; errorKind: StorageErrorKind }
  | { kind: 'completed' };

/** Covers the current step without discarding its state. */
export type RunnerOverlay =
  | { kind: 'paused' }
  | { kind: 'countdown' }
  | { kind: 'review_intro' }
  | { kind: 'review'; testKey: TestKey; context: RoundContext };

export interface RunnerState {
  /** Index into the package's tests. */
  testIndex: number;
  step: RunnerStep;
  overlay: RunnerOverlay | null;
}
