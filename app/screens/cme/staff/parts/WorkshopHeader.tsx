import type { Workshop } from '@brassard/domain/cme/staffSchemas';
import { dotted } from '@brassard/domain/text/dotted';
import { SideBySide } from '~/components/SideBySide';
import { Column } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { useDoorHours } from '../../parts/useDoorHours';
import { SeatCount } from './SeatCount';

export function WorkshopHeader({ workshop }: { workshop: Workshop }) {
  const doorHours = useDoorHours();
  return (
    <SideBySide minWidth={400} gap="xs">
      <Column>
        <Txt role="heading" aria-level={2} size="heading" weight="bold">
          {workshop.title}
        </Txt>
        <Txt size="small" colour="muted">
          {dotted(workshop.stageName, doorHours(workshop))}
        </Txt>
      </Column>
      <SeatCount workshop={workshop} />
    </SideBySide>
  );
}
