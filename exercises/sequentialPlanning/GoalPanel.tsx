import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { PEGS, type Board } from './board';
import { BoardShape, PEG_HEIGHT, PEG_WIDTH } from './PegShape';
import { PLANNING_TEXT } from './text';

export function GoalPanel({ goal }: { goal: Board }) {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={PLANNING_TEXT.describeGoal(goal)}
      style={[styles.panel, { backgroundColor: colors.primaryTint }]}
    >
      <View style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${PEGS.length * PEG_WIDTH} ${PEG_HEIGHT}`}>
          <BoardShape board={goal} />
        </Svg>
      </View>
      <AppText variant="captionBold" color="textSecondary" isFixedSize>
        {PLANNING_TEXT.goal}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 2, paddingHorizontal: SPACING.md, paddingTop: 10, borderRadius: RADII.card },
  drawing: { position: 'absolute', top: '16%', bottom: '12%', left: '15%', right: '15%' },
});
