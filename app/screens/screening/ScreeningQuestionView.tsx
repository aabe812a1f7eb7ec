import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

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
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { ScreeningFormControl } from '@/hooks/useScreeningForm';
import type { Respondent } from '@/types/records';

interface ScreeningQuestionViewProps {
  control: ScreeningFormControl;
  index: number;
  respondent: Respondent;
  isLast: boolean;
  onForward(): Promise<void>;
}

export function ScreeningQuestionView({ control, index, respondent, isLast, onForward }: ScreeningQuestionViewProps) {
  const isCompact = useIsCompact();
  const { field, fieldState } = useController({ control, name: `answers.${index}` });
  const { icon, [respondent]: questionText } = SCREENING_QUESTIONS[index];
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
      <AppText role="heading" variant={isCompact ? 'heading' : 'title'} isCentered={!isCompact}>
        {questionText}
      </AppText>
      <AppText variant={isCompact ? 'caption' : 'body'} color="textSecondary" isCentered={!isCompact}>
        {SCREENING_TEXT.questionPeriod}
      </AppText>
    </View>
  );

  return (
    <ScreenBody footer={footer}>
      <ProgressBar progress={(index + 1) / SCREENING_QUESTIONS.length} />
      {isCompact ? (
        wording
      ) : (
        <Card style={styles.card}>
          <IconTile icon={icon} size={64} />
          {wording}
        </Card>
      )}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  button: { marginTop: SPACING.sm },
  wording: { alignSelf: 'stretch', gap: SPACING.sm },
});
