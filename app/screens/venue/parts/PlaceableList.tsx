import { dotted } from '@brassard/domain/text/dotted';
import type { PlaceLinks } from '@brassard/domain/venue/links';
import { placeOf, type Placeable } from '@brassard/domain/venue/unlinked';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '~/components/EmptyState';
import { IconTile } from '~/components/IconTile';
import { levelName, placeName } from '~/components/map/placeNames';
import { Row } from '~/components/Stack';
import { Tag, type TagProps } from '~/components/Tag';
import { SearchedList } from '~/screens/staff/parts/SearchedList';
import { useCongress } from '~/store/api/congress';
import { space } from '~/theme';

const ICONS = { hall: 'door-open', stage: 'presentation', booth: 'storefront-outline' } as const;
const FIELDS: ((item: Placeable) => string)[] = [({ name }) => name, ({ firms }) => firms.join(', ')];

interface PlaceableListProps {
  placeables: Placeable[];
  links: PlaceLinks;
  onChoose(item: Placeable): void;
}

export function PlaceableList({ placeables, links, onChoose }: PlaceableListProps) {
  const { t } = useTranslation();
  const congress = useCongress();
  const isLinked = (item: Placeable) => placeOf(links, item) !== null;
  const isComplete = placeables.length > 0 && placeables.every(isLinked);

  function whatIs({ kind, hallId, firms }: Placeable): string {
    const tenants = firms.length > 1 ? t('map.firms', { count: firms.length }) : firms[0];
    return dotted(t(`venue.links.kinds.${kind}`), congress.hall(hallId)?.name, tenants);
  }

  function tagOf(item: Placeable): TagProps {
    const place = placeOf(links, item);
    return place
      ? { tone: 'green', icon: 'map-marker', label: dotted(placeName(t, place), levelName(t, place.level)) }
      : { tone: 'amber', icon: 'link-variant-off', label: t('map.notOnPlan') };
  }

  const filters = [
    { value: 'unlinked', label: t('venue.links.unlinked'), keeps: (item: Placeable) => !isLinked(item) },
    { value: 'linked', label: t('venue.links.linked'), keeps: isLinked },
  ];

  return (
    <>
      {isComplete && (
        <Row style={styles.verdict}>
          <Tag tone="green" icon="check" label={t('venue.links.allPlaced')} />
        </Row>
      )}
      <SearchedList
        items={placeables}
        searchLabel={t('venue.links.search')}
        fields={FIELDS}
        filters={isComplete ? undefined : filters}
        firstFilter="unlinked"
        columns={[
          { heading: t('venue.links.name'), share: 2.5, text: ({ name }) => name },
          { heading: t('map.details'), share: 3.5, text: whatIs },
        ]}
        picture={({ kind }, size) => <IconTile icon={ICONS[kind]} size={size} />}
        tags={(item) => [tagOf(item)]}
        onOpen={onChoose}
        empty={
          <EmptyState
            icon="floor-plan"
            title={t('venue.links.nothing')}
            message={t('venue.links.nothingHint')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ verdict: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
