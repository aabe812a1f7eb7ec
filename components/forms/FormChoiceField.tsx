import type { FieldPath, FieldPathValue, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { RadioGroup } from '@/components/RadioGroup';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SPACING } from '@/constants/theme';

import { FieldLabel } from './FieldLabel';
import { useFormField, type FormFieldProps } from './useFormField';

interface ChoiceProps<Value> {
  label: string;
  hint?: string;
  /** For a label that the screen already shows. */
  isLabelHidden?: boolean;
  isSegmented?: boolean;
  options: readonly { value: Value; label: string; description?: string }[];
}

export function FormChoiceField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  label,
  hint,
  isLabelHidden,
  isSegmented,
  options,
}: FormFieldProps<Values, Name, Output> & ChoiceProps<FieldPathValue<Values, Name> & string>) {
  const { value, onChange, error, containerRef } = useFormField({ control, name });
  const Options = isSegmented ? SegmentedControl : RadioGroup;

  return (
    <View ref={containerRef} collapsable={false} style={styles.field}>
      {!isLabelHidden && <FieldLabel label={label} hint={hint} />}
      {error !== undefined && <FieldError message={error} />}
      <Options label={label} options={options} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
