import type { Directory } from '@brassard/domain/exhibitors/directory';
import { MAX_DESCRIPTION_LENGTH, type Exhibitor } from '@brassard/domain/exhibitors/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Callout } from '~/components/Callout';
import { EmptyState } from '~/components/EmptyState';
import { CategoriesEntry } from '~/components/exhibitors/CategoriesEntry';
import { ActionButton } from '~/components/form/ActionButton';
import { LeaveGuard } from '~/components/form/LeaveGuard';
import { TextEntry } from '~/components/form/TextEntry';
import { Screen } from '~/components/Screen';
import { Segments } from '~/components/Segments';
import { useMe } from '~/store/api/account';
import { useExhibitors } from '~/store/api/exhibitors';
import { useMeetingsToAnswer } from '~/store/api/network/meetings';
import { space } from '~/theme';
import { Loaded } from '../Loaded';
import { BoothMeetingRequests } from '../network/parts/BoothMeetingRequests';
import { BoothPreview } from './parts/BoothPreview';
import { LogoEditor } from './parts/LogoEditor';
import { useBoothForm } from './parts/useBoothForm';

const SEGMENTS = ['edit', 'preview', 'requests'] as const;

function BoothEditor({ firm, directory }: { firm: Exhibitor; directory: Directory }) {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('edit');
  const { control, knownCategories, isDirty, isSaving, save } = useBoothForm(firm, directory, () =>
    setSegment('edit'),
  );

  const waiting = useMeetingsToAnswer().length;
  const segments = SEGMENTS.map((key) => ({
    key,
    title: t(`exhibitors.myBooth.segments.${key}`),
    count: key === 'requests' ? waiting : 0,
  }));

  const pages = {
    edit: (
      <>
        <LogoEditor firm={firm} />
        <TextEntry
          control={control}
          name="description"
          label={t('exhibitors.myBooth.description')}
          hint={t('exhibitors.myBooth.descriptionHint')}
          countUpTo={MAX_DESCRIPTION_LENGTH}
          multiline
        />
        <TextEntry
          control={control}
          name="website"
          label={t('exhibitors.myBooth.website')}
          placeholder="www.example.org"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <CategoriesEntry control={control} known={knownCategories} />
        <Callout message={t('exhibitors.myBooth.organiserSets')} />
      </>
    ),
    preview: <BoothPreview firm={firm} control={control} isUnsaved={isDirty} />,
    requests: <BoothMeetingRequests />,
  };

  return (
    <Screen
      title={t('exhibitors.myBooth.title')}
      scroll={false}
      footer={
        (isDirty || isSaving) && (
          <ActionButton label={t('exhibitors.myBooth.publish')} busy={isSaving} onPress={save} />
        )
      }
    >
      <Segments segments={segments} selected={segment} onSelect={(key) => setSegment(key)}>
        {(key) => (
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
            {pages[key]}
          </ScrollView>
        )}
      </Segments>
      <LeaveGuard control={control} />
    </Screen>
  );
}

export function MyBoothScreen() {
  const { t } = useTranslation();
  const { exhibitorId } = useMe();
  const exhibitors = useExhibitors();
  const firm = exhibitors.data?.exhibitor(exhibitorId);
  if (exhibitors.data && firm) return <BoothEditor key={firm.id} firm={firm} directory={exhibitors.data} />;
  return (
    <Screen title={t('exhibitors.myBooth.title')}>
      <Loaded from={exhibitors}>
        {() => (
          <EmptyState
            icon="storefront-outline"
            title={t('exhibitors.myBooth.notRep.title')}
            message={t('exhibitors.myBooth.notRep.message')}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.lg, padding: space.lg },
});
