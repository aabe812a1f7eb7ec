import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMMON_TEXT } from '@/constants/text/common';
import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenFrame } from './ScreenFrame';

interface ScreenProps {
  title: string;
  /** Usually the name of the person whose records the screen shows. */
  subtitle?: string;
  /** An `IconButton` at the end of the header. */
  headerAction?: ReactNode;
  /** A `ScreenBody`, a `QueryView` or a list. */
  children: ReactNode;
}

/** A stack screen with a header and a back button. */
export function Screen({ title, subtitle, headerAction, children }: ScreenProps) {
  const navigation = useNavigation();

  return (
    <ScreenFrame>
      <View style={styles.header}>
        <IconButton icon="chevron-left" label={COMMON_TEXT.back} onPress={() => navigation.goBack()} />
        <View style={styles.titles}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {headerAction}
      </View>
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.lg, paddingVertical: SPACING.sm },
  titles: { flex: 1 },
});
