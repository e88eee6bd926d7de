import { useRef, useState } from 'react';
import type { TextInputInstance } from 'react-native';

import type { Schema } from '@/domain/schemas';

import { playErrorHaptic } from './haptics';

type FormErrors<Values> = Partial<Record<keyof Values, string>>;

export interface Form<Values> {
  values: Values;
  errors: FormErrors<Values>;
  setValue: <Name extends keyof Values>(name: Name, value: Values[Name]) => void;
  registerInput: (name: keyof Values, input: TextInputInstance | null) => void;
  focusInput: (name: keyof Values) => void;
  /** Returns the parsed values, or shows every error, focuses the first and returns null. */
  validateValues: () => Values | null;
}

/** Returns the first message of each invalid field, in the schema's order. */
function findErrors<Values>(schema: Schema<Values>, values: Values): FormErrors<Values> {
  const errors: FormErrors<Values> = {};
  for (const { path, message } of schema.safeParse(values).error?.issues ?? []) {
    errors[path[0] as keyof Values] ??= message;
  }
  return errors;
}

/**
 * Holds the values of a flat form. An edit rechecks its field after the first submit, or from the
 * start with `shouldValidateOnChange`.
 */
export function useForm<Values extends object>(
  schema: Schema<Values>,
  initialValues: Values,
  { shouldValidateOnChange = false } = {},
): Form<Values> {
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState<FormErrors<Values>>({});
  const inputsRef = useRef(new Map<keyof Values, TextInputInstance | null>());
  // A sheet's content gets new props late, so its handlers can be older than the last keystroke.
  const latestValuesRef = useRef(initialValues);
  const validatesOnChangeRef = useRef(shouldValidateOnChange);

  function setValue<Name extends keyof Values>(name: Name, value: Values[Name]): void {
    const nextValues = { ...latestValuesRef.current, [name]: value };
    latestValuesRef.current = nextValues;
    setValues(nextValues);
    if (!validatesOnChangeRef.current) return;
    const error = findErrors(schema, nextValues)[name];
    setErrors((current) => ({ ...current, [name]: error }));
  }

  function registerInput(name: keyof Values, input: TextInputInstance | null): void {
    inputsRef.current.set(name, input);
  }

  function focusInput(name: keyof Values): void {
    inputsRef.current.get(name)?.focus();
  }

  function validateValues(): Values | null {
    validatesOnChangeRef.current = true;
    const nextErrors = findErrors(schema, latestValuesRef.current);
    setErrors(nextErrors);
    const [firstInvalidName] = Object.keys(nextErrors) as (keyof Values)[];
    if (firstInvalidName === undefined) return schema.parse(latestValuesRef.current);
    playErrorHaptic();
    focusInput(firstInvalidName);
    return null;
  }

  return { values, errors, setValue, registerInput, focusInput, validateValues };
}
