import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SPACING } from '@/constants/theme';

import { ConfirmRow, type ConfirmKey } from './ConfirmRow';
import { computeGridLayout } from './gridLayout';
import { OptionTile } from './OptionTile';
import { CHOICE_TEXT } from './text';

/** The area on the smallest phone, which applies until the first layout event. */
const INITIAL_SIZE = { width: 320, height: 440 };

export interface GridPicture {
  /** The height to keep for the picture, as a fraction of the grid's width. */
  preferredAspectRatio: number;
  /** Below this height the picture is omitted, and the options take its space. */
  minHeight?: number;
  render(availableSize: { width: number; height: number }): ReactNode;
}

interface AnswerGridProps {
  role: 'radio' | 'checkbox';
  options: readonly string[];
  minColumnCount: number;
  selectedOptions: readonly string[];
  onSelect(option: string): void;
  confirmKey: ConfirmKey;
  /** Shown beside the confirm key. */
  caption?: string;
  picture?: GridPicture;
}

/** Fills its parent with an optional picture, the options and the confirm key. It scrolls only as a last resort. */
export function AnswerGrid(props: AnswerGridProps) {
  const { role, options, minColumnCount, selectedOptions, onSelect, confirmKey, caption, picture } = props;
  const [{ width, height }, setSize] = useState(INITIAL_SIZE);
  const preferredPictureHeight = width * (picture?.preferredAspectRatio ?? 0);
  const layout = computeGridLayout({
    optionCount: options.length,
    minColumnCount,
    width,
    height,
    preferredPictureHeight,
    minPictureHeight: picture?.minHeight === undefined ? 0 : picture.minHeight + SPACING.md,
  });
  const tiles = options.map((option) => (
    <OptionTile
      key={option}
      role={role}
      label={option}
      allLabels={options}
      layout={layout}
      isSelected={selectedOptions.includes(option)}
      onPress={() => onSelect(option)}
    />
  ));
  const captionText =
    caption === undefined ? undefined : (
      <AppText variant="bodyBold" color="textSecondary" isCentered>
        {caption}
      </AppText>
    );

  return (
    <View style={[styles.area, { gap: layout.confirmGap }]} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <ScrollView alwaysBounceVertical={false} persistentScrollbar contentContainerStyle={styles.content}>
        {picture !== undefined && layout.pictureHeight > 0 && (
          <View style={styles.picture}>{picture.render({ width, height: layout.pictureHeight - SPACING.md })}</View>
        )}
        <View style={[styles.grid, { gap: layout.gap }]}>
          {layout.isLastOptionInConfirmRow ? tiles.slice(0, -1) : tiles}
        </View>
      </ScrollView>
      {layout.isOverflowing && (
        <View style={styles.scrollHint}>
          <Icon name="arrow-down" size={15} color="primary" />
          <AppText variant="bodyBold" color="primary" isFixedSize>
            {CHOICE_TEXT.scrollHint}
          </AppText>
        </View>
      )}
      <ConfirmRow confirmKey={confirmKey}>
        {layout.isLastOptionInConfirmRow ? tiles[tiles.length - 1] : captionText}
      </ConfirmRow>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  content: { flexGrow: 1 },
  picture: { flexGrow: 1, alignItems: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  scrollHint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
