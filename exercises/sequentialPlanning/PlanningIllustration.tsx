import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

import { BoardShape } from './PegShape';

export function PlanningIllustration() {
  const { colors } = useTheme();

  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 180">
      <G transform="translate(28 66) scale(0.88)">
        <BoardShape board={[0, 0, 2]} liftedDisc={0} />
      </G>
      <G fill="none" stroke={colors.primary} strokeWidth={4} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M100 36c48-22 128-18 146 18" strokeDasharray="2 9" />
        <Path d="M235 52l12 6 4-13" />
      </G>
    </Svg>
  );
}
