import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/theme';
import { AnswerGrid } from '@/exercises/choices/AnswerGrid';
import type { ConfirmKey } from '@/exercises/choices/ConfirmRow';
import { useAnnouncement } from '@/hooks/useAnnouncement';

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

  return (
    <>
      <AppText color={warning === null ? 'textSecondary' : 'warning'} style={styles.status}>
        {warning ?? RECALL_TEXT.formatSelectionCount(state.responses.length, state.targetCount)}
      </AppText>
      <AnswerGrid
        role="checkbox"
        options={options}
        minColumnCount={2}
        selectedOptions={state.responses}
        onSelect={(word) => dispatch({ type: 'toggle_word', word })}
        confirmKey={confirmKey}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { marginBottom: SPACING.sm },
});
