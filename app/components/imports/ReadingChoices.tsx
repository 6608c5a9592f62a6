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
export function ReadingChoices({
  layout: { sheet, sheets },
  dateOrder,
  onSheet,
  onDateOrder,
}: ReadingChoicesProps) {
  const { t } = useTranslation();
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
