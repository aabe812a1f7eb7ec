import type { Random } from '@/lib/random';

import type { Point, Size } from './geometry';
import { isLineClear, isNodeClearOfLines, isNodeSpaced, NODE_RADIUS } from './layoutRules';

const REVERSAL_PROBABILITY = 0.3;
const REORDER_PROBABILITY = 0.4;

export interface MutationContext extends Size {
  minSpacing: number;
  random: Random;
}

/** Changes a valid path at random. Returns null if the change breaks a bounds, spacing, clearance or crossing rule. */
export function mutatePath(path: readonly Point[], context: MutationContext): Point[] | null {
  const { random } = context;
  const firstIndex = random.nextInteger(0, path.length - 1);
  const secondIndex = random.nextInteger(0, path.length - 1);
  const choice = random.nextFloat();

  if (choice < REVERSAL_PROBABILITY) {
    return reverseSection(path, Math.min(firstIndex, secondIndex), Math.max(firstIndex, secondIndex));
  }
  if (choice < REVERSAL_PROBABILITY + REORDER_PROBABILITY) {
    return reorderNode(path, firstIndex, secondIndex);
  }
  return moveNode(path, firstIndex, context);
}

/** The 2-opt move. */
function reverseSection(path: readonly Point[], firstIndex: number, lastIndex: number): Point[] | null {
  const section = path.slice(firstIndex, lastIndex + 1).reverse();
  const mutated = path.slice(0, firstIndex).concat(section, path.slice(lastIndex + 1));
  return isLineClear(mutated, firstIndex) && isLineClear(mutated, lastIndex + 1) ? mutated : null;
}

function reorderNode(path: readonly Point[], fromIndex: number, toIndex: number): Point[] | null {
  const mutated = path.slice();
  mutated.splice(toIndex, 0, ...mutated.splice(fromIndex, 1));
  const bypassEndIndex = toIndex > fromIndex ? fromIndex : fromIndex + 1;
  return isLineClear(mutated, toIndex) && isLineClear(mutated, toIndex + 1) && isLineClear(mutated, bypassEndIndex)
    ? mutated
    : null;
}

function moveNode(path: readonly Point[], nodeIndex: number, context: MutationContext): Point[] | null {
  const { width, height, minSpacing, random } = context;
  const maxOffset = minSpacing * random.nextFloat();
  const x = path[nodeIndex].x + (2 * random.nextFloat() - 1) * maxOffset;
  const y = path[nodeIndex].y + (2 * random.nextFloat() - 1) * maxOffset;
  if (x < NODE_RADIUS || x > width - NODE_RADIUS || y < NODE_RADIUS || y > height - NODE_RADIUS) return null;

  const mutated = path.slice();
  mutated[nodeIndex] = { x, y };
  return isNodeSpaced(mutated, nodeIndex, minSpacing) &&
    isNodeClearOfLines(mutated, nodeIndex) &&
    isLineClear(mutated, nodeIndex) &&
    isLineClear(mutated, nodeIndex + 1)
    ? mutated
    : null;
}
