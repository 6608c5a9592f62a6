import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '~/theme';
import { Icon, type IconName } from '../Icon';
import { Excerpt } from '../largeText';
import { Tappable } from '../Tappable';
import { EntryFrame, useEntryStyles } from './entry';

interface SheetEntryProps {
  label: string;
  hint?: string;
  error?: string;
  /** The value in words, or empty while there is none. */
  chosen: string;
  icon: IconName;
  /** Draws the sheet, while it is open. */
  children(close: () => void): ReactNode;
}

/** An entry whose value is chosen in a sheet. */
export function SheetEntry({ label, hint, error, chosen, icon, children }: SheetEntryProps) {
  const { t } = useTranslation();
  const styles = useEntryStyles();
  const [isOpen, setOpen] = useState(false);
  const shown = chosen || t('common.choose');
  return (
    <EntryFrame label={label} hint={hint} error={error}>
      <Tappable
        aria-label={`${label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={[styles.box, styles.row, error !== undefined && styles.wrong]}
      >
        <Excerpt
          colour={chosen ? 'ink' : 'muted'}
          lines={3}
          style={[styles.fill, { marginVertical: space.xs }]}
        >
          {shown}
        </Excerpt>
        <Icon name={icon} colour="muted" />
      </Tappable>
      {isOpen && children(() => setOpen(false))}
    </EntryFrame>
  );
}
