import { useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type LayoutChangeEvent } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { formatPoints } from '@/lib/charts/radarGeometry';

import { computeDistance, findNearestIndex, type Point } from './geometry';
import { MIN_BOARD_SIDE } from './layoutGrid';
import { MIN_NODE_SPACING, NODE_DIAMETER } from './layoutRules';
import type { TrailNode } from './stimuli';
import { TRAIL_TEXT } from './text';
import { TrailNodeView, type NodeStatus } from './TrailNodeView';

/** Slightly beyond a node's edge, and never into a neighbour's area. */
const HIT_RADIUS = MIN_NODE_SPACING / 2;
const MIN_DRAG_DISTANCE = NODE_DIAMETER;

interface TrailBoardProps {
  nodes: TrailNode[];
  visitedCount: number;
  wrongNodeIndex: number | null;
  onLayout(event: LayoutChangeEvent): void;
  onNodeTap(nodeIndex: number, timestampMs: number): void;
  onDrag(): void;
}

/**
 * The board takes every touch and finds the node by position. Nodes with their own responders would lose a tap made
 * while another finger or a palm is down, because Android sends it to the first touch's target.
 */
export function TrailBoard({ nodes, visitedCount, wrongNodeIndex, onLayout, onNodeTap, onDrag }: TrailBoardProps) {
  const { clock, playTapHaptic } = useServices();
  const { colors } = useTheme();
  const dragOrigin = useRef<(Point & { touchId: string }) | null>(null);

  function handleResponderStart({ nativeEvent }: GestureResponderEvent) {
    if (nodes.length === 0) return;
    const point = { x: nativeEvent.locationX, y: nativeEvent.locationY };
    const nodeIndex = findNearestIndex(nodes, point);
    if (computeDistance(point, nodes[nodeIndex]) > HIT_RADIUS) return;

    dragOrigin.current = { ...point, touchId: nativeEvent.identifier };
    onNodeTap(nodeIndex, nativeEvent.timestamp);
    playTapHaptic();
  }

  function handleResponderMove({ nativeEvent }: GestureResponderEvent) {
    const origin = dragOrigin.current;
    if (origin === null || origin.touchId !== nativeEvent.identifier) return;
    if (computeDistance(origin, { x: nativeEvent.locationX, y: nativeEvent.locationY }) >= MIN_DRAG_DISTANCE) {
      dragOrigin.current = null;
      onDrag();
    }
  }

  function clearDragOrigin() {
    dragOrigin.current = null;
  }

  function getNodeStatus(nodeIndex: number): NodeStatus {
    if (nodeIndex < visitedCount) return nodeIndex === visitedCount - 1 ? 'current' : 'visited';
    if (nodeIndex === wrongNodeIndex) return 'wrong';
    return nodeIndex === 0 ? 'start' : 'unvisited';
  }

  return (
    <View
      role="group"
      aria-label={TRAIL_TEXT.board}
      style={styles.board}
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderStart={handleResponderStart}
      onResponderMove={handleResponderMove}
      onResponderEnd={clearDragOrigin}
      onResponderTerminate={clearDragOrigin}
    >
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        <Svg width="100%" height="100%" aria-hidden>
          <Polyline
            points={formatPoints(nodes.slice(0, visitedCount))}
            fill="none"
            stroke={colors.primary}
            strokeWidth={4}
          />
        </Svg>
        {/* In reading order, so that a screen reader's order does not give the trail away. */}
        {nodes
          .map((node, nodeIndex) => ({ node, nodeIndex }))
          .sort((first, second) => first.node.y - second.node.y)
          .map(({ node, nodeIndex }) => (
            <TrailNodeView
              key={node.label}
              node={node}
              status={getNodeStatus(nodeIndex)}
              onActivate={() => onNodeTap(nodeIndex, clock.getUptimeMs())}
            />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, minWidth: MIN_BOARD_SIDE, minHeight: MIN_BOARD_SIDE, userSelect: 'none' },
  // Leaves the board as the target of every touch, so locationX and locationY are board coordinates.
  content: { pointerEvents: 'none' },
});
