import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FormChoiceField } from '@/components/forms/FormChoiceField';
import { IconTile } from '@/components/IconTile';
import { ProgressBar } from '@/components/ProgressBar';
import { SCREENING_QUESTIONS, SCREENING_TEXT } from '@/constants/text/screening';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ScreeningFormControl } from '@/hooks/useScreeningForm';
import type { Respondent } from '@/types/records';

interface ScreeningQuestionViewProps {
  control: ScreeningFormControl;
  index: number;
  respondent: Respondent;
}

export function ScreeningQuestionView({ control, index, respondent }: ScreeningQuestionViewProps) {
  const question = SCREENING_QUESTIONS[index];
  const position = SCREENING_TEXT.questionNumber(index + 1, SCREENING_QUESTIONS.length);
  useAnnouncement(`${position}. ${question[respondent]}`);

  return (
    <>
      <ProgressBar progress={(index + 1) / SCREENING_QUESTIONS.length} />
      <Card style={styles.card}>
        <View style={styles.position}>
          <IconTile icon={question.icon} />
          <AppText variant="bodyBold" color="primary" style={styles.positionText}>
            {position}
          </AppText>
        </View>
        <View style={styles.wording}>
          <AppText role="heading" variant="heading">
            {question[respondent]}
          </AppText>
          <AppText color="textSecondary">{SCREENING_TEXT.questionPeriod}</AppText>
        </View>
      </Card>
      <FormChoiceField
        control={control}
        name={`answers.${index}`}
        label={question[respondent]}
        isLabelHidden
        options={SCREENING_TEXT.answerOptions}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  position: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  positionText: { flex: 1 },
  wording: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
});
