import type { Exhibitor } from '@brassard/domain/exhibitors/schemas';
import { websiteSchema } from '@brassard/domain/exhibitors/websiteSchema';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { Card } from '~/components/Card';
import { withCategory, type BoothForm } from '~/components/exhibitors/CategoriesEntry';
import { FirmProfile } from '~/components/exhibitors/FirmProfile';
import { ListHeading } from '~/components/ListHeading';
import { Column } from '~/components/Stack';
import { useLogoUri } from '~/store/api/logos';
import { FirmSummary } from './FirmSummary';

interface BoothPreviewProps {
  firm: Exhibitor;
  control: Control<BoothForm>;
  isUnsaved: boolean;
}

/** The form's values, drawn by the same parts that delegates see. */
export function BoothPreview({ firm, control, isUnsaved }: BoothPreviewProps) {
  const { t } = useTranslation();
  const [description, website, categories, newCategory] = useWatch({
    control,
    name: ['description', 'website', 'categories', 'newCategory'],
  });
  const draft = {
    ...firm,
    description: description.trim(),
    website: websiteSchema.safeParse(website).data ?? '',
    categories: withCategory(categories, newCategory, []),
  };
  return (
    <>
      {isUnsaved && <Callout tone="amber" message={t('exhibitors.myBooth.unsaved')} />}
      <Column>
        <ListHeading title={t('exhibitors.myBooth.inList')} />
        <Card>
          <FirmSummary firm={draft} />
        </Card>
      </Column>
      <Column>
        <ListHeading title={t('exhibitors.myBooth.onPage')} />
        <Card>
          <FirmProfile firm={draft} logoUri={useLogoUri(firm.logoPath)} />
        </Card>
      </Column>
    </>
  );
}
