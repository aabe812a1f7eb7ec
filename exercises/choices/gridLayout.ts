import { SIZES, SPACING } from '@/constants/theme';
import { clampValue } from '@/lib/statistics';

export const MAX_COLUMN_COUNT = 3;
const MAX_ROW_HEIGHT = 68;

interface GridConstraints {
  optionCount: number;
  minColumnCount: number;
  /** The area for the picture, the options and the confirm row. */
  width: number;
  height: number;
  /** The grid gains columns until the picture above it has this height. */
  preferredPictureHeight: number;
  /** If less height than this remains for the picture, the tiles take it. */
  minPictureHeight?: number;
}

export interface GridLayout {
  columnCount: number;
  gap: number;
  /** The space above the confirm row. */
  confirmGap: number;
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
  const { optionCount, minColumnCount, preferredPictureHeight } = constraints;
  // 4 options take 2 rows in both 2 and 3 columns.
  const maxColumnCount = Math.min(MAX_COLUMN_COUNT, Math.ceil(optionCount / 2));
  for (let columnCount = minColumnCount; columnCount < maxColumnCount; columnCount++) {
    const layout = layOutColumns(constraints, columnCount, false);
    if (!layout.isOverflowing && layout.pictureHeight >= preferredPictureHeight) return layout;
  }
  const densestLayout = layOutColumns(constraints, maxColumnCount, false);
  if (!densestLayout.isOverflowing || optionCount % maxColumnCount !== 1) return densestLayout;
  const sharedRowLayout = layOutColumns(constraints, maxColumnCount, true);
  return sharedRowLayout.isOverflowing ? densestLayout : sharedRowLayout;
}

function layOutColumns(
  { optionCount, width, height, preferredPictureHeight, minPictureHeight = 0 }: GridConstraints,
  columnCount: number,
  isLastOptionInConfirmRow: boolean,
): GridLayout {
  const gap = columnCount === MAX_COLUMN_COUNT ? SPACING.xs : SPACING.sm;
  const rowCount = Math.ceil(optionCount / columnCount) - (isLastOptionInConfirmRow ? 1 : 0);
  const confirmGap = isLastOptionInConfirmRow ? gap : gap + SPACING.sm;
  const heightWithoutGaps = height - SIZES.button - confirmGap - (rowCount - 1) * gap;
  const fittedTileHeight = Math.floor((heightWithoutGaps - preferredPictureHeight) / rowCount);
  const tileHeight = clampValue(fittedTileHeight, SIZES.tapTarget, MAX_ROW_HEIGHT);
  const spareHeight = heightWithoutGaps - rowCount * tileHeight;
  const isPictureOmitted = spareHeight > 0 && spareHeight < minPictureHeight;
  return {
    columnCount,
    gap,
    confirmGap,
    tileWidth: Math.floor((width - (columnCount - 1) * gap) / columnCount),
    tileHeight: isPictureOmitted ? Math.floor(heightWithoutGaps / rowCount) : tileHeight,
    pictureHeight: isPictureOmitted ? 0 : Math.max(0, spareHeight),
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
