import { SIZES, SPACING } from '@/constants/theme';
import { clampValue } from '@/lib/statistics';

export const MAX_COLUMN_COUNT = 3;
const MAX_ROW_COUNT = 8;
const MAX_ROW_HEIGHT = 68;

interface GridConstraints {
  optionCount: number;
  /** The area for the picture, the options and the confirm row. */
  width: number;
  height: number;
  /** The grid gains columns until the picture above it has this height. */
  preferredPictureHeight: number;
}

export interface GridLayout {
  columnCount: number;
  gap: number;
  tileWidth: number;
  tileHeight: number;
  /** The height that remains above the grid. */
  pictureHeight: number;
  /** True if an option that would be alone in the last row sits beside the confirm key instead. */
  isLastOptionInConfirmRow: boolean;
  isOverflowing: boolean;
}

/** Picks the fewest columns with which every option is visible without scrolling. */
export function computeGridLayout(constraints: GridConstraints): GridLayout {
  const { optionCount, preferredPictureHeight } = constraints;
  for (let columnCount = Math.ceil(optionCount / MAX_ROW_COUNT); columnCount <= MAX_COLUMN_COUNT; columnCount++) {
    const layout = layOutColumns(constraints, columnCount, false);
    if (!layout.isOverflowing && layout.pictureHeight >= preferredPictureHeight) return layout;
  }
  const densestLayout = layOutColumns(constraints, MAX_COLUMN_COUNT, false);
  if (!densestLayout.isOverflowing || optionCount % MAX_COLUMN_COUNT !== 1) return densestLayout;
  const sharedRowLayout = layOutColumns(constraints, MAX_COLUMN_COUNT, true);
  return sharedRowLayout.isOverflowing ? densestLayout : sharedRowLayout;
}

function layOutColumns(
  { optionCount, width, height, preferredPictureHeight }: GridConstraints,
  columnCount: number,
  isLastOptionInConfirmRow: boolean,
): GridLayout {
  const gap = columnCount === MAX_COLUMN_COUNT ? SPACING.xs : SPACING.sm;
  const rowCount = Math.ceil(optionCount / columnCount) - (isLastOptionInConfirmRow ? 1 : 0);
  const heightWithoutGaps = height - SIZES.button - rowCount * gap;
  const fittedTileHeight = Math.floor((heightWithoutGaps - preferredPictureHeight) / rowCount);
  const tileHeight = clampValue(fittedTileHeight, SIZES.tapTarget, MAX_ROW_HEIGHT);
  const spareHeight = heightWithoutGaps - rowCount * tileHeight;
  return {
    columnCount,
    gap,
    tileWidth: Math.floor((width - (columnCount - 1) * gap) / columnCount),
    tileHeight,
    pictureHeight: Math.max(0, spareHeight),
    isLastOptionInConfirmRow,
    isOverflowing: spareHeight < 0,
  };
}

/** The largest font size at which each of `labels` fits on 1 line of `width`. */
export function computeMaxFontSize(labels: readonly string[], width: number): number {
  const letterCount = Math.max(...labels.map((label) => label.length));
  // An upper bound in ems for a capitalised word in Figtree Bold, fitted to "Hammock" and "Wednesday".
  return width / (0.45 * letterCount + 1.6);
}
