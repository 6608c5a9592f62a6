import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Ornament } from '~/components/largeText';
import { ListRow } from '~/components/ListRow';
import { lookOf, PLACE_LOOKS } from '~/components/map/placeNames';
import { FirmLogo } from '~/screens/exhibitors/parts/FirmLogo';
import { whereIs, type Entry } from './entries';

interface EntryRowProps {
  entry: Entry;
  onPick(entry: Entry): void;
  /** In place of where it is. */
  detail?: string;
  trailing?: ReactNode;
}

export const EntryRow = memo(({ entry, onPick, detail, trailing }: EntryRowProps) => {
  const { t } = useTranslation();
  const { name, firm, place } = entry;
  const picture = firm
    ? {
        leading: (
          <Ornament>
            <FirmLogo firm={firm} size={40} />
          </Ornament>
        ),
      }
    : place
      ? lookOf(place)
      : PLACE_LOOKS.hall;
  return (
    <ListRow
      {...picture}
      title={name}
      detail={detail ?? whereIs(t, entry)}
      trailing={trailing}
      onPress={() => onPick(entry)}
    />
  );
});
