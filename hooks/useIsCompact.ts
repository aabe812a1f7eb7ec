import { useWindowDimensions } from 'react-native';

import { useCombinedTextScale } from './useCombinedTextScale';

/** The window height that the regular layouts need at a text scale of 1. */
const MIN_REGULAR_HEIGHT = 740;

/** True if the window is short for the text size. A screen then omits decoration to keep its controls in view. */
export function useIsCompact(): boolean {
  const { height } = useWindowDimensions();
  return height < MIN_REGULAR_HEIGHT * useCombinedTextScale();
}
