import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { SectionHeading } from '@/components/SectionHeading';
import { ABOUT_TITLES } from '@/constants/text/about';
import { COMMON_TEXT } from '@/constants/text/common';
import { SETTINGS_TEXT } from '@/constants/text/settings';
import { SIZES, SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import type { ScreenProps } from '@/types/navigation';

import { DataSection } from './DataSection';
import { DisplayGroup, SeasonsRow } from './PreferenceRows';
import { RemindersRow } from './RemindersRow';

const ABOUT_ROWS = [
  { topic: 'disclaimer', icon: 'circle-info', color: 'primary' },
  { topic: 'scores', icon: 'chart-line', color: 'attention' },
  { topic: 'privacy', icon: 'lock', color: 'planning' },
  { topic: 'licences', icon: 'scale-balanced', color: 'orientation' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { appVersion } = useServices();

  return (
    <Screen title={SETTINGS_TEXT.title}>
      <ScreenBody>
        <RowGroup>
          <RemindersRow onPress={() => navigation.navigate('Reminders')} />
          <SeasonsRow />
        </RowGroup>
        <SectionHeading title={SETTINGS_TEXT.display} />
        <DisplayGroup />
        <SectionHeading title={SETTINGS_TEXT.data} />
        <DataSection />
        <SectionHeading title={SETTINGS_TEXT.about} />
        <RowGroup>
          {ABOUT_ROWS.map(({ topic, icon, color }) => (
            <ListRow
              key={topic}
              leading={<IconTile icon={icon} color={color} />}
              title={ABOUT_TITLES[topic]}
              onPress={() => navigation.navigate('About', { topic })}
            />
          ))}
        </RowGroup>
        <View accessible style={styles.version}>
          <BrandMark size={SIZES.iconTile} />
          <AppText variant="bodyBold">{COMMON_TEXT.appName}</AppText>
          <AppText variant="caption" color="textSecondary">
            {SETTINGS_TEXT.version(appVersion)}
          </AppText>
        </View>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.md },
});
