import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Emblem } from './Emblem';

interface MessageStateProps {
  icon: string;
  tone?: Tone;
  title: string;
  message: string;
  children?: ReactNode;
}

/** An empty, error or pause state, centred in a `ScreenBody` whose footer holds the action. */
export function MessageState({ icon, tone, title, message, children }: MessageStateProps) {
  return (
    <View style={styles.state}>
      <Emblem icon={icon} tone={tone} />
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.sm },
});
