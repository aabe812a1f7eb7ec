import { StyleSheet } from 'react-native';

import { COMMON_TEXT } from '@/constants/text/common';
import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';

export function DisclaimerFooter() {
  return (
    <AppText variant="caption" color="textSecondary" isCentered style={styles.footer}>
      {COMMON_TEXT.disclaimerFooter}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: 'auto', paddingTop: SPACING.sm },
});
