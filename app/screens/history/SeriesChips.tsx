import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { DOMAIN_ICONS, SPACING } from '@/constants/theme';
import type { Domain } from '@/types/records';

/** How much of the previous chip stays visible, to show that the row scrolls. */
const SCROLL_MARGIN = 64;

interface SeriesChipsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; domain: Domain | null }[];
  value: Value;
  onChange(value: Value): void;
}

/** A horizontally scrolling row of chips that keeps the selected one in view. */
export function SeriesChips<Value extends string>({ label, options, value, onChange }: SeriesChipsProps<Value>) {
  const scrollRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Partial<Record<Value, number>>>({});
  const selectedOffset = chipOffsets[value];
  const [initialValue] = useState(value);
  const isAnimated = value !== initialValue;

  useEffect(() => {
    if (selectedOffset === undefined) return;
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN), animated: isAnimated });
  }, [selectedOffset, isAnimated]);

  return (
    <ScrollView ref={scrollRef} horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <View
            key={option.value}
            onLayout={({ nativeEvent: { layout } }) =>
              setChipOffsets((offsets) => ({ ...offsets, [option.value]: layout.x }))
            }
          >
            <Chip
              role="radio"
              label={option.label}
              icon={option.domain ? DOMAIN_ICONS[option.domain] : undefined}
              iconColor={option.domain ?? undefined}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the screen padding, so that the chips scroll to the edges of the screen.
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  chips: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.lg },
});
