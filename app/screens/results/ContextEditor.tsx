import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { CONTEXT_TAGS, MAX_NOTE_LENGTH } from '@/constants/sessionContext';
import { COMMON_TEXT } from '@/constants/text/common';
import { CONTEXT_TAG_LABELS } from '@/constants/text/labels';
import { RESULTS_TEXT } from '@/constants/text/results';
import { SPACING } from '@/constants/theme';
import { useSessionContext } from '@/hooks/useSessionContext';
import type { Session } from '@/types/records';

import { CONTEXT_TAG_ICONS } from './contextIcons';
import { SectionIntro } from './SectionIntro';

interface ContextEditorProps {
  session: Session;
  /** `y` is an offset in the parent view. */
  onScrollTo(y: number): void;
}

export function ContextEditor({ session, onScrollTo }: ContextEditorProps) {
  const { context, hasSaveFailed, toggleTag, setNote, retrySave } = useSessionContext(session);
  const [noteY, setNoteY] = useState(0);

  // The keyboard shortens the scroll view from below, so the note stays visible if it is at the top.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => onScrollTo(noteY));
    return () => subscription.remove();
  }, [noteY, onScrollTo]);

  return (
    <>
      <SectionIntro title={RESULTS_TEXT.contextTitle} caption={RESULTS_TEXT.contextCaption} />
      <View style={styles.chips}>
        {CONTEXT_TAGS.map((tag) => {
          const isSelected = context.contextTags.includes(tag);
          return (
            <Chip
              key={tag}
              role="checkbox"
              label={CONTEXT_TAG_LABELS[tag]}
              icon={isSelected ? 'check' : CONTEXT_TAG_ICONS[tag]}
              isSelected={isSelected}
              onPress={() => toggleTag(tag)}
            />
          );
        })}
      </View>
      <View onLayout={({ nativeEvent }) => setNoteY(nativeEvent.layout.y)}>
        <TextField
          label={RESULTS_TEXT.noteLabel}
          hint={RESULTS_TEXT.noteHint(context.note.length, MAX_NOTE_LENGTH)}
          value={context.note}
          onChangeText={setNote}
          maxLength={MAX_NOTE_LENGTH}
          multiline
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
        />
      </View>
      {hasSaveFailed && (
        <Notice
          tone="warning"
          icon="triangle-exclamation"
          title={RESULTS_TEXT.contextNotSaved}
          message={RESULTS_TEXT.contextNotSavedMessage}
        >
          <Button label={COMMON_TEXT.tryAgain} variant="outline" onPress={retrySave} />
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
