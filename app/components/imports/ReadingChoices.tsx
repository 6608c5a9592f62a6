import {
  DATE_ORDERS,
  type DateOrder,
  type ImportReport,
  type Layout,
} from '@brassard/domain/imports/schemas';
import { useTranslation } from 'react-i18next';
import { Callout } from '../Callout';
import { Chip } from '../Chip';
import { Row } from '../Stack';

interface ReadingChoicesProps {
  layout: Layout;
  dateOrder?: ImportReport['dateOrder'];
  onSheet(sheet: string): void;
  onDateOrder(order: DateOrder): void;
}

/** What a file leaves open. Most files leave nothing. */
export function ReadingChoices({ layout, dateOrder, onSheet, onDateOrder }: ReadingChoicesProps) {
  const { t } = useTranslation();
  const { sheet, sheets } = layout;
  const missing = layout.missingColumns.map((column) => t(`imports.fields.${column}`));
  const aboutSheets = t('imports.reading.sheets', { sheets: sheets.length });
  const aboutDates = t(dateOrder === 'ambiguous' ? 'imports.reading.ambiguous' : 'imports.reading.dates');
  return (
    <>
      {sheets.length > 1 && (
        <Callout icon="table-multiple" message={aboutSheets}>
          <Row wrap role="radiogroup" aria-label={aboutSheets}>
            {sheets.map((name) => (
              <Chip
                key={name}
                kind="radio"
                label={name}
                selected={name === sheet}
                onPress={() => onSheet(name)}
              />
            ))}
          </Row>
        </Callout>
      )}
      {missing.length > 0 && (
        <Callout
          tone="amber"
          title={t('imports.columns.missing', { count: missing.length, columns: missing.join(', ') })}
          message={t('imports.columns.howToAssign')}
        />
      )}
      {dateOrder && (
        <Callout
          tone={dateOrder === 'ambiguous' ? 'amber' : 'navy'}
          icon="calendar-question"
          message={aboutDates}
        >
          <Row wrap role="radiogroup" aria-label={aboutDates}>
            {DATE_ORDERS.map((order) => (
              <Chip
                key={order}
                kind="radio"
                label={t(`imports.reading.${order}`)}
                selected={order === dateOrder}
                onPress={() => onDateOrder(order)}
              />
            ))}
          </Row>
        </Callout>
      )}
    </>
  );
}
