import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ABOUT_SECTIONS, ABOUT_TITLES, type AboutSection } from '@/constants/text/about';
import type { ScreenProps } from '@/types/navigation';

import { LicenceList } from './LicenceList';

export function AboutScreen({ route }: ScreenProps<'About'>) {
  const { topic } = route.params;

  return (
    <Screen title={ABOUT_TITLES[topic]}>
      <ScreenBody>
        {topic === 'licences' ? (
          <LicenceList />
        ) : (
          ABOUT_SECTIONS[topic].map((section) => <SectionCard key={section.title} {...section} />)
        )}
      </ScreenBody>
    </Screen>
  );
}

function SectionCard({ icon, color, title, body }: AboutSection) {
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} color={color} />
        <AppText role="heading" variant="action" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="textSecondary">{body}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
