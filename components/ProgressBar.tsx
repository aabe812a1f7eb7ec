import { View } from 'react-native';
import Bar from 'react-native-progress/Bar';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const BAR_HEIGHT = 8;

/** Decorative: the adjacent text states the value. `progress` is 0–1. */
export function ProgressBar({ progress, color = 'primary' }: { progress: number; color?: ColorName }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Bar
        progress={progress}
        animated={false}
        width={null}
        height={BAR_HEIGHT}
        borderRadius={BAR_HEIGHT / 2}
        borderWidth={0}
        color={colors[color]}
        unfilledColor={colors.border}
      />
    </View>
  );
}
