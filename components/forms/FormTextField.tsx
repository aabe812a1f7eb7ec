import { useEffect, useRef, type ComponentProps, type RefObject } from 'react';
import type { FieldPathByValue, FieldValues } from 'react-hook-form';
import { Keyboard, View, type StyleProp, type TextInput, type ViewStyle } from 'react-native';

import { TextField } from '@/components/TextField';

import { useFormField, type FormFieldProps } from './useFormField';

type InputProps = Omit<ComponentProps<typeof TextField>, 'ref' | 'value' | 'error' | 'onBlur' | 'onChangeText'> & {
  inputRef?: RefObject<TextInput | null>;
  style?: StyleProp<ViewStyle>;
};

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  inputRef: externalInputRef,
  style,
  ...inputProps
}: FormFieldProps<Values, FieldPathByValue<Values, string>, Output> & InputProps) {
  const { value, onChange, onBlur, error, containerRef, scrollIntoView } = useFormField({ control, name });
  const ownInputRef = useRef<TextInput>(null);
  const inputRef = externalInputRef ?? ownInputRef;

  // The keyboard shortens the scroll view, which can leave the field or its error behind the footer.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (inputRef.current?.isFocused()) scrollIntoView();
    });
    return () => subscription.remove();
  });

  return (
    <View ref={containerRef} collapsable={false} style={style}>
      <TextField
        ref={inputRef}
        value={value}
        error={error}
        autoCorrect={false}
        autoComplete="off"
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
      />
    </View>
  );
}
