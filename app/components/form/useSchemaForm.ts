import { brokenRule } from '@brassard/domain/issues';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

/** A form that is checked by the same schema as the server uses, with errors in the user's language. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) {
  const { t } = useTranslation();
  const error: z.core.$ZodErrorMap = (issue) => {
    const { rule, limit } = brokenRule(issue);
    return t(`rules.${rule}`, { limit });
  };
  return useForm<Input, unknown, Output>({ defaultValues, resolver: zodResolver(schema, { error }) });
}
