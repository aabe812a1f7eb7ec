import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ScreenFrame } from '@/components/ScreenFrame';
import { PERSON_FORM_TEXT } from '@/constants/text/persons';
import { SPACING } from '@/constants/theme';

import { PersonForm } from './PersonForm';

/** The navigator replaces this screen with Home as soon as a person exists. */
export function CreateFirstPersonScreen() {
  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="title">
        {PERSON_FORM_TEXT.firstTitle}
      </AppText>
      <AppText color="textSecondary">{PERSON_FORM_TEXT.firstMessage}</AppText>
    </View>
  );

  return (
    <ScreenFrame>
      <PersonForm header={header} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: SPACING.lg },
});
