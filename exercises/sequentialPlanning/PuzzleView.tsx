import { useReducer, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SIZES, SPACING, type ColorName } from '@/constants/theme';
import { usePausableTimeout } from '@/exercises/timing/usePausableTimeout';
import { useStopwatch } from '@/exercises/timing/useStopwatch';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Hand } from '@/types/records';

import { GoalPanel } from './GoalPanel';
import { PegBoard } from './PegBoard';
import {
  createPuzzleState,
  reducePuzzle,
  SKIP_AVAILABLE_AFTER_MS,
  type PlanningTrial,
  type PuzzleState,
} from './reducer';
import type { Puzzle } from './stimuli';
import { PLANNING_TEXT } from './text';

/** How long the finished board stays on screen. It does not count towards the puzzle's time. */
export const FINISHED_DISPLAY_MS = 900;

interface PuzzleViewProps {
  puzzle: Puzzle;
  dominantHand: Hand;
  isPaused: boolean;
  onFinish(trial: PlanningTrial): void;
}

export function PuzzleView({ puzzle, dominantHand, isPaused, onFinish }: PuzzleViewProps) {
  const [state, dispatch] = useReducer(reducePuzzle, puzzle, createPuzzleState);
  const [isSkipAvailable, setIsSkipAvailable] = useState(false);
  const isSolving = !isPaused && !state.isFinished;
  const getElapsedMs = useStopwatch(isSolving);
  const hint = getHint(state);
  const isSkipShown = isSkipAvailable && !state.isFinished;

  useAnnouncement(isPaused ? null : hint.text);
  usePausableTimeout({
    isRunning: isSolving,
    delayMs: SKIP_AVAILABLE_AFTER_MS,
    onTimeout: () => setIsSkipAvailable(true),
  });
  usePausableTimeout({
    isRunning: !isPaused && state.isFinished,
    delayMs: FINISHED_DISPLAY_MS,
    onTimeout: () => onFinish(state.trial),
  });

  return (
    <>
      <GoalPanel goal={puzzle.goal} />
      <PegBoard state={state} onTapPeg={(peg) => dispatch({ type: 'tap_peg', peg, elapsedMs: getElapsedMs() })} />
      <View style={[styles.footer, dominantHand === 'left' && styles.mirroredFooter]}>
        {isSkipShown && (
          <Button
            label={PLANNING_TEXT.skip}
            variant="outline"
            isFixedSize
            onPress={() => dispatch({ type: 'skip', elapsedMs: getElapsedMs() })}
          />
        )}
        <AppText
          variant={isSkipShown ? 'captionBold' : 'bodyBold'}
          color={hint.color}
          isCentered
          isFixedSize
          style={styles.hint}
        >
          {hint.text}
        </AppText>
      </View>
    </>
  );
}

function getHint({ isFinished, trial, notice, liftedDisc }: PuzzleState): { text: string; color: ColorName } {
  const { hints } = PLANNING_TEXT;
  if (trial.isSkipped) return { text: hints.skipped, color: 'textSecondary' };
  if (isFinished) return { text: hints.solved, color: 'success' };
  if (notice !== null) return { text: hints[notice.reason], color: 'warning' };
  return { text: liftedDisc === null ? hints.lift : hints.drop, color: 'textSecondary' };
}

const styles = StyleSheet.create({
  footer: { height: SIZES.button, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  mirroredFooter: { flexDirection: 'row-reverse' },
  hint: { flex: 1 },
});
