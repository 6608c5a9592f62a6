import {
  columnsOf,
  type Column as ImportColumn,
  type ImportKind,
  type Layout,
  type Mapping,
} from '@brassard/domain/imports/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { size, space, themedStyles } from '~/theme';
import { Icon } from '../Icon';
import { Excerpt } from '../largeText';
import { ListRow } from '../ListRow';
import { OptionSheet } from '../OptionSheet';
import { Column, Row } from '../Stack';
import { Tag } from '../Tag';
import { Tappable } from '../Tappable';
import { Txt } from '../Txt';

function ColumnRow({ header, sample, column, onPress }: Layout['columns'][number] & { onPress(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <Column grow>
        <Txt size="small" weight="semibold">
          {header}
        </Txt>
        <Excerpt size="caption" colour="muted" lines={1}>
          {sample || t('imports.empty')}
        </Excerpt>
      </Column>
      <Row gap="xs" style={styles.meaning}>
        <Tag
          label={t(column ? `imports.fields.${column}` : 'imports.columns.skipped')}
          tone={column ? 'green' : 'muted'}
        />
      </Row>
      <Icon name="menu-down" size={20} colour="muted" />
    </Tappable>
  );
}

interface ColumnListProps {
  kind: ImportKind;
  layout: Layout;
  /** Staff's corrections, which show before the server has answered them. */
  chosen?: Mapping;
  startsOpen: boolean;
  onChange(mapping: Mapping): void;
}

/** How each column was understood, with the way to correct it. */
export function ColumnList({ kind, layout, chosen, startsOpen, onChange }: ColumnListProps) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(startsOpen);
  const [editing, setEditing] = useState<number>();
  const mapping = chosen ?? layout.columns.map(({ column }) => column);
  const skipped = layout.columns
    .filter(({ sample }, index) => sample && !mapping[index])
    .map(({ header }) => header);

  function assign(column: ImportColumn | null) {
    onChange(mapping.map((other, index) => (index === editing ? column : other === column ? null : other)));
  }

  return (
    <>
      <ListRow
        icon="table-column"
        tone={layout.missingColumns.length + skipped.length > 0 ? 'amber' : 'green'}
        title={t('imports.columns.understood', { count: mapping.filter(Boolean).length })}
        detail={
          skipped.length > 0 && !isOpen
            ? t('imports.columns.notRead', {
                columns: skipped.slice(0, 5).join(', ') + (skipped.length > 5 ? '…' : ''),
              })
            : t('imports.columns.headerRow', { row: layout.headerRow })
        }
        aria-expanded={isOpen}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} colour="muted" />}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen &&
        layout.columns.map((column, index) => (
          <ColumnRow
            key={index}
            {...column}
            column={mapping[index] ?? null}
            onPress={() => setEditing(index)}
          />
        ))}
      {editing !== undefined && (
        <OptionSheet<ImportColumn | ''>
          title={t('imports.columns.question', { header: layout.columns[editing]?.header })}
          options={[
            { value: '', label: t('imports.columns.skip') },
            ...columnsOf(kind).map((column) => ({
              value: column,
              label: t(`imports.fields.${column}`),
              detail: layout.missingColumns.includes(column) ? t('imports.columns.stillNeeded') : undefined,
            })),
          ]}
          selected={[mapping[editing] ?? '']}
          onChange={([column]) => assign(column || null)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.target,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colours.line,
  },
  meaning: { maxWidth: '50%' },
}));
