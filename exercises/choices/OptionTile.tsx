import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADII, SIZES, SPACING, TEXT_VARIANTS } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useCombinedTextScale } from '@/hooks/useCombinedTextScale';

import { computeMaxFontSize, MAX_COLUMN_COUNT, type GridLayout } from './gridLayout';

const CHECK_SIZE = 14;
const WIDE_TILE_PADDING = 12;
/** A selected radio is tinted, so that it does not look like the Confirm key below it. */
const SELECTED_COLORS = {
  radio: { fill: 'primaryTint', content: 'primary' },
  checkbox: { fill: 'primary', content: 'onPrimary' },
} as const;

interface OptionTileProps {
  role: 'radio' | 'checkbox';
  label: string;
  /** Every label of the grid, so that all its tiles use one font size. */
  allLabels: readonly string[];
  layout: GridLayout;
  isSelected: boolean;
  onPress(): void;
}

export function OptionTile({ role, label, allLabels, layout, isSelected, onPress }: OptionTileProps) {
  const { colors } = useTheme();
  const textScale = useCombinedTextScale();
  const isNarrow = layout.columnCount === MAX_COLUMN_COUNT;
  const labelWidth = layout.tileWidth - (isNarrow ? 2 * SPACING.xs : 2 * WIDE_TILE_PADDING + CHECK_SIZE + SPACING.sm);
  const fontSize = Math.min(TEXT_VARIANTS.action.fontSize * textScale, computeMaxFontSize(allLabels, labelWidth));
  const { fill: selectedFill, content: selectedContent } = SELECTED_COLORS[role];
  const fill = isSelected
    ? { backgroundColor: colors[selectedFill], borderColor: colors.primary, borderWidth: 2 }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, fill, { width: layout.tileWidth, height: layout.tileHeight }]}
    >
      {isSelected && (
        <View style={isNarrow && styles.cornerCheck}>
          <Icon name="check" size={CHECK_SIZE} color={selectedContent} />
        </View>
      )}
      <AppText
        variant="action"
        color={isSelected ? selectedContent : 'text'}
        isFixedSize
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.tile,
    borderWidth: SIZES.border,
  },
  cornerCheck: { position: 'absolute', top: 3, right: 7 },
});
