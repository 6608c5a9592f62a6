import { columnSchema, type ReportedFinding } from '@brassard/domain/imports/schemas';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { Row } from '../Stack';
import { Tag } from '../Tag';
import { Txt } from '../Txt';

interface FindingCardProps {
  finding: ReportedFinding;
  isProblem: boolean;
}

export const FindingCard = memo(function FindingCard({
  finding: { row, column, message },
  isProblem,
}: FindingCardProps) {
  const { t } = useTranslation();
  const { data: templateColumn } = columnSchema.safeParse(column);
  return (
    <Card>
      <Row wrap>
        <Tag label={t('imports.row', { row })} tone={isProblem ? 'red' : 'amber'} />
        <Txt size="small" weight="bold">
          {templateColumn ? t(`imports.fields.${templateColumn}`) : column}
        </Txt>
      </Row>
      <Txt size="small">{message}</Txt>
    </Card>
  );
});
