import { useEffect, useRef, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { COMMON_TEXT } from '@/constants/text/common';
import { RADII, SPACING } from '@/constants/theme';
import { useDialogStore, type OpenDialog } from '@/contexts/dialogStore';
import { useTheme } from '@/contexts/ThemeContext';
import { matchesConfirmationPhrase } from '@/lib/confirmationPhrase';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { InputGuard } from './InputGuard';
import { TextField } from './TextField';

/** The app's only Modal. It has no native transition, so a share sheet or the next dialog can follow at once on iOS. */
export function DialogHost() {
  const dialog = useStore(useDialogStore(), (state) => state.dialog);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);

  // The confirmation field and the buttons are at the dialog's end, which the keyboard would cover on a small phone.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollRef.current?.scrollToEnd());
    return () => subscription.remove();
  }, []);

  if (dialog === null) return null;

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={() => dialog.closeDialog(null)}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <ScrollView
          ref={scrollRef}
          style={{ marginTop: insets.top, marginBottom: insets.bottom }}
          contentContainerStyle={styles.scrollContent}
          keyboardShouldPersistTaps="handled"
        >
          <InputGuard resetKey={dialog.id} style={styles.column}>
            <DialogCard key={dialog.id} dialog={dialog} />
          </InputGuard>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

function DialogCard({ dialog }: { dialog: OpenDialog }) {
  const { title, message, icon, tone, actions = [], dismissLabel, confirmationPhrase, closeDialog } = dialog;
  const [typedText, setTypedText] = useState('');
  const isConfirmed = confirmationPhrase === undefined || matchesConfirmationPhrase(typedText, confirmationPhrase);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} color={tone} size={56} />
        <AppText role="heading" variant="heading" isCentered style={styles.text}>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered style={styles.text}>
          {message}
        </AppText>
      </View>
      {confirmationPhrase !== undefined && (
        <TextField
          label={COMMON_TEXT.typeToConfirm(confirmationPhrase)}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      )}
      <View style={styles.actions}>
        {actions.map(({ value, label, variant }) => (
          <Button
            key={value}
            label={label}
            variant={variant}
            isDisabled={!isConfirmed}
            onPress={() => closeDialog(value)}
          />
        ))}
        <Button label={dismissLabel} variant="outline" onPress={() => closeDialog(null)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  scrollContent: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
  column: { width: '100%', maxWidth: 400, alignSelf: 'center' },
  card: { gap: SPACING.lg, padding: SPACING.lg, borderRadius: RADII.dialog },
  header: { alignItems: 'center', gap: SPACING.sm },
  text: { alignSelf: 'stretch' },
  actions: { gap: 10 },
});
