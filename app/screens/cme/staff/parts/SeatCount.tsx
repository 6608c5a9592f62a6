import { isFull } from '@brassard/domain/cme/checkIn';
import type { Workshop } from '@brassard/domain/cme/staffSchemas';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '~/components/Stack';
import { Meter } from '~/components/Meter';
import { Tag } from '~/components/Tag';
import { Txt } from '~/components/Txt';
import { useNow } from '~/store/useNow';
import { space } from '~/theme';
import { doorTags, seatsTaken } from './tags';

export function SeatCount({ workshop }: { workshop: Workshop }) {
  const { t } = useTranslation();
  const now = useNow();
  const { confirmedCount, capacity } = workshop;
  return (
    <Column gap="sm" style={{ paddingBottom: space.sm }}>
      <Row wrap>
        <Txt size="heading" weight="bold" aria-live="polite">
          {seatsTaken(t, workshop)}
        </Txt>
        {doorTags(t, workshop, now).map((tag) => tag && <Tag key={tag.label} {...tag} />)}
      </Row>
      {capacity !== null && (
        <Meter
          share={Math.min(1, confirmedCount / capacity)}
          tone={isFull(workshop, confirmedCount) ? 'red' : 'green'}
        />
      )}
    </Column>
  );
}
