import type { Directory } from '@brassard/domain/exhibitors/directory';
import { dotted } from '@brassard/domain/text/dotted';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { EmptyState } from '~/components/EmptyState';
import { Screen } from '~/components/Screen';
import { Segments } from '~/components/Segments';
import { useRowTranslator } from '~/locales/useLanguage';
import { useParams } from '~/navigation/hooks';
import { useExhibitors, useListedVisits } from '~/store/api/exhibitors';
import { Loaded } from '../Loaded';
import { DIRECTORY_SEGMENTS, type DirectorySegment } from './params';
import { ExhibitorList } from './parts/ExhibitorList';
import { SavedList } from './parts/SavedList';
import { SponsorList } from './parts/SponsorList';

function DirectorySegments({ directory }: { directory: Directory }) {
  const t = useRowTranslator();
  const navigation = useNavigation();
  const params = useParams<'Exhibitors'>();
  const listed = useListedVisits(directory);
  const select = (segment: DirectorySegment) => navigation.dispatch(CommonActions.setParams({ segment }));
  const segments = DIRECTORY_SEGMENTS.map((key) => ({
    key,
    title: dotted(
      t(`exhibitors.segments.${key}`),
      key === 'saved' && listed.length > 0 && String(listed.length),
    ),
  }));
  const pages = {
    exhibitors: <ExhibitorList key={params?.hall} directory={directory} hallId={params?.hall} />,
    sponsors: <SponsorList directory={directory} />,
    saved: <SavedList listed={listed} onBrowse={() => select('exhibitors')} />,
  };
  return (
    <Segments
      segments={segments}
      selected={DIRECTORY_SEGMENTS.find((key) => key === params?.segment) ?? 'exhibitors'}
      onSelect={select}
    >
      {(key) => pages[key]}
    </Segments>
  );
}

export function DirectoryScreen() {
  const t = useRowTranslator();
  return (
    <Screen title={t('exhibitors.title')} scroll={false}>
      <Loaded from={useExhibitors()} padded>
        {(directory) =>
          directory.all.length > 0 ? (
            <DirectorySegments directory={directory} />
          ) : (
            <EmptyState
              icon="storefront-outline"
              title={t('common.notPublished')}
              message={t('exhibitors.notPublished')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
