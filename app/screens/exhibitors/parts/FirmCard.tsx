import type { Exhibitor } from '@brassard/domain/exhibitors/schemas';
import { memo } from 'react';
import { TierTag } from '~/components/exhibitors/TierTag';
import { Tag } from '~/components/Tag';
import { useRowTranslator } from '~/locales/useLanguage';
import { useVisit } from '~/store/api/exhibitors';
import { FirmFrame } from './FirmFrame';
import { FirmSummary } from './FirmSummary';

/** On average, with the space below it. Most names take one line. */
export const FIRM_CARD_HEIGHT = 114;

export const FirmCard = memo(function FirmCard({ firm, summary }: { firm: Exhibitor; summary?: string }) {
  const t = useRowTranslator();
  const visit = useVisit(firm.id);
  const tags = (
    <>
      <TierTag tier={firm.sponsorTier} />
      {visit?.visited && <Tag icon="check" tone="green" label={t('exhibitors.visit.visited')} />}
      {visit?.note ? (
        <Tag icon="note-text-outline" tone="muted" label={t('exhibitors.visit.hasNote')} />
      ) : null}
    </>
  );
  return (
    <FirmFrame firm={firm}>
      <FirmSummary firm={firm} summary={summary} tags={tags} />
    </FirmFrame>
  );
});
