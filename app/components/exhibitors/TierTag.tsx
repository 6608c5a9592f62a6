import type { SponsorTier } from '@brassard/domain/exhibitors/schemas';
import { useRowTranslator } from '~/locales/useLanguage';
import { Tag } from '../Tag';

const TONES = { platinum: 'navy', gold: 'amber', silver: 'muted', partner: 'muted' } as const;

export function TierTag({ tier }: { tier: SponsorTier }) {
  const t = useRowTranslator();
  return tier !== 'none' && <Tag label={t(`exhibitors.tiers.${tier}`)} tone={TONES[tier]} />;
}
