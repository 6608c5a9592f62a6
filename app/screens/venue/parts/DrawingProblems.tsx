import type { VenueDraft } from '@brassard/domain/venue/schemas';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { Card } from '~/components/Card';
import { Row } from '~/components/Stack';
import { Tag } from '~/components/Tag';
import { Txt } from '~/components/Txt';

export function DrawingProblems({ problems }: Pick<VenueDraft, 'problems'>) {
  const { t } = useTranslation();
  return (
    <>
      <Callout
        tone="red"
        title={t('venue.problems.title', { count: problems.length })}
        message={t('venue.problems.message')}
      />
      {problems.map(({ file, message }) => (
        <Card key={`${file} ${message}`}>
          <Row>
            <Tag label={file} tone="red" />
          </Row>
          <Txt size="small">{message}</Txt>
        </Card>
      ))}
    </>
  );
}
