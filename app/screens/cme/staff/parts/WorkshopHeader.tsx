import type { Workshop } from '@brassard/domain/cme/staffSchemas';
import { dotted } from '@brassard/domain/text/dotted';
import { StyleSheet } from 'react-native';
import { Excerpt } from '~/components/largeText';
import { SideBySide } from '~/components/SideBySide';
import { Column } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { space } from '~/theme';
import { useDoorHours } from '../../parts/useDoorHours';
import { SeatCount } from './SeatCount';

export function WorkshopHeader({ workshop }: { workshop: Workshop }) {
  const doorHours = useDoorHours();
  return (
    <Column style={styles.header}>
      <SideBySide minWidth={400} gap="xs">
        <Column>
          <Excerpt role="heading" aria-level={2} size="heading" weight="bold" lines={2}>
            {workshop.title}
          </Excerpt>
          <Txt size="small" colour="muted">
            {dotted(workshop.stageName, doorHours(workshop))}
          </Txt>
        </Column>
        <SeatCount workshop={workshop} />
      </SideBySide>
    </Column>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: space.lg, paddingTop: space.xs } });
