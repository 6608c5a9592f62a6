import type { Directory } from '@brassard/domain/exhibitors/directory';
import type { Exhibitor } from '@brassard/domain/exhibitors/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/EmptyState';
import { FirmProfile } from '~/components/exhibitors/FirmProfile';
import { ActionButton } from '~/components/form/ActionButton';
import { IconButton } from '~/components/IconButton';
import { Screen } from '~/components/Screen';
import { useGo, useGoInstead, useParams } from '~/navigation/hooks';
import { useShareLink } from '~/navigation/useShareLink';
import { useMe } from '~/store/api/account';
import { useExhibitors, useVisit } from '~/store/api/exhibitors';
import { useLogoUri } from '~/store/api/logos';
import { Loaded } from '../Loaded';
import { RequestMeetingButton } from '../network/parts/RequestMeetingButton';
import { FirmBooths } from './parts/FirmBooths';
import { FirmReps } from './parts/FirmReps';
import { SaveButton } from './parts/SaveButton';
import { VisitNote } from './parts/VisitNote';

function FirmPage({ firm, directory }: { firm: Exhibitor; directory: Directory }) {
  const { t } = useTranslation();
  const go = useGo();
  const share = useShareLink();
  const actions = (
    <>
      <IconButton
        icon="share-variant-outline"
        label={t('common.share')}
        onPress={() => share(firm.name, `exhibitors/${firm.id}`)}
      />
      <SaveButton firm={firm} />
    </>
  );
  const footer =
    useMe().exhibitorId === firm.id ? (
      <ActionButton icon="pencil-outline" label={t('exhibitors.detail.edit')} onPress={() => go('MyBooth')} />
    ) : (
      firm.reps.length > 0 && <RequestMeetingButton exhibitor={firm} />
    );
  const isSponsorOnly = firm.sponsorTier !== 'none' && firm.booths.length === 0;

  return (
    <Screen
      title={t(isSponsorOnly ? 'exhibitors.detail.sponsor' : 'exhibitors.detail.exhibitor')}
      actions={actions}
      footer={footer}
    >
      <FirmProfile firm={firm} logoUri={useLogoUri(firm.logoPath)} />
      <FirmBooths firm={firm} directory={directory} />
      <FirmReps firm={firm} />
      <VisitNote firm={firm} noteOnly={isSponsorOnly} />
    </Screen>
  );
}

/** A note outlives its firm, and stays on screen while it is being cleared. */
function GoneFirm({ id }: { id: string }) {
  const { t } = useTranslation();
  const goInstead = useGoInstead();
  const [name] = useState(useVisit(id)?.exhibitorName);
  return (
    <>
      <EmptyState
        icon="store-off-outline"
        title={t('exhibitors.gone.title')}
        message={name ?? t('exhibitors.gone.message')}
        action={{ label: t('exhibitors.browse'), onPress: () => goInstead('Exhibitors') }}
      />
      {name ? <VisitNote firm={{ id, name }} /> : null}
    </>
  );
}

export function ExhibitorScreen() {
  const { t } = useTranslation();
  const { id } = useParams<'Exhibitor'>();
  const exhibitors = useExhibitors();
  const firm = exhibitors.data?.exhibitor(id);
  if (exhibitors.data && firm) return <FirmPage key={id} firm={firm} directory={exhibitors.data} />;
  return (
    <Screen title={t('exhibitors.detail.exhibitor')}>
      <Loaded from={exhibitors}>{() => <GoneFirm key={id} id={id} />}</Loaded>
    </Screen>
  );
}
