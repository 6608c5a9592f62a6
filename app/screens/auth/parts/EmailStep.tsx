import { codeRequestSchema } from '@brassard/domain/account/schemas';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { ActionButton } from '~/components/form/ActionButton';
import { TextEntry } from '~/components/form/TextEntry';
import { useSchemaForm } from '~/components/form/useSchemaForm';
import { Column } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { ErrorCallout } from '~/screens/errors';
import { useRequestCode, type SentCode } from '~/store/api/signIn';
import { ServerError } from '~/store/errors';

interface EmailStepProps {
  email: string;
  wasSignedOut: boolean;
  onSent(sent: SentCode): void;
}

export function EmailStep({ email, wasSignedOut, onSent }: EmailStepProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(codeRequestSchema, { email });
  const { mutate: requestCode, error, isPending } = useRequestCode();
  const send = handleSubmit((form) => isPending || requestCode(form.email, { onSuccess: onSent }));

  return (
    <>
      <Column gap="xs">
        <Txt role="heading" size="title" weight="bold" centred>
          {t('auth.welcome')}
        </Txt>
        <Txt colour="muted" centred>
          {t(wasSignedOut ? 'auth.signedOut' : 'auth.introduction')}
        </Txt>
      </Column>
      <TextEntry
        control={control}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailExample')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => send()}
      />
      {error instanceof ServerError && error.code === 'not_registered' ? (
        <Callout tone="red" title={error.message} message={t('auth.notRegisteredAdvice')} />
      ) : (
        <ErrorCallout error={error} onRetry={send} />
      )}
      <ActionButton label={t('auth.sendCode')} busy={isPending} onPress={send} />
    </>
  );
}
