import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { Button } from '@/components/Button';
import { Checkbox } from '@/components/Checkbox';
import { IconTile } from '@/components/IconTile';
import { RowContent } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenFrame } from '@/components/ScreenFrame';
import { DISCLAIMER_TEXT } from '@/constants/text/onboarding';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useSettings } from '@/hooks/useSettings';
import { toIsoDateTime } from '@/lib/format/dates';

const FEATURES = [
  { text: DISCLAIMER_TEXT.exercises, icon: 'brain', color: 'memory' },
  { text: DISCLAIMER_TEXT.change, icon: 'chart-line', color: 'attention' },
  { text: DISCLAIMER_TEXT.privacy, icon: 'lock', color: 'planning' },
] as const;

export function DisclaimerScreen() {
  const { clock } = useServices();
  const { updateSettings } = useSettings();
  const [isAccepted, setIsAccepted] = useState(false);

  function acceptDisclaimer() {
    return updateSettings({ disclaimerAcceptedAt: toIsoDateTime(clock.getEpochMs()) });
  }

  return (
    <ScreenFrame>
      <ScreenBody
        footer={<Button label={DISCLAIMER_TEXT.continue} isDisabled={!isAccepted} onPress={acceptDisclaimer} />}
      >
        <View style={styles.mark}>
          <BrandMark size={84} />
        </View>
        <AppText role="heading" variant="title">
          {DISCLAIMER_TEXT.title}
        </AppText>
        {FEATURES.map(({ text, icon, color }) => (
          <View key={icon} accessible style={styles.feature}>
            <RowContent {...text} leading={<IconTile icon={icon} color={color} />} />
          </View>
        ))}
        <Notice title={DISCLAIMER_TEXT.noticeTitle} message={DISCLAIMER_TEXT.noticeMessage} />
        {/* In the scrolling content, so that on a small screen it cannot be ticked before the notice is seen. */}
        <View style={styles.acceptance}>
          <Checkbox label={DISCLAIMER_TEXT.accept} isChecked={isAccepted} onChange={setIsAccepted} />
        </View>
      </ScreenBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  mark: { paddingTop: SPACING.xl },
  feature: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 2 },
  acceptance: { marginTop: 'auto' },
});
