import { useMemo, useReducer, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SPACING } from '@/constants/theme';
import type { ExerciseViewProps } from '@/exercises/defineExercise';
import { StageMessage } from '@/exercises/timing/StageMessage';
import { TouchSurface } from '@/exercises/timing/TouchSurface';
import { usePausableTimeout } from '@/exercises/timing/usePausableTimeout';
import { useStopwatch } from '@/exercises/timing/useStopwatch';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { Size } from './geometry';
import { getTrailHint } from './hint';
import { MIN_BOARD_SIDE } from './layoutGrid';
import { createTrailState, createTrailTrial, reduceTrail, type TrailTrial } from './reducer';
import { createTrailNodes, TIMEOUTS_MS, type TrailStimuli } from './stimuli';
import { TRAIL_TEXT } from './text';
import { TrailBoard } from './TrailBoard';
import { BOARD_PADDING, useTrailTouches } from './useTrailTouches';

/** How long the board stays on screen after the trail ends. */
const CLOSING_DELAYS_MS = { completed: 500, timedOut: 2000 };

export function TrailView({ stimuli, context, isPaused, onComplete }: ExerciseViewProps<TrailStimuli, TrailTrial>) {
  const [state, dispatch] = useReducer(reduceTrail, stimuli, createTrailState);
  const { phase, visitedCount, mistake } = state;
  const [boardSize, setBoardSize] = useState<Size | null>(null);
  const nodes = useMemo(() => (boardSize ? createTrailNodes(stimuli, boardSize) : []), [stimuli, boardSize]);

  const isRunning = phase === 'running' && boardSize !== null && !isPaused;
  const getElapsedMs = useStopwatch(isRunning);
  usePausableTimeout({
    isRunning,
    delayMs: TIMEOUTS_MS[stimuli.part],
    onTimeout: () => dispatch({ type: 'timed_out' }),
  });
  usePausableTimeout({
    isRunning: phase !== 'running' && !isPaused,
    delayMs: phase === 'timed_out' ? CLOSING_DELAYS_MS.timedOut : CLOSING_DELAYS_MS.completed,
    onTimeout: () => onComplete([createTrailTrial(state, nodes)]),
  });

  const hint = getTrailHint(state, context.round);
  useAnnouncement(isPaused ? null : hint);

  function tapNode(nodeIndex: number, timestampMs: number) {
    dispatch({ type: 'node_tapped', nodeIndex, elapsedMs: getElapsedMs(timestampMs) });
  }
  const responderProps = useTrailTouches({ nodes, onNodeTap: tapNode, onDrag: () => dispatch({ type: 'dragged' }) });

  function handleLayout(event: LayoutChangeEvent) {
    const { width, height } = event.nativeEvent.layout;
    // The board has this minimum size, but measures 0 × 0 while its screen is detached.
    if (Math.min(width, height) < MIN_BOARD_SIDE) return;
    // A new size moves every node, so a trail in progress keeps its layout while that still fits on the card.
    const isLayoutFitting =
      boardSize !== null && Math.max(boardSize.width - width, boardSize.height - height) <= BOARD_PADDING;
    if (visitedCount === 0 || !isLayoutFitting) setBoardSize({ width, height });
  }

  return (
    <TouchSurface {...responderProps}>
      <View style={styles.container}>
        <Card style={styles.card}>
          {phase === 'timed_out' ? (
            <StageMessage {...TRAIL_TEXT.timeoutNotice} />
          ) : (
            <TrailBoard
              nodes={nodes}
              visitedCount={visitedCount}
              wrongNodeIndex={mistake?.type === 'wrong_node' ? mistake.nodeIndex : null}
              onLayout={handleLayout}
              onNodeTap={tapNode}
            />
          )}
        </Card>
        <View style={styles.hint}>
          <AppText variant="bodyBold" color={mistake ? 'warning' : 'textSecondary'} isCentered isFixedSize>
            {hint}
          </AppText>
        </View>
      </View>
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  // Leaves the surface as the target of every touch, so that locationX and locationY are relative to it.
  container: { flex: 1, gap: SPACING.sm, pointerEvents: 'none' },
  card: { flex: 1, justifyContent: 'center', padding: BOARD_PADDING },
  hint: { height: 24 },
});
