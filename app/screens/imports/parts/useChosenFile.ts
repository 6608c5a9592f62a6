import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES } from '@brassard/domain/imports/schemas';
import { useFocusEffect } from '@react-navigation/native';
import memoizeOne from 'memoize-one';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '~/components/toast';
import { toastError } from '~/screens/errors';
import { watchFileDrops } from '~/services/fileDrop';
import type { PickedFile } from '~/services/files';
import { pickFiles } from '~/services/pickFiles';

/** The file that was last picked, or dropped on the window. `turn` tells two choices of one file apart. */
export function useChosenFile() {
  const { t } = useTranslation();
  const [file, setFile] = useState<PickedFile & { turn: number }>();
  const [isDragging, setDragging] = useState(false);

  const choose = useCallback(
    (picked: PickedFile) => {
      if (picked.size > MAX_IMPORT_BYTES) {
        return showToast({
          tone: 'red',
          title: t('imports.choose.tooLarge', { megabytes: MAX_IMPORT_MEGABYTES }),
        });
      }
      // Read once, so that what is imported is what was previewed, even if the file is saved again meanwhile.
      setFile((last) => ({ ...picked, read: memoizeOne(() => picked.read()), turn: (last?.turn ?? 0) + 1 }));
    },
    [t],
  );
  useFocusEffect(useCallback(() => watchFileDrops?.({ onHover: setDragging, onDrop: choose }), [choose]));

  // Systems disagree on a CSV file's type, so a filter would hide good files.
  const pick = () => pickFiles().then(([picked]) => picked && choose(picked), toastError);
  return { file, isDragging, pick };
}
