import type { Exhibitor } from '@brassard/domain/exhibitors/schemas';
import { Ornament } from '~/components/largeText';
import { ListGroup, ListRow, type ListRowProps } from '~/components/ListRow';
import { FirmLogo } from './FirmLogo';

/** One firm in a card of its own, on a screen about something else. */
export const FirmLink = ({
  firm,
  ...row
}: { firm: Exhibitor } & Pick<ListRowProps, 'detail' | 'onPress'>) => (
  <ListGroup>
    <ListRow
      {...row}
      title={firm.name}
      leading={
        <Ornament>
          <FirmLogo firm={firm} size={44} />
        </Ornament>
      }
    />
  </ListGroup>
);
