import { REQUIRED_COLUMNS, STANDARD_COLUMNS, type ImportKind } from '@brassard/domain/imports/schemas';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { Row } from '../Stack';
import { Tag } from '../Tag';
import { Txt } from '../Txt';

export function ExpectedColumns({ kind }: { kind: ImportKind }) {
  const { t } = useTranslation();
  const required = REQUIRED_COLUMNS[kind].map(([column]) => column);
  const optional = STANDARD_COLUMNS[kind].filter((column) => !required.includes(column));
  return (
    <Card>
      <Row wrap>
        <Txt weight="semibold">{t('imports.choose.needed')}</Txt>
        {required.map((column) => (
          <Tag key={column} label={t(`imports.fields.${column}`)} />
        ))}
      </Row>
      <Txt size="small" colour="muted">
        {t('imports.choose.optional', {
          columns: optional.map((column) => t(`imports.fields.${column}`)).join(', '),
        })}
      </Txt>
      <Txt size="small" colour="muted">
        {t(`imports.choose.hints.${kind}`)}
      </Txt>
    </Card>
  );
}
