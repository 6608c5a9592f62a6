import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { ListGroup, ListRow } from '../ListRow';

interface FileCardProps extends PropsWithChildren {
  name: string;
  /** Unknown until the file has been read. */
  rows?: number;
  timeZone?: string;
  onPick(): unknown;
}

export function FileCard({ name, rows, timeZone, onPick, children }: FileCardProps) {
  const { t } = useTranslation();
  const facts = [
    t('imports.file.rows', { count: rows ?? 0 }),
    timeZone && t('imports.file.zone', { zone: timeZone.replaceAll('_', ' ') }),
  ];
  return (
    <ListGroup>
      <ListRow
        icon="file-delimited-outline"
        tone="navy"
        title={name}
        detail={rows === undefined ? undefined : facts.filter(Boolean).join(' · ')}
        trailing={
          <IconButton
            icon="swap-horizontal"
            colour="plum"
            label={t('imports.file.another')}
            onPress={onPick}
          />
        }
      />
      {children}
    </ListGroup>
  );
}
