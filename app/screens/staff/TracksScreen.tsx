import type { Track } from '@brassard/domain/congress/schemas';
import { TRACK_COLOURS } from '@brassard/domain/congress/trackColours';
import { sortByName } from '@brassard/domain/exhibitors/alphabet';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ColourSheet, Swatch } from '~/components/staff/ColourSheet';
import { ListScreen } from '~/components/staff/ListScreen';
import { useCongress } from '~/store/api/congress';
import { useEditTrack } from '~/store/api/staffConsole';
import { toastError } from '../errors';
import { NotImported } from './parts/NothingListed';
import { SearchedList } from './parts/SearchedList';
import { useSessionsColumn } from './parts/useSessionsColumn';

const FIELDS = [({ name }: Track) => name];

export function TracksScreen() {
  const { t } = useTranslation();
  const { tracks } = useCongress();
  const { mutateAsync: save } = useEditTrack();
  const [open, setOpen] = useState<Track>();
  const sorted = useMemo(() => sortByName(tracks), [tracks]);
  const sessions = useSessionsColumn('trackId');

  function colourOf(track: Track) {
    const colour = TRACK_COLOURS.find((one) => one === track.colour);
    return colour ? t(`staff.colours.${colour}`) : '';
  }

  return (
    <ListScreen title={t('staff.menu.tracks')}>
      <SearchedList
        items={sorted}
        searchLabel={t('common.search')}
        fields={FIELDS}
        picture={({ colour }, size) => <Swatch colour={colour} size={size} />}
        columns={[
          { heading: t('staff.fields.trackId'), share: 4, text: ({ name }) => name },
          { heading: t('staff.columns.colour'), share: 2, text: colourOf },
          sessions,
        ]}
        onOpen={setOpen}
        empty={<NotImported kind="sessions" />}
      />
      {open && (
        <ColourSheet
          title={open.name}
          chosen={open.colour}
          onChoose={(colour) => save({ id: open.id, edit: { colour } }).catch(toastError)}
          onClose={() => setOpen(undefined)}
        />
      )}
    </ListScreen>
  );
}
