import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BrandMark } from '~/components/BrandMark';
import { Screen } from '~/components/Screen';
import { Column } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { useFormat } from '~/locales/useFormat';
import { useHardwareBack } from '~/navigation/useHardwareBack';
import { useCongressSummary, useSignInState, type SentCode } from '~/store/api/signIn';
import { CodeStep } from './parts/CodeStep';
import { EmailStep } from './parts/EmailStep';
import { OtherLanguages } from './parts/OtherLanguages';

export function SignInFlow() {
  const format = useFormat();
  const congress = useCongressSummary();
  const { endedEmail } = useSignInState();
  const [email, setEmail] = useState(endedEmail ?? '');
  const [sent, setSent] = useState<SentCode>();
  const changeEmail = () => setSent(undefined);
  useHardwareBack(sent && changeEmail);

  function onSent(code: SentCode) {
    setEmail(code.email);
    setSent(code);
  }

  return (
    <Screen>
      <OtherLanguages />
      <Column gap="lg" style={styles.steps}>
        <Column style={styles.mark}>
          <BrandMark />
        </Column>
        {sent ? (
          <CodeStep sent={sent} onResent={onSent} onChangeEmail={changeEmail} />
        ) : (
          <EmailStep email={email} wasSignedOut={endedEmail !== undefined} onSent={onSent} />
        )}
      </Column>
      {congress?.firstDay && congress.lastDay ? (
        <Column>
          <Txt size="small" weight="bold" centred>
            {congress.name}
          </Txt>
          <Txt size="small" colour="muted" centred>
            {format.dayRange(congress.firstDay, congress.lastDay)}
          </Txt>
        </Column>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  steps: { flexGrow: 1, width: '100%', maxWidth: 420, alignSelf: 'center' },
  mark: { alignItems: 'center' },
});
