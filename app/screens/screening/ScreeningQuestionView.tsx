import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { IconTile } from '@/components/IconTile';
import { ProgressBar } from '@/components/ProgressBar';
import { RadioGroup } from '@/components/RadioGroup';
import { ScreenBody } from '@/components/ScreenBody';
import { SCREENING_QUESTIONS, SCREENING_TEXT } from '@/constants/text/screening';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ScreeningFormControl } from '@/hooks/useScreeningForm';
import type { Respondent } from '@/types/records';

interface ScreeningQuestionViewProps {
  control: ScreeningFormControl;
  index: number;
  respondent: Respondent;
  isLast: boolean;
  onForward(): Promise<void>;
}

/** The window height, at normal text size, below which the card and its icon give way to the question. */
const MIN_HEIGHT_FOR_CARD = 740;

export function ScreeningQuestionView({ control, index, respondent, isLast, onForward }: ScreeningQuestionViewProps) {
  const { textScale } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const { field, fieldState } = useController({ control, name: `answers.${index}` });
  const { icon, [respondent]: questionText } = SCREENING_QUESTIONS[index];
  const hasCard = height >= MIN_HEIGHT_FOR_CARD * textScale * fontScale;
  useAnnouncement(questionText);

  // The answers are in the footer, because an answer that is scrolled out of view would bias the result.
  const footer = (
    <>
      {fieldState.error?.message !== undefined && <FieldError message={fieldState.error.message} />}
      <RadioGroup
        label={questionText}
        options={SCREENING_TEXT.answerOptions}
        value={field.value}
        onChange={field.onChange}
      />
      <Button label={isLast ? SCREENING_TEXT.finish : SCREENING_TEXT.next} onPress={onForward} style={styles.button} />
    </>
  );
  const wording = (
    <View style={styles.wording}>
      <AppText role="heading" variant={hasCard ? 'heading' : 'action'} isCentered={hasCard}>
        {questionText}
      </AppText>
      <AppText variant={hasCard ? 'body' : 'caption'} color="textSecondary" isCentered={hasCard}>
        {SCREENING_TEXT.questionPeriod}
      </AppText>
    </View>
  );

  return (
    <ScreenBody footer={footer}>
      <ProgressBar progress={(index + 1) / SCREENING_QUESTIONS.length} />
      {hasCard ? (
        <Card style={styles.card}>
          <IconTile icon={icon} size={84} />
          {wording}
        </Card>
      ) : (
        wording
      )}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  button: { marginTop: SPACING.sm },
  wording: { alignSelf: 'stretch', gap: SPACING.sm },
});
