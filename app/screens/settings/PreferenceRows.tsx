import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { RowContent } from '@/components/ListRow';
import { RadioGroup } from '@/components/RadioGroup';
import { RowGroup } from '@/components/RowGroup';
import { SegmentedControl } from '@/components/SegmentedControl';
import { APPEARANCE_OPTIONS, SEASONS_OPTIONS, SETTINGS_TEXT, TEXT_SIZE_OPTIONS } from '@/constants/text/settings';
import { SIZES, SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useSettings } from '@/hooks/useSettings';
import { getDefaultSeasons } from '@/lib/seasons/defaultSeasons';

import { ExpandableRow } from './ExpandableRow';

export function SeasonsRow() {
  const { clock } = useServices();
  const { settings, updateSettings } = useSettings();
  const currentSeasons = settings.seasons ?? getDefaultSeasons(clock.getTimeZone());

  return (
    <ExpandableRow
      leading={<IconTile icon="leaf" color="planning" />}
      title={SETTINGS_TEXT.seasons}
      subtitle={SEASONS_OPTIONS.find(({ value }) => value === currentSeasons)?.label}
    >
      <RadioGroup
        label={SETTINGS_TEXT.seasons}
        options={SEASONS_OPTIONS}
        value={currentSeasons}
        onChange={(seasons) => updateSettings({ seasons })}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        {SETTINGS_TEXT.seasonsHint}
      </AppText>
    </ExpandableRow>
  );
}

export function DisplayGroup() {
  const { settings, updateSettings } = useSettings();

  return (
    <RowGroup>
      <SegmentedRow
        tile={{ icon: 'text-height', color: 'attention' }}
        label={SETTINGS_TEXT.textSize}
        options={TEXT_SIZE_OPTIONS}
        value={settings.textSize}
        onChange={(textSize) => updateSettings({ textSize })}
      />
      <SegmentedRow
        tile={{ icon: 'circle-half-stroke', color: 'memory' }}
        label={SETTINGS_TEXT.appearance}
        options={APPEARANCE_OPTIONS}
        value={settings.appearance}
        onChange={(appearance) => updateSettings({ appearance })}
      />
    </RowGroup>
  );
}

type SegmentedRowProps<Value extends string> = ComponentProps<typeof SegmentedControl<Value>> & {
  tile: ComponentProps<typeof IconTile>;
};

function SegmentedRow<Value extends string>({ tile, ...control }: SegmentedRowProps<Value>) {
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <RowContent leading={<IconTile {...tile} />} title={control.label} />
      </View>
      <SegmentedControl {...control} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 12, paddingHorizontal: SIZES.cardPadding, paddingVertical: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
