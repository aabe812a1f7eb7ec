import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { InputGuard } from '@/components/InputGuard';
import { SPACING } from '@/constants/theme';
import type { Hand } from '@/types/records';

import { AnswerGrid, type GridPicture } from './AnswerGrid';
import { CHOICE_TEXT } from './text';

const MAX_SINGLE_COLUMN_OPTIONS = 7;

interface ChoiceQuestionProps {
  dominantHand: Hand;
  questionIndex: number;
  questionCount: number;
  title: string;
  picture: GridPicture;
  options: readonly string[];
  selection: string | null;
  onSelect(option: string): void;
  onConfirm(): void;
}

/** One single-choice question. Confirm is disabled until one of `options` is selected. */
export function ChoiceQuestion(props: ChoiceQuestionProps) {
  const { dominantHand, questionIndex, questionCount, title, picture, options, selection, onSelect, onConfirm } = props;
  const selectedOptions = options.filter((option) => option === selection);

  return (
    <InputGuard resetKey={questionIndex} style={styles.question}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AnswerGrid
        role="radio"
        picture={picture}
        options={options}
        minColumnCount={options.length > MAX_SINGLE_COLUMN_OPTIONS ? 2 : 1}
        selectedOptions={selectedOptions}
        onSelect={onSelect}
        caption={questionCount > 1 ? CHOICE_TEXT.formatProgress(questionIndex + 1, questionCount) : undefined}
        confirmKey={{
          label: CHOICE_TEXT.confirm,
          dominantHand,
          isDisabled: selectedOptions.length === 0,
          onPress: onConfirm,
        }}
      />
    </InputGuard>
  );
}

const styles = StyleSheet.create({
  question: { flex: 1, gap: SPACING.sm },
});
