import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { ActionButton } from '~/components/form/ActionButton';
import { EntryFrame } from '~/components/form/entry';
import { TextBox } from '~/components/form/TextBox';
import { Column } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { ErrorCallout } from '~/screens/errors';
import { useRequestCode, type SentCode } from '~/store/api/signIn';
import { ServerError } from '~/store/errors';
import { WhatIsInside } from './WhatIsInside';

interface EmailStepProps {
  email: string;
  wasSignedOut: boolean;
  onSent(sent: SentCode): void;
}

/** The server checks the address, which keeps the form libraries out of the first download. */
export function EmailStep({ email, wasSignedOut, onSent }: EmailStepProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(email);
  const { mutate: requestCode, error, isPending } = useRequestCode();
  const send = () => isPending || requestCode(typed.trim(), { onSuccess: onSent });
  const isMalformed = error instanceof ServerError && error.status === 400;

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
      <EntryFrame label={t('auth.email')} error={isMalformed ? t('rules.email') : undefined}>
        <TextBox
          value={typed}
          onChangeText={setTyped}
          invalid={isMalformed}
          label={t('auth.email')}
          placeholder={t('auth.emailExample')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => send()}
        />
      </EntryFrame>
      {error instanceof ServerError && error.code === 'not_registered' ? (
        <Callout tone="red" title={error.message} message={t('auth.notRegisteredAdvice')} />
      ) : (
        <ErrorCallout error={isMalformed ? null : error} onRetry={send} />
      )}
      <ActionButton label={t('auth.sendCode')} busy={isPending} onPress={send} />
      {!wasSignedOut && <WhatIsInside />}
    </>
  );
}
