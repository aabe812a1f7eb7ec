import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/Button';
import { FormBody } from '@/components/forms/FormBody';
import { FormChoiceField } from '@/components/forms/FormChoiceField';
import { FormTextField } from '@/components/forms/FormTextField';
import { Notice } from '@/components/Notice';
import { PERSON_FORM_TEXT } from '@/constants/text/persons';
import { usePersonForm } from '@/hooks/usePersonForm';
import type { Person } from '@/types/records';

interface PersonFormProps {
  /** The person to edit. Without it the form creates one. */
  person?: Person;
  /** Scrolls with the fields, so that it leaves room for the keyboard. */
  header?: ReactNode;
  onSaved?(): void;
}

export function PersonForm({ person, header, onSaved }: PersonFormProps) {
  const { control, isYoung, submitForm } = usePersonForm(person, onSaved);
  const birthYearRef = useRef<TextInput>(null);

  return (
    <FormBody footer={<Button label={PERSON_FORM_TEXT.save} onPress={submitForm} />}>
      {header}
      <FormTextField
        control={control}
        name="name"
        label={PERSON_FORM_TEXT.name}
        hint={PERSON_FORM_TEXT.nameHint}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => birthYearRef.current?.focus()}
      />
      <FormTextField
        control={control}
        name="birthYear"
        inputRef={birthYearRef}
        label={PERSON_FORM_TEXT.birthYear}
        hint={PERSON_FORM_TEXT.birthYearHint}
        inputMode="numeric"
        enterKeyHint="done"
      />
      {isYoung && <Notice icon="circle-info" message={PERSON_FORM_TEXT.youngAgeNote} />}
      <FormChoiceField
        control={control}
        name="dominantHand"
        label={PERSON_FORM_TEXT.dominantHand}
        hint={PERSON_FORM_TEXT.dominantHandHint}
        options={PERSON_FORM_TEXT.handOptions}
        isSegmented
      />
      <FormChoiceField
        control={control}
        name="recallMode"
        label={PERSON_FORM_TEXT.recallMode}
        hint={PERSON_FORM_TEXT.recallModeHint}
        options={PERSON_FORM_TEXT.recallModeOptions}
      />
    </FormBody>
  );
}
