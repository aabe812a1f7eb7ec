import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { PEGS, type Peg } from './board';
import { LIFT_HEIGHT, PEG_HEIGHT, PEG_WIDTH, PegShape } from './PegShape';
import type { PuzzleState } from './reducer';
import { PLANNING_TEXT } from './text';

const MARGIN = 10;
const VIEW_BOX = `0 ${-LIFT_HEIGHT - MARGIN} ${PEG_WIDTH} ${PEG_HEIGHT + LIFT_HEIGHT + 2 * MARGIN}`;

export function PegBoard({ state, onTapPeg }: { state: PuzzleState; onTapPeg(peg: Peg): void }) {
  const { colors } = useTheme();
  const { board, liftedDisc, notice, isFinished, trial } = state;

  function getBackgroundColor(peg: Peg) {
    if (notice?.peg === peg) return colors.warningTint;
    return liftedDisc !== null && board[liftedDisc] === peg ? colors.primaryTint : undefined;
  }

  return (
    <Card style={[styles.board, isFinished && !trial.isSkipped && { borderColor: colors.success }]}>
      {PEGS.map((peg) => (
        <Touchable
          key={peg}
          role="button"
          label={PLANNING_TEXT.describePeg(board, peg, liftedDisc)}
          disabled={isFinished}
          onPress={() => onTapPeg(peg)}
          style={[styles.peg, { backgroundColor: getBackgroundColor(peg) }]}
        >
          <View style={StyleSheet.absoluteFill}>
            <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
              <PegShape board={board} peg={peg} liftedDisc={liftedDisc} />
            </Svg>
          </View>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  board: { flex: 4, flexDirection: 'row', gap: 2, padding: SPACING.sm },
  peg: { flex: 1, borderRadius: RADII.tile },
});
