import { sortByName } from '@brassard/domain/exhibitors/alphabet';
import type { Exhibitor } from '@brassard/domain/exhibitors/schemas';
import { dotted } from '@brassard/domain/text/dotted';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '~/components/form/ActionButton';
import { Excerpt } from '~/components/largeText';
import { ListRow } from '~/components/ListRow';
import { MapSheet, SheetRoom } from '~/components/map/MapSheet';
import { levelName } from '~/components/map/placeNames';
import { SheetHeader } from '~/components/map/SheetHeader';
import { Column, Row } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { useGo } from '~/navigation/hooks';
import { FirmLogo } from '~/screens/exhibitors/parts/FirmLogo';
import { SaveButton } from '~/screens/exhibitors/parts/SaveButton';
import { RequestMeetingButton } from '~/screens/network/parts/RequestMeetingButton';
import { DirectionsButton, WayThere } from '../parts/WayThere';
import type { Destination } from '../state/destination';
import type { SheetProps } from './sheetProps';

/** Every firm on a booth, led by the one that was asked for. */
export function BoothSheet({ destination, ...sheet }: SheetProps & { destination: Destination }) {
  const { t } = useTranslation();
  const go = useGo();
  const hasColumn = use(SheetRoom) === null;
  const { firm, place, name, hallName } = destination;
  const others = sortByName((place && sheet.guide.firmsOn.get(place)) ?? []).filter(
    (other) => other !== firm,
  );
  const where = dotted(hallName, place && levelName(t, place.level));

  const header = firm ? (
    <SheetHeader
      title={firm.name}
      detail={dotted(name !== firm.name && name, where)}
      leading={<FirmLogo firm={firm} size={48} />}
      trailing={<SaveButton firm={firm} />}
    />
  ) : (
    <SheetHeader title={name} detail={where} trailing={<DirectionsButton {...sheet} />} />
  );

  const row = (other: Exhibitor) => (
    <Row gap="xs">
      <Column grow>
        <ListRow
          title={other.name}
          detail={other.categories[0]}
          leading={<FirmLogo firm={other} size={40} />}
          trailing={false}
          onPress={() => go('Exhibitor', { id: other.id })}
        />
      </Column>
      <SaveButton firm={other} />
    </Row>
  );

  const note =
    others.length > 0
      ? t(firm ? 'map.alsoHere' : 'map.firms', { count: others.length })
      : !firm && t('map.vacant');
  return (
    <MapSheet
      header={header}
      rows={others}
      renderRow={row}
      peek={firm ? 1 : 3}
      onDismiss={sheet.steering.close}
    >
      <WayThere {...sheet} />
      {firm && (
        <Row wrap>
          <ActionButton
            look="outlined"
            grow
            label={t('map.details')}
            onPress={() => go('Exhibitor', { id: firm.id })}
          />
          {firm.reps.length > 0 ? (
            <RequestMeetingButton exhibitor={firm} />
          ) : (
            <DirectionsButton {...sheet} large />
          )}
        </Row>
      )}
      {hasColumn && firm?.description ? (
        <Excerpt size="small" lines={10}>
          {firm.description}
        </Excerpt>
      ) : null}
      {note && (
        <Txt size="small" colour="muted">
          {note}
        </Txt>
      )}
    </MapSheet>
  );
}
