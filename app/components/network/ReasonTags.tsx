import type { Track } from '@brassard/domain/congress/schemas';
import { matchReasons } from '@brassard/domain/locales/matchReasons';
import type { MatchGrounds } from '@brassard/domain/network/schemas';
import { useTranslation } from 'react-i18next';
import { useFormat } from '~/locales/useFormat';
import { Row } from '../Stack';
import { Tag } from '../Tag';
import { TrackTag } from '../TrackTag';

interface ReasonTagsProps {
  grounds: MatchGrounds;
  tracks: Track[];
  /** A card names a few interests, and the role only when there is nothing else to say. */
  brief?: boolean;
}

const INTERESTS_ON_A_CARD = 4;

export function ReasonTags({ grounds, tracks, brief }: ReasonTagsProps) {
  const { t } = useTranslation();
  const words = matchReasons[useFormat().language];
  const { goalPairing, sharedInterests, rolesDiffer } = grounds;
  const shared = tracks.filter(({ id }) => sharedInterests.includes(id));
  const named = brief ? shared.slice(0, INTERESTS_ON_A_CARD) : shared;
  const count = shared.length - named.length;
  return (
    <Row wrap gap="xs">
      {goalPairing && <Tag tone="green" icon="handshake-outline" label={words[goalPairing]} />}
      {named.map((track) => (
        <TrackTag key={track.id} track={track} />
      ))}
      {count > 0 && <Tag tone="muted" label={t('network.matches.moreInterests', { count })} />}
      {(!brief || (!goalPairing && shared.length === 0)) && (
        <Tag
          tone="muted"
          icon="account-switch-outline"
          label={rolesDiffer ? words.otherRole : words.sameRole}
        />
      )}
    </Row>
  );
}
