import { FormChoiceField } from '@/components/forms/FormChoiceField';
import { MessageState } from '@/components/MessageState';
import { SCREENING_TEXT } from '@/constants/text/screening';
import type { ScreeningFormControl } from '@/hooks/useScreeningForm';

export function ScreeningIntroduction({ control }: { control: ScreeningFormControl }) {
  return (
    <>
      <MessageState icon="clipboard-list" title={SCREENING_TEXT.introTitle} message={SCREENING_TEXT.introMessage} />
      <FormChoiceField
        control={control}
        name="respondent"
        label={SCREENING_TEXT.respondent}
        options={SCREENING_TEXT.respondentOptions}
      />
    </>
  );
}
