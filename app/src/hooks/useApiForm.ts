import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';

import { getErrorResponse, hasErrorCode } from '@/api/errors';
import { describeError, translateErrorCode } from '@/localization/errorMessages';

export interface ApiForm<Values extends FieldValues> {
  methods: UseFormReturn<Values>;
  submit: () => void;
  /** The cause of a failure that belongs to no field. */
  errorMessage: string | null;
  isSaved: boolean;
}

/**
 * A form that the server validates: each field error of a response appears at its field.
 *
 * The form keeps the `storedValues` of its first render, including any `version`. After a version
 * conflict it takes the reloaded ones for every field that the user has not changed.
 */
export function useApiForm<Values extends FieldValues>(
  storedValues: Values,
  saveValues: (values: Values) => Promise<unknown>,
): ApiForm<Values> {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [hasConflict, setHasConflict] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const [baseValues, setBaseValues] = useState(storedValues);
  // The reloaded values are taken once, so that a further edit by someone else conflicts again.
  if (hasConflict && JSON.stringify(storedValues) !== JSON.stringify(baseValues)) {
    setBaseValues(storedValues);
    setHasConflict(false);
  }
  const methods = useForm<Values>({
    defaultValues: baseValues as DefaultValues<Values>,
    values: baseValues,
    resetOptions: { keepDirtyValues: true },
  });

  function showError(error: unknown) {
    const response = getErrorResponse(error);
    const fieldErrors = Object.entries(response?.fields ?? {}).filter(
      ([field]) => field in storedValues,
    );
    for (const [field, code] of fieldErrors) {
      const message = translateErrorCode(code, response?.params);
      methods.setError(field as Path<Values>, { message }, { shouldFocus: true });
    }
    if (fieldErrors.length === 0) setErrorMessage(describeError(error));
  }

  const submitValues = methods.handleSubmit(async (values) => {
    setErrorMessage(null);
    try {
      await saveValues(values);
      setIsSaved(true);
    } catch (error) {
      setHasConflict(hasErrorCode(error, 'versionConflict'));
      showError(error);
    }
  });

  const { isSubmitting } = methods.formState;
  function submitOnce() {
    if (!isSubmitting) void submitValues();
  }

  return { methods, submit: submitOnce, errorMessage, isSaved };
}
