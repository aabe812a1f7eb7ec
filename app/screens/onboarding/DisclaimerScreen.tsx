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
import { useIsCompact } from '@/hooks/useIsCompact';
import { useSettings } from '@/hooks/useSettings';
import { toIsoDateTime } from '@/lib/format/dates';

const FEATURES = [
  { text: DISCLAIMER_TEXT.exercises, icon: 'brain', color: 'memory' },
  { text: DISCLAIMER_TEXT.change, icon: 'chart-line', color: 'attention' },
  { text: DISCLAIMER_TEXT.privacy, icon: 'lock', color: 'planning' },
] as const;

export function DisclaimerScreen() {
  const { clock } = useServices();
  const isCompact = useIsCompact();
  const { updateSettings } = useSettings();
  const [isAccepted, setIsAccepted] = useState(false);

  function acceptDisclaimer() {
    return updateSettings({ disclaimerAcceptedAt: toIsoDateTime(clock.getEpochMs()) });
  }

  const notice = <Notice title={DISCLAIMER_TEXT.noticeTitle} message={DISCLAIMER_TEXT.noticeMessage} />;
  const footer = (
    <>
      <Checkbox label={DISCLAIMER_TEXT.accept} isChecked={isAccepted} onChange={setIsAccepted} />
      <Button label={DISCLAIMER_TEXT.continue} isDisabled={!isAccepted} onPress={acceptDisclaimer} />
    </>
  );

  return (
    <ScreenFrame>
      <ScreenBody footer={footer}>
        <View style={isCompact ? styles.compactMark : styles.mark}>
          <BrandMark size={isCompact ? 48 : 84} />
        </View>
        <AppText role="heading" variant={isCompact ? 'heading' : 'title'}>
          {DISCLAIMER_TEXT.title}
        </AppText>
        {/* The notice must be in view together with the checkbox that accepts it. */}
        {isCompact && notice}
        {FEATURES.map(({ text, icon, color }) => (
          <View key={icon} accessible style={styles.feature}>
            <RowContent {...text} leading={<IconTile icon={icon} color={color} />} />
          </View>
        ))}
        {!isCompact && notice}
      </ScreenBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  mark: { paddingTop: SPACING.xl },
  compactMark: { paddingTop: SPACING.sm },
  feature: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 2 },
});
