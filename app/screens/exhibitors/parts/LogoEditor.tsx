import { MAX_LOGO_BYTES, MAX_LOGO_MEGABYTES } from '@brassard/domain/exhibitors/logos';
import type { Exhibitor } from '@brassard/domain/exhibitors/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Callout } from '~/components/Callout';
import { Card } from '~/components/Card';
import { ConfirmSheet } from '~/components/ConfirmSheet';
import { LogoTile } from '~/components/exhibitors/LogoTile';
import { ActionButton } from '~/components/form/ActionButton';
import { Icon } from '~/components/Icon';
import { IconButton } from '~/components/IconButton';
import { Column, Row } from '~/components/Stack';
import { showToast } from '~/components/toast';
import { Txt } from '~/components/Txt';
import { pickImage } from '~/services/pickImage';
import { readUri } from '~/services/readUri';
import { useSetLogo } from '~/store/api/exhibitors';
import { ErrorCallout, errorText } from '../../errors';
import { FirmLogo } from './FirmLogo';
import { RemoveLogoSheet } from './RemoveLogoSheet';

const LIMIT = { megabytes: MAX_LOGO_MEGABYTES };

function NewLogoSheet({ firm, uri, onClose }: { firm: Exhibitor; uri: string; onClose(): void }) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useSetLogo('rep');
  function onSuccess() {
    onClose();
    showToast({ title: t('exhibitors.logo.published') });
  }
  return (
    <ConfirmSheet
      title={t('exhibitors.logo.useQuestion')}
      message={t('exhibitors.logo.useMessage')}
      confirmLabel={t('exhibitors.logo.use')}
      tone="plum"
      busy={isPending}
      onConfirm={() => mutate({ id: firm.id, read: () => readUri(uri) }, { onSuccess })}
      onClose={onClose}
    >
      <Row gap="lg" style={styles.centred}>
        <FirmLogo firm={firm} size={64} />
        <Icon name="arrow-right" colour="muted" />
        <LogoTile name={firm.name} uri={uri} size={96} onWhite />
      </Row>
      <ErrorCallout error={error} />
    </ConfirmSheet>
  );
}

export function LogoEditor({ firm }: { firm: Exhibitor }) {
  const { t } = useTranslation();
  const [step, setStep] = useState<{ uri?: string; problem?: string; isRemoving?: boolean }>({});
  const close = () => setStep({});

  async function choose() {
    try {
      const uri = await pickImage();
      if (!uri) return;
      const isTooLarge = (await readUri(uri)).length > MAX_LOGO_BYTES;
      setStep(isTooLarge ? { problem: t('exhibitors.logo.tooLarge', LIMIT) } : { uri });
    } catch (error) {
      setStep({ problem: errorText(error) });
    }
  }

  return (
    <Card>
      <Row gap="md">
        <FirmLogo firm={firm} size={64} />
        <Column grow>
          <Txt weight="bold">{firm.name}</Txt>
          <Txt size="small" colour="muted">
            {t('exhibitors.logo.limits', LIMIT)}
          </Txt>
        </Column>
      </Row>
      <Row>
        <ActionButton
          icon="image-plus"
          label={t(firm.logoPath ? 'exhibitors.logo.replace' : 'exhibitors.logo.add')}
          look="outlined"
          compact
          grow
          onPress={choose}
        />
        {firm.logoPath !== null && (
          <IconButton
            icon="trash-can-outline"
            colour="muted"
            label={t('exhibitors.logo.removeOf', { name: firm.name })}
            onPress={() => setStep({ isRemoving: true })}
          />
        )}
      </Row>
      {step.problem ? <Callout tone="red" message={step.problem} /> : null}
      {step.uri ? <NewLogoSheet firm={firm} uri={step.uri} onClose={close} /> : null}
      {step.isRemoving && <RemoveLogoSheet firm={firm} as="rep" onClose={close} />}
    </Card>
  );
}

const styles = StyleSheet.create({ centred: { justifyContent: 'center' } });
