import { getYear } from 'date-fns/getYear';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DisclaimerFooter } from '@/components/DisclaimerFooter';
import { Divider } from '@/components/Divider';
import { screenBodyStyles } from '@/components/ScreenBody';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { IsoDateTime } from '@/types/records';

interface YearListProps<Item> {
  header: ReactElement;
  items: readonly Item[];
  renderRow(item: Item): ReactElement;
}

/** A virtualised list with a heading and a card for each year. Only the dates of rendered rows are parsed. */
export function YearList<Item extends { id: string; date: IsoDateTime }>({
  header,
  items,
  renderRow,
}: YearListProps<Item>) {
  const { colors } = useTheme();

  function renderItem({ item, index }: { item: Item; index: number }) {
    const year = getYear(item.date);
    const isFirstOfYear = index === 0 || getYear(items[index - 1].date) !== year;
    const isLastOfYear = index === items.length - 1 || getYear(items[index + 1].date) !== year;

    return (
      <>
        {isFirstOfYear && (
          <AppText role="heading" variant="captionBold" color="textSecondary" style={styles.year}>
            {year}
          </AppText>
        )}
        <View
          style={[
            styles.cell,
            { backgroundColor: colors.surface, borderColor: colors.border },
            isFirstOfYear && styles.firstCell,
            isLastOfYear && styles.lastCell,
          ]}
        >
          {!isFirstOfYear && <Divider />}
          {renderRow(item)}
        </View>
      </>
    );
  }

  return (
    <FlatList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={DisclaimerFooter}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={[screenBodyStyles.content, styles.content]}
      // The header fills the first screen, and each row has a gesture handler, so few rows are mounted ahead.
      initialNumToRender={4}
      windowSize={5}
      persistentScrollbar
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { gap: SPACING.md },
  footer: { flexGrow: 1, paddingTop: SPACING.md },
  year: { paddingTop: SPACING.md, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
  cell: { borderLeftWidth: SIZES.border, borderRightWidth: SIZES.border, overflow: 'hidden' },
  firstCell: { borderTopWidth: SIZES.border, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastCell: {
    borderBottomWidth: SIZES.border,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
