import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { FormBody } from '@/components/forms/FormBody';
import { IconButton } from '@/components/IconButton';
import { InputGuard } from '@/components/InputGuard';
import { Screen } from '@/components/Screen';
import { SCREENING_QUESTIONS, SCREENING_TEXT } from '@/constants/text/screening';
import { useDisplayName } from '@/hooks/useDisplayName';
import { useFormPerson } from '@/hooks/useFormPerson';
import { useScreeningForm } from '@/hooks/useScreeningForm';
import type { ScreenProps } from '@/types/navigation';

import { ScreeningIntroduction } from './ScreeningIntroduction';
import { ScreeningQuestionView } from './ScreeningQuestionView';

export function ScreeningScreen({ navigation }: ScreenProps<'Screening'>) {
  const person = useFormPerson();
  const displayName = useDisplayName(person);
  const { control, question, goForward } = useScreeningForm(person.id, (screeningId) =>
    navigation.replace('ScreeningResult', { screeningId }),
  );

  if (question === null) {
    return (
      <Screen title={SCREENING_TEXT.title} subtitle={displayName}>
        <FormBody footer={<Button label={SCREENING_TEXT.begin} onPress={goForward} />}>
          <ScreeningIntroduction control={control} />
        </FormBody>
      </Screen>
    );
  }

  const closeButton = (
    <IconButton icon="xmark" label={SCREENING_TEXT.close} isOutlined onPress={() => navigation.popToTop()} />
  );
  const position = SCREENING_TEXT.questionNumber(question.index + 1, SCREENING_QUESTIONS.length);

  return (
    <Screen title={position} subtitle={displayName} headerAction={closeButton}>
      <InputGuard resetKey={question.index} style={styles.fill}>
        <ScreeningQuestionView key={question.index} control={control} {...question} onForward={goForward} />
      </InputGuard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
