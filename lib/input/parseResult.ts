/** The value of one field, or the message to show beside it. */
export type FieldResult<Value> = { value: Value } | { error: string };

/** The values of a whole form, or a message for the path of each invalid field. */
export type FormResult<Values> = { values: Values } | { errors: Record<string, string> };

export function combineFieldResults<Values extends object>(fields: {
  [Name in keyof Values]: FieldResult<Values[Name]>;
}): FormResult<Values> {
  const values: Record<string, unknown> = {};
  const errors: Record<string, string> = {};
  for (const [name, result] of Object.entries<FieldResult<unknown>>(fields)) {
    if ('error' in result) errors[name] = result.error;
    else values[name] = result.value;
  }
  return Object.keys(errors).length > 0 ? { errors } : { values: values as Values };
}

export function getFormErrors(result: FormResult<unknown>): Record<string, string> {
  return 'errors' in result ? result.errors : {};
}

export function requireChoice<Value>(choice: Value | null, error: string): FieldResult<Value> {
  return choice === null ? { error } : { value: choice };
}
