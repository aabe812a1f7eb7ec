import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FormChoiceField } from '@/components/forms/FormChoiceField';
import { MessageState } from '@/components/MessageState';
import { SCREENING_TEXT } from '@/constants/text/screening';
import { SPACING } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { ScreeningFormControl } from '@/hooks/useScreeningForm';

export function ScreeningIntroduction({ control }: { control: ScreeningFormControl }) {
  const isCompact = useIsCompact();

  return (
    <>
      {isCompact ? (
        <View style={styles.compactIntroduction}>
          <AppText role="heading" variant="heading">
            {SCREENING_TEXT.introTitle}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {SCREENING_TEXT.introMessage}
          </AppText>
        </View>
      ) : (
        <MessageState icon="clipboard-list" title={SCREENING_TEXT.introTitle} message={SCREENING_TEXT.introMessage} />
      )}
      <FormChoiceField
        control={control}
        name="respondent"
        label={SCREENING_TEXT.respondent}
        options={SCREENING_TEXT.respondentOptions}
      />
    </>
  );
}

const styles = StyleSheet.create({
  compactIntroduction: { gap: SPACING.xs },
});
