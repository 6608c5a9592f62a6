import type { ComponentProps } from 'react';
import { ActionButton } from '~/components/form/ActionButton';
import { toastError } from '~/screens/errors';
import { useDownload } from '~/store/useDownload';

type DownloadButtonProps = Omit<ComponentProps<typeof ActionButton>, 'onPress'> & { path: string };

export function DownloadButton({ path, ...button }: DownloadButtonProps) {
  const download = useDownload();
  return (
    <ActionButton
      look="outlined"
      icon="tray-arrow-down"
      {...button}
      busy={download.isPending}
      onPress={() => download.mutate(path, { onError: toastError })}
    />
  );
}
