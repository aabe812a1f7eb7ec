import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

import { EXERCISE_INSETS, SIZES, SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';

import { computeDistance, findNearestIndex, type Point } from './geometry';
import { MIN_NODE_SPACING, NODE_DIAMETER } from './layoutRules';

export const BOARD_PADDING = SPACING.sm;
/** The board's top left corner in the touch surface. */
export const BOARD_ORIGIN = {
  x: EXERCISE_INSETS.horizontal + SIZES.border + BOARD_PADDING,
  y: EXERCISE_INSETS.top + SIZES.border + BOARD_PADDING,
};

/** Slightly beyond a node's edge, and never into a neighbour's area. */
const HIT_RADIUS = MIN_NODE_SPACING / 2;
const MIN_DRAG_DISTANCE = NODE_DIAMETER;

interface TrailTouchOptions {
  nodes: readonly Point[];
  onNodeTap(nodeIndex: number, timestampMs: number): void;
  onDrag(): void;
}

/** Responder props for a `TouchSurface` that is the target of every touch. They find the node by position. */
export function useTrailTouches({ nodes, onNodeTap, onDrag }: TrailTouchOptions): ViewProps {
  const { playTapHaptic } = useServices();
  const dragOrigin = useRef<(Point & { touchId: string }) | null>(null);

  function clearDragOrigin() {
    dragOrigin.current = null;
  }

  return {
    onResponderStart(event) {
      if (nodes.length === 0) return;
      const point = toBoardPoint(event);
      const nodeIndex = findNearestIndex(nodes, point);
      if (computeDistance(point, nodes[nodeIndex]) > HIT_RADIUS) return;

      dragOrigin.current = { ...point, touchId: event.nativeEvent.identifier };
      onNodeTap(nodeIndex, event.nativeEvent.timestamp);
      playTapHaptic();
    },
    onResponderMove(event) {
      const origin = dragOrigin.current;
      if (origin === null || origin.touchId !== event.nativeEvent.identifier) return;
      if (computeDistance(origin, toBoardPoint(event)) >= MIN_DRAG_DISTANCE) {
        clearDragOrigin();
        onDrag();
      }
    },
    onResponderEnd: clearDragOrigin,
    onResponderTerminate: clearDragOrigin,
  };
}

function toBoardPoint({ nativeEvent }: GestureResponderEvent): Point {
  return { x: nativeEvent.locationX - BOARD_ORIGIN.x, y: nativeEvent.locationY - BOARD_ORIGIN.y };
}
