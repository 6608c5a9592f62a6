import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { Viewfinder } from '~/components/cme/Viewfinder';
import { ActionButton } from '~/components/form/ActionButton';
import type { Camera } from './useCamera';

interface ScanOrTypeProps extends PropsWithChildren {
  camera: Camera;
  subject: 'door' | 'badge';
  isTyping: boolean;
  onTyping(isTyping: boolean): void;
  onRead(text: string): void;
}

/** The camera, or else its children: the entry for typing, which is always on offer. */
export function ScanOrType({ camera, subject, isTyping, onTyping, onRead, children }: ScanOrTypeProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { QrCamera, trouble } = camera;

  function scanInstead() {
    onTyping(false);
    if (trouble) void camera.ask();
  }

  if (isTyping || trouble) {
    return (
      <>
        {children}
        {trouble && <Callout icon="camera-off-outline" message={t(`cme.scanner.${trouble}`)} />}
        <ActionButton
          label={t(trouble === 'blocked' ? 'cme.scanner.openSettings' : 'cme.scanner.useCamera')}
          icon="camera-outline"
          look="plain"
          onPress={scanInstead}
        />
      </>
    );
  }
  return (
    <>
      <Viewfinder hint={t(`cme.scanner.${subject}.hint`)}>
        {QrCamera && isFocused && <QrCamera onRead={onRead} onFailure={camera.fail} />}
      </Viewfinder>
      <ActionButton
        label={t(`cme.scanner.${subject}.type`)}
        icon="keyboard-outline"
        look="outlined"
        onPress={() => onTyping(true)}
      />
    </>
  );
}
