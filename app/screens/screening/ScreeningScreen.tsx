import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { FormBody } from '@/components/forms/FormBody';
import { IconButton } from '@/components/IconButton';
import { InputGuard } from '@/components/InputGuard';
import { Screen } from '@/components/Screen';
import { SCREENING_TEXT } from '@/constants/text/screening';
import { useDisplayName } from '@/hooks/useDisplayName';
import { useFormPerson } from '@/hooks/useFormPerson';
import { useScreeningForm } from '@/hooks/useScreeningForm';
import type { ScreenProps } from '@/types/navigation';

import { ScreeningIntroduction } from './ScreeningIntroduction';
import { ScreeningQuestionView } from './ScreeningQuestionView';

export function ScreeningScreen({ navigation }: ScreenProps<'Screening'>) {
  const person = useFormPerson();
  const displayName = useDisplayName(person);
  const { control, question, goForward, goBack } = useScreeningForm(person.id, (screeningId) =>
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
    <IconButton icon="xmark" label={SCREENING_TEXT.close} isOutlined onPress={() => navigation.goBack()} />
  );
  const forwardLabel = question.isLast ? SCREENING_TEXT.finish : SCREENING_TEXT.next;

  return (
    <Screen title={SCREENING_TEXT.title} subtitle={displayName} onBack={goBack} headerAction={closeButton}>
      <InputGuard resetKey={question.index} style={styles.fill}>
        <FormBody key={question.index} footer={<Button label={forwardLabel} onPress={goForward} />}>
          <ScreeningQuestionView control={control} index={question.index} respondent={question.respondent} />
        </FormBody>
      </InputGuard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
