import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/theme';
import { AnswerGrid } from '@/exercises/choices/AnswerGrid';
import type { ConfirmKey } from '@/exercises/choices/ConfirmRow';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCompact } from '@/hooks/useIsCompact';

import type { RecallAction, RecallState } from './reducer';
import { RECALL_TEXT } from './text';

interface GridResponseProps {
  options: readonly string[];
  state: RecallState;
  dispatch(action: RecallAction): void;
  confirmKey: ConfirmKey;
}

export function GridResponse({ options, state, dispatch, confirmKey }: GridResponseProps) {
  const warning = state.notice === 'selection_limit' ? RECALL_TEXT.selectionLimit : null;
  useAnnouncement(warning);
  const selectedCount = state.responses.length;
  // On a compact screen a word may take the caption's place beside Done, so the status line also has the count.
  const status =
    useIsCompact() && selectedCount > 0
      ? RECALL_TEXT.formatSelectionCount(selectedCount, state.targetCount)
      : RECALL_TEXT.formatSelectionPrompt(state.targetCount);

  return (
    <>
      <AppText color={warning === null ? 'textSecondary' : 'warning'} style={styles.status}>
        {warning ?? status}
      </AppText>
      <AnswerGrid
        role="checkbox"
        options={options}
        minColumnCount={2}
        selectedOptions={state.responses}
        onSelect={(word) => dispatch({ type: 'toggle_word', word })}
        caption={RECALL_TEXT.formatShortSelectionCount(selectedCount, state.targetCount)}
        confirmKey={{ ...confirmKey, variant: selectedCount === state.targetCount ? 'primary' : 'secondary' }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { marginBottom: SPACING.sm },
});
