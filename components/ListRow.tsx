import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING, type ColorName } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export type AccessoryPlacement = 'beside' | 'below';

interface RowContentProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** Usually an `IconTile` or an `Avatar`. */
  leading?: ReactNode;
  /** A badge or a value. */
  accessory?: ReactNode;
  /** By default, `accessory` moves below the text when both do not fit on one line. */
  accessoryPlacement?: AccessoryPlacement;
}

interface ListRowProps extends RowContentProps {
  /** What a screen reader says for `accessory`. */
  accessoryLabel?: string;
  /** Makes the row a button with a chevron. */
  onPress?(): void;
}

export function ListRow({ accessoryLabel, onPress, ...content }: ListRowProps) {
  if (onPress === undefined) {
    return (
      <View accessible style={rowStyles.row}>
        <RowContent {...content} />
      </View>
    );
  }

  const label = [content.title, content.subtitle, accessoryLabel].filter(Boolean).join(', ');
  return (
    <Touchable role="button" label={label} onPress={onPress} style={rowStyles.row}>
      <RowContent {...content} />
      <Icon name="chevron-right" size={15} color="textSecondary" />
    </Touchable>
  );
}

export function RowContent({ title, subtitle, titleColor, leading, accessory, accessoryPlacement }: RowContentProps) {
  return (
    <>
      {leading}
      <View style={[rowStyles.body, accessoryPlacement && placementStyles[accessoryPlacement]]}>
        <View style={[rowStyles.text, accessoryPlacement === 'beside' && placementStyles.besideText]}>
          <AppText variant="bodyBold" color={titleColor}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {accessory}
      </View>
    </>
  );
}

const placementStyles = StyleSheet.create({
  beside: { flexWrap: 'nowrap' },
  besideText: { flexBasis: 0 },
  below: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'stretch' },
});

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SIZES.cardPadding,
    paddingVertical: SPACING.md,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, rowGap: 6 },
  text: { flexGrow: 1, flexShrink: 1 },
});
