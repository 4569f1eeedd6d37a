import { type DeepValue, useForm, useSelector } from '@tanstack/react-form';
import { useState } from 'react';
import { z } from 'zod';

import { showErrorToast } from '@/components/ui';

import { getErrorMessage, getFieldErrors } from './api/errors';

export type FormErrors<Values> = Partial<Record<keyof Values, string>>;

type DraftFormOptions<Values, Input> = {
  /** Read once, so that a background refresh never replaces what the user typed. */
  initialValues: Values;
  schema: z.ZodType<Input, Values>;
  onSave: (input: Input) => Promise<void>;
};

/**
 * A form that saves at most once. An invalid value is reported as it is entered, a missing one
 * after the first attempt to save, and the server's refusal until the next change.
 */
export function useDraftForm<Values extends Record<string, unknown>, Input>({
  initialValues,
  schema,
  onSave,
}: DraftFormOptions<Values, Input>) {
  const [defaultValues] = useState(initialValues);
  const [failure, setFailure] = useState<{ error: unknown; values: Values }>();
  const form = useForm({ defaultValues, onSubmit: ({ value }) => onSave(schema.parse(value)) });
  const values = useSelector(form.store, (state) => state.values);
  const isSaving = useSelector(form.store, (state) => state.isSubmitting);

  const errors = failure?.values === values ? getFieldErrors(failure.error) : {};
  for (const { path, message } of schema.safeParse(values).error?.issues ?? []) {
    const field = String(path[0]);
    if (failure || !isBlank(values[field])) {
      errors[field] ??= message;
    }
  }

  function updateValues(changes: Partial<Values>) {
    for (const [field, value] of Object.entries(changes)) {
      form.setFieldValue(field, value as DeepValue<Values, string>);
    }
  }

  function handleFailure(error: unknown) {
    setFailure({ error, values: form.state.values });
    const hasFieldError = Object.keys(getFieldErrors(error)).some((field) => field in values);
    if (!hasFieldError && !(error instanceof z.ZodError)) {
      showErrorToast(getErrorMessage(error));
    }
  }

  function submitForm() {
    // The button stays on screen while a saved form closes, so success blocks a second tap too.
    if (!form.state.isSubmitting && !form.state.isSubmitSuccessful) {
      form.handleSubmit().catch(handleFailure);
    }
  }

  return {
    values,
    errors: errors as FormErrors<Values>,
    /** A new object after each failed attempt to save. */
    failure,
    isSaving,
    isDirty: Object.keys(getChangedFields(values, defaultValues)).length > 0,
    updateValues,
    submitForm,
  };
}

/** Returns the fields of `values` that differ from `baseline`. Both hold JSON values only. */
export function getChangedFields<Values extends Record<string, unknown>>(
  values: Values,
  baseline: Record<keyof Values, unknown>,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(baseline[field]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}

function isBlank(value: unknown): boolean {
  if (typeof value === 'string') {
    return value.trim() === '';
  }
  return Array.isArray(value) ? value.length === 0 : value === null;
}
