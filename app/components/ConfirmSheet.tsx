import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './form/ActionButton';
import { Sheet } from './Sheet';
import { Txt } from './Txt';

interface ConfirmSheetProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: 'red' | 'plum';
  busy?: boolean;
  onConfirm(): unknown;
  onClose(): void;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet(props: ConfirmSheetProps) {
  const {
    title,
    message,
    confirmLabel,
    cancelLabel,
    tone = 'red',
    busy,
    onConfirm,
    onClose,
    children,
  } = props;
  const { t } = useTranslation();
  const footer = (
    <>
      <ActionButton label={confirmLabel} tone={tone} busy={busy} onPress={onConfirm} />
      <ActionButton label={cancelLabel ?? t('common.cancel')} look="plain" compact onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Txt colour="muted">{message}</Txt>
      {children}
    </Sheet>
  );
}
