import { CODE_LENGTH } from '@brassard/domain/account/signInRules';
import { SECOND } from '@brassard/domain/time/durations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '~/components/form/ActionButton';
import { CodeBoxes } from '~/components/form/CodeBoxes';
import { Column } from '~/components/Stack';
import { showToast } from '~/components/toast';
import { Txt } from '~/components/Txt';
import { ErrorCallout } from '~/screens/errors';
import { useRequestCode, useVerifyCode, type SentCode } from '~/store/api/signIn';
import { ServerError } from '~/store/errors';
import { useNow } from '~/store/useNow';

interface CodeStepProps {
  sent: SentCode;
  onResent(sent: SentCode): void;
  onChangeEmail(): void;
}

const isWrongCode = (error: unknown) => error instanceof ServerError && [401, 423].includes(error.status);

export function CodeStep({ sent, onResent, onChangeEmail }: CodeStepProps) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verification = useVerifyCode(sent.email);
  const resending = useRequestCode();
  const secondsToWait = Math.ceil((sent.resendAt - useNow(SECOND)) / SECOND);

  function verify(typed: string) {
    if (verification.isPending) return;
    resending.reset();
    verification.mutate(typed, { onError: (error) => isWrongCode(error) && setCode('') });
  }

  function resend() {
    verification.reset();
    resending.mutate(sent.email, {
      onSuccess(again) {
        onResent(again);
        if (again.isNew) showToast({ title: t('auth.resent') });
      },
    });
  }

  return (
    <>
      <Column>
        <Txt role="heading" size="title" weight="bold" centred>
          {t('auth.checkEmail')}
        </Txt>
        <Txt colour="muted" centred>
          {t('auth.sentTo')}
        </Txt>
        <Txt weight="bold" centred>
          {sent.email}
        </Txt>
      </Column>
      <CodeBoxes
        label={t('auth.code')}
        kind="digits"
        value={code}
        onChange={setCode}
        onComplete={verify}
        invalid={code === '' && isWrongCode(verification.error)}
      />
      <ErrorCallout
        error={verification.error}
        onRetry={isWrongCode(verification.error) ? undefined : () => verify(code)}
      />
      <ErrorCallout error={resending.error} />
      <ActionButton
        label={t('auth.signIn')}
        busy={verification.isPending}
        disabled={code.length < CODE_LENGTH}
        onPress={() => verify(code)}
      />
      <Column>
        {secondsToWait > 0 ? (
          <Txt size="small" colour="muted" centred>
            {t('auth.resendIn', { seconds: secondsToWait })}
          </Txt>
        ) : (
          <ActionButton
            label={t('auth.resend')}
            look="plain"
            compact
            busy={resending.isPending}
            onPress={resend}
          />
        )}
        <ActionButton label={t('auth.anotherEmail')} look="plain" compact onPress={onChangeEmail} />
      </Column>
    </>
  );
}
