import { DOOR_CODE_LENGTH, readDoor } from '@brassard/domain/cme/doorCodes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Checking } from '~/components/cme/Checking';
import { ActionButton } from '~/components/form/ActionButton';
import { CodeBoxes } from '~/components/form/CodeBoxes';
import { EntryFrame } from '~/components/form/entry';
import { Screen } from '~/components/Screen';
import { useParams } from '~/navigation/hooks';
import { useProgramme } from '~/store/api/agenda';
import { useSendScan, type SentScan } from '~/store/api/cme';
import { ScanOrType } from './parts/ScanOrType';
import { ScanResult } from './parts/ScanResult';
import { useCamera } from './parts/useCamera';
import { WorkshopSummary } from './parts/WorkshopSummary';

type Step = 'reading' | 'checking' | { sent: SentScan | null };

export function CheckInScreen() {
  const params = useParams<'CheckIn'>();
  // Another door's link can arrive while this screen is open.
  return (
    <CheckIn
      key={params?.code}
      sessionId={params?.sessionId}
      linkedCode={readDoor(String(params?.code))?.code}
    />
  );
}

function CheckIn({ sessionId = '', linkedCode = '' }: { sessionId?: string; linkedCode?: string }) {
  const { t } = useTranslation();
  const programme = useProgramme().data;
  const sendScan = useSendScan();
  const [step, setStep] = useState<Step>('reading');
  const [typed, setTyped] = useState(linkedCode);
  const [isTyping, setTyping] = useState(linkedCode !== '');
  const camera = useCamera(!isTyping);
  const intended = programme?.session(sessionId);

  async function checkIn(text: string) {
    const door = readDoor(text);
    setStep('checking');
    setStep({ sent: door && (await sendScan(door, programme?.session(door.sessionId ?? sessionId))) });
  }

  if (typeof step === 'object') return <ScanResult sent={step.sent} onAgain={() => setStep('reading')} />;
  return (
    <Screen title={t('cme.checkIn')}>
      {intended && <WorkshopSummary workshop={intended} />}
      {step === 'checking' ? (
        <Checking />
      ) : (
        <ScanOrType camera={camera} subject="door" isTyping={isTyping} onTyping={setTyping} onRead={checkIn}>
          <EntryFrame label={t('cme.doorCode')} hint={t('cme.doorCodeHint')}>
            <CodeBoxes
              label={t('cme.doorCode')}
              kind="characters"
              value={typed}
              onChange={setTyped}
              onComplete={checkIn}
            />
          </EntryFrame>
          <ActionButton
            label={t('cme.checkIn')}
            disabled={typed.length < DOOR_CODE_LENGTH}
            onPress={() => checkIn(typed)}
          />
        </ScanOrType>
      )}
    </Screen>
  );
}
