/** What `useTimedPhases` dispatches to an exercise's reducer. Times are uptimes. */
export type PhaseAction = { type: 'phase_started'; onsetMs: number } | { type: 'phase_ended' } | { type: 'paused' };

/** A touch-down. `timestampMs` is the time of the touch itself, which can be well before its delivery. */
export interface TouchAction {
  type: 'touched';
  timestampMs: number;
}
