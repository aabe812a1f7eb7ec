import { useEffect } from 'react';
import {
  set,
  useForm,
  useWatch,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
} from 'react-hook-form';

import type { FormResult } from '@/lib/input/parseResult';

/** A react-hook-form whose rules are the pure function `parse`. `handleSubmit` receives the parsed values. */
export function useParsedForm<Input extends FieldValues, Output>(
  defaultValues: DefaultValues<Input>,
  parse: (values: Input) => FormResult<Output>,
) {
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    mode: 'onTouched',
    resolver(values) {
      const result = parse(values);
      if ('values' in result) return { values: result.values, errors: {} };
      const errors: FieldErrors<Input> = {};
      for (const [path, message] of Object.entries(result.errors)) set(errors, path, { type: 'parse', message });
      return { values: {}, errors };
    },
  });

  // react-hook-form revalidates only the edited field, but a rule can span several.
  const values = useWatch({ control: form.control });
  useEffect(() => {
    const invalidNames = Object.keys(form.formState.errors) as Path<Input>[];
    if (invalidNames.length > 0) form.trigger(invalidNames);
  }, [form, values]);

  return form;
}
