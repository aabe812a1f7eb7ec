import { useImperativeHandle, useRef } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { View } from 'react-native';

import { useFieldScroll } from './FormBody';

export interface FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
}

/** Connects a field inside a `FormBody` to its form. Set `containerRef` on the view that holds its label and error. */
export function useFormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  props: FormFieldProps<Values, Name, Output>,
) {
  const { field, fieldState } = useController(props);
  const { ref, value, onChange, onBlur } = field;
  const scrollToField = useFieldScroll();
  const containerRef = useRef<View>(null);
  const scrollIntoView = () => scrollToField(containerRef.current);

  // After a failed validation, react-hook-form calls `focus` on the first invalid field.
  useImperativeHandle(ref, () => ({ focus: scrollIntoView }));

  return { value, onChange, onBlur, error: fieldState.error?.message, containerRef, scrollIntoView };
}
