import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/EmptyState';
import { ActionButton } from '~/components/form/ActionButton';
import { Screen } from '~/components/Screen';
import { Row } from '~/components/Stack';
import { useGo } from '~/navigation/hooks';
import { useCme } from '~/store/api/cme';
import { Loaded } from '../Loaded';
import { CmeRecord } from './parts/CmeRecord';
import { DownloadButton } from './parts/DownloadButton';
import { HoursAhead } from './parts/HoursAhead';
import { PendingCard } from './parts/PendingCard';

export function CmeScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const cme = useCme();
  const footer = (
    <Row wrap>
      {cme.data?.attendances.some(({ onCertificate }) => onCertificate) && (
        <DownloadButton
          label={t('cme.certificate')}
          aria-label={t('cme.downloadCertificate')}
          path="/cme/certificate.pdf"
          grow
        />
      )}
      <ActionButton label={t('cme.checkIn')} icon="qrcode-scan" grow onPress={() => go('CheckIn')} />
    </Row>
  );

  return (
    <Screen title={t('cme.title')} footer={footer}>
      <Loaded from={cme}>
        {({ attendances, pending, ...summary }) => (
          <CmeRecord
            summary={summary}
            attendances={attendances}
            onOpen={({ sessionId }) => go('Session', { id: sessionId })}
          >
            {pending.map((scan) => (
              <PendingCard key={scan.id} scan={scan} />
            ))}
            {attendances.length + pending.length === 0 && (
              <EmptyState icon="qrcode-scan" title={t('cme.empty.title')} message={t('cme.empty.message')} />
            )}
          </CmeRecord>
        )}
      </Loaded>
      {cme.data && <HoursAhead />}
    </Screen>
  );
}
