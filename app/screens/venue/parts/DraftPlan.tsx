import { linkPlaces } from '@brassard/domain/venue/links';
import type { BuiltVenue } from '@brassard/domain/venue/plan';
import { unreachablePlaces } from '@brassard/domain/venue/router';
import { placeOf } from '@brassard/domain/venue/unlinked';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { useCongress } from '~/store/api/congress';
import { useVenue } from '~/store/api/venue';
import { PlanOverview } from './PlanOverview';
import { usePlaceables } from './usePlaceables';

const NAMES_SHOWN = 8;

function Warning({ about, things }: { about: 'leftOff' | 'notStepFree'; things: { name: string }[] }) {
  const { t } = useTranslation();
  const all = [...new Set(things.map(({ name }) => name))];
  if (all.length === 0) return null;
  const names = all.slice(0, NAMES_SHOWN).join(', ');
  return (
    <Callout
      tone="amber"
      title={t(`venue.draft.${about}`, { count: things.length })}
      message={all.length > NAMES_SHOWN ? t('venue.draft.andOthers', { names }) : names}
    />
  );
}

/** An upload in 3D, with what publishing it would leave wanting. */
export function DraftPlan({ venue }: { venue: BuiltVenue }) {
  const { t } = useTranslation();
  const { halls, stages } = useCongress();
  const boothLinks = useVenue().data?.boothLinks;
  const placeables = usePlaceables().data;
  const { plan } = venue;

  const notStepFree = useMemo(() => unreachablePlaces(plan, { stepFree: true }), [plan]);
  const leftOff = useMemo(() => {
    const links = linkPlaces(plan, { halls, stages, boothLinks: boothLinks ?? [] });
    return placeables?.filter((item) => !placeOf(links, item)) ?? [];
  }, [plan, halls, stages, boothLinks, placeables]);

  return (
    <PlanOverview venue={venue}>
      <Callout icon="eye-outline" message={t('venue.draft.private')} />
      <Warning about="leftOff" things={leftOff} />
      <Warning about="notStepFree" things={notStepFree} />
    </PlanOverview>
  );
}
