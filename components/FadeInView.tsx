import type { ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { FADE_DURATION_MS } from '@/constants/theme';

const ENTERING_ANIMATION = FadeIn.duration(FADE_DURATION_MS);

/** Fades in on mount. Reanimated skips the animation under the system's "reduce motion". */
export function FadeInView(props: ViewProps) {
  return <Animated.View entering={ENTERING_ANIMATION} {...props} />;
}
