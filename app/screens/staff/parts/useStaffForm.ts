import { useState } from 'react';
import type { DefaultValues, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { useSchemaForm } from '~/components/form/useSchemaForm';
import { errorText } from '~/screens/errors';
import { ServerError } from '~/store/errors';

export type StaffForm<Input extends FieldValues, Output> = ReturnType<typeof useStaffForm<Input, Output>>;

/**
 * A form that goes straight to the server. A refusal shows beside the entry that it names, and the typed text
 * stays. `send` also gets the values that the form opened with.
 */
export function useStaffForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  initial: NoInfer<Input>,
  send: (values: Output, opened: Input) => unknown,
) {
  const { t } = useTranslation();
  const [opened] = useState(initial);
  const form = useSchemaForm(schema, opened as DefaultValues<Input>);

  const submit = form.handleSubmit(async (values) => {
    try {
      await send(values, opened);
    } catch (error) {
      const field = error instanceof ServerError ? String(error.body.field) : '';
      form.setError(
        field in opened ? (field as FieldPath<Input>) : 'root',
        { message: errorText(error) },
        { shouldFocus: true },
      );
    }
  });

  const { root, ...wrongEntries } = form.formState.errors;
  // The entry at fault may be scrolled out of view.
  const problem = Object.keys(wrongEntries).length > 0 ? t('staff.checkEntries') : root?.message;
  return { ...form, submit, problem, isSending: form.formState.isSubmitting };
}
