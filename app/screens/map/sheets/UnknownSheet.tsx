import { useTranslation } from 'react-i18next';
import { ActionButton } from '~/components/form/ActionButton';
import { IconTile } from '~/components/IconTile';
import { MapSheet } from '~/components/map/MapSheet';
import { SheetHeader } from '~/components/map/SheetHeader';
import { Txt } from '~/components/Txt';
import { Loaded } from '~/screens/Loaded';
import { useProgramme } from '~/store/api/agenda';
import { useCongressDocument } from '~/store/api/congress';
import { useExhibitors } from '~/store/api/exhibitors';
import type { LinkTarget } from '../state/destination';

/** A link that names nothing. That is said only once the list that it would be in has loaded. */
export function UnknownSheet({ target, onDismiss }: { target: LinkTarget; onDismiss(): void }) {
  const { t } = useTranslation();
  const congress = useCongressDocument();
  const source = { session: useProgramme(), exhibitor: useExhibitors(), hall: congress, place: congress }[
    target
  ];
  const header = source.data && (
    <SheetHeader
      title={t(`map.unknown.${target}`)}
      leading={<IconTile icon="map-marker-question-outline" tone="amber" />}
    />
  );
  return (
    <MapSheet header={header} onDismiss={onDismiss}>
      <Loaded<unknown> from={source}>
        {() => (
          <>
            <Txt size="small" colour="muted">
              {t('map.unknown.message')}
            </Txt>
            <ActionButton
              look="outlined"
              icon="magnify"
              label={t('map.unknown.search')}
              onPress={onDismiss}
            />
          </>
        )}
      </Loaded>
    </MapSheet>
  );
}
