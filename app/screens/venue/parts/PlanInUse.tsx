import { placeOf } from '@brassard/domain/venue/unlinked';
import { starterDrawing } from '@brassard/map/starterDrawing';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { ActionButton } from '~/components/form/ActionButton';
import { ListGroup, ListRow } from '~/components/ListRow';
import { Txt } from '~/components/Txt';
import { useFormat } from '~/locales/useFormat';
import { useGo } from '~/navigation/hooks';
import { toastError } from '~/screens/errors';
import { Loaded } from '~/screens/Loaded';
import { saveFile } from '~/services/saveFile';
import { useCongress } from '~/store/api/congress';
import { useVenueModels, type Venue } from '~/store/api/venue';
import { ChoosePlanButton } from './ChoosePlanButton';
import { PlanOverview } from './PlanOverview';
import { usePlaceables } from './usePlaceables';

function Standing({ version, decidedAt }: Venue) {
  const { t } = useTranslation();
  const { time } = useCongress();
  const format = useFormat();
  if (!decidedAt) {
    return (
      <Callout tone="amber" title={t('venue.provisional.title')} message={t('venue.provisional.message')}>
        <ChoosePlanButton choice="confirm" />
      </Callout>
    );
  }
  const when = { day: format.day(time.calendarDay(decidedAt), 'long'), time: time.clock(decidedAt) };
  return (
    <Callout
      tone="green"
      title={t(version ? 'venue.inUse.own' : 'venue.inUse.bundled')}
      message={t('venue.inUse.since', when)}
    />
  );
}

function LinksRow({ links }: Venue) {
  const { t } = useTranslation();
  const go = useGo();
  const placeables = usePlaceables().data;
  const count = useMemo(
    () => placeables?.filter((item) => !placeOf(links, item)).length,
    [placeables, links],
  );
  const allPlaced = placeables?.length ? t('venue.links.allPlaced') : undefined;
  return (
    <ListRow
      icon={count ? 'link-variant-off' : 'link-variant'}
      tone={count ? 'amber' : 'plum'}
      title={t('venue.links.title')}
      detail={count ? t('venue.links.missing', { count }) : allPlaced}
      onPress={() => go('StaffPlaceLinks')}
    />
  );
}

function WaysToChange({ version }: Venue) {
  const { t } = useTranslation();
  const { name, svg } = starterDrawing;
  return (
    <>
      <Txt size="small" colour="muted">
        {t('venue.upload.how')}
      </Txt>
      <ActionButton
        look="outlined"
        compact
        icon="download"
        label={t('venue.upload.starter')}
        onPress={() => saveFile({ name, mimeType: 'image/svg+xml', content: svg }).catch(toastError)}
      />
      {version && <ChoosePlanButton choice="revert" />}
    </>
  );
}

export function PlanInUse({ venue }: { venue: Venue }) {
  return (
    <Loaded from={useVenueModels()}>
      {(models) => (
        <PlanOverview venue={{ plan: venue.plan, models }} footer={<WaysToChange {...venue} />}>
          <Standing {...venue} />
          <ListGroup>
            <LinksRow {...venue} />
          </ListGroup>
        </PlanOverview>
      )}
    </Loaded>
  );
}
