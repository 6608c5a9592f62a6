import type { Track } from '@brassard/domain/congress/schemas';
import { TRACK_COLOURS } from '@brassard/domain/congress/trackColours';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '~/components/Screen';
import { ColourSheet, Swatch } from '~/components/staff/ColourSheet';
import { ConsoleList } from '~/components/staff/ConsoleList';
import { ConsoleRow } from '~/components/staff/ConsoleRow';
import { useCongress } from '~/store/api/congress';
import { useEditTrack } from '~/store/api/staffConsole';
import { toastError } from '../errors';
import { NotImported } from './parts/NothingListed';

export function TracksScreen() {
  const { t } = useTranslation();
  const { tracks } = useCongress();
  const { mutateAsync: save } = useEditTrack();
  const [open, setOpen] = useState<Track>();

  return (
    <Screen title={t('staff.menu.tracks')} scroll={false}>
      <ConsoleList
        items={tracks}
        empty={<NotImported kind="sessions" />}
        row={(track) => (
          <ConsoleRow
            leading={<Swatch colour={track.colour} />}
            title={track.name}
            facts={TRACK_COLOURS.filter((colour) => colour === track.colour).map((colour) =>
              t(`staff.colours.${colour}`),
            )}
            onPress={() => setOpen(track)}
          />
        )}
      />
      {open && (
        <ColourSheet
          title={open.name}
          chosen={open.colour}
          onChoose={(colour) => save({ id: open.id, edit: { colour } }).catch(toastError)}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Screen>
  );
}
