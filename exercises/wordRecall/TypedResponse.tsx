import { useEffect } from 'react';
import { Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { TextField } from '@/components/TextField';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { ConfirmRow, type ConfirmKey } from '@/exercises/choices/ConfirmRow';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { countWords, type RecallAction, type RecallState } from './reducer';
import { RECALL_TEXT } from './text';

/** Enough for all 8 words in one entry. */
const MAX_ENTRY_LENGTH = 120;

interface TypedResponseProps {
  state: RecallState;
  dispatch(action: RecallAction): void;
  confirmKey: ConfirmKey;
  isPaused: boolean;
}

export function TypedResponse({ state, dispatch, confirmKey, isPaused }: TypedResponseProps) {
  const { colors } = useTheme();
  const warning = state.notice === 'duplicate_entry' ? RECALL_TEXT.duplicateEntry : null;
  const addDraft = () => dispatch({ type: 'add_draft' });
  // Newest first, so that the latest word stays visible above the keyboard.
  const entries = [...state.responses].reverse();

  useAnnouncement(warning);
  useEffect(() => {
    if (isPaused) Keyboard.dismiss();
  }, [isPaused]);

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="always" persistentScrollbar contentContainerStyle={styles.content}>
        <View style={[styles.inputRow, confirmKey.dominantHand === 'left' && styles.mirroredRow]}>
          <View style={styles.field}>
            <TextField
              label={RECALL_TEXT.inputLabel}
              value={state.draft}
              onChangeText={(draft) => dispatch({ type: 'edit_draft', draft })}
              onSubmitEditing={addDraft}
              submitBehavior="submit"
              returnKeyType="next"
              maxLength={MAX_ENTRY_LENGTH}
              autoFocus
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              spellCheck={false}
              // Several Android keyboards show suggestions despite autoCorrect={false}, but not for this type.
              keyboardType={Platform.select({ android: 'visible-password' })}
            />
          </View>
          <Button label={RECALL_TEXT.add} onPress={addDraft} style={styles.addButton} />
        </View>
        {warning !== null && <AppText color="warning">{warning}</AppText>}
        {entries.length === 0 && <AppText color="textSecondary">{RECALL_TEXT.noEntries}</AppText>}
        <View style={styles.entries}>
          {entries.map((entry) => (
            <Touchable
              key={entry}
              role="button"
              label={RECALL_TEXT.formatRemoveLabel(entry)}
              onPress={() => dispatch({ type: 'remove_entry', entry })}
              style={[styles.entry, { backgroundColor: colors.primaryTint }]}
            >
              <AppText variant="action" style={styles.entryLabel}>
                {entry}
              </AppText>
              <Icon name="xmark" size={16} color="primary" />
            </Touchable>
          ))}
        </View>
      </ScrollView>
      <ConfirmRow confirmKey={confirmKey}>
        <AppText variant="bodyBold" color="textSecondary" isCentered>
          {RECALL_TEXT.formatEntryCount(countWords(state.responses))}
        </AppText>
      </ConfirmRow>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingVertical: SPACING.sm },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  mirroredRow: { flexDirection: 'row-reverse' },
  field: { flex: 1 },
  addButton: { minWidth: 84 },
  entries: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  entry: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.tile,
  },
  entryLabel: { flexShrink: 1 },
});
