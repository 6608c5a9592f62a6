import { createSearch } from '@brassard/domain/search/createSearch';
import { dotted } from '@brassard/domain/text/dotted';
import type { PlaceLinks } from '@brassard/domain/venue/links';
import { placeOf, type Placeable } from '@brassard/domain/venue/unlinked';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '~/components/Chip';
import { EmptyState } from '~/components/EmptyState';
import { SearchBox } from '~/components/form/SearchBox';
import { IconTile } from '~/components/IconTile';
import { levelName, placeName } from '~/components/map/placeNames';
import { Column, Row } from '~/components/Stack';
import { ConsoleRow } from '~/components/staff/ConsoleRow';
import { useSearch } from '~/hooks/useSearch';
import { useCongress } from '~/store/api/congress';
import { space } from '~/theme';

const ICONS = { hall: 'door-open', stage: 'presentation', booth: 'storefront-outline' } as const;
const LISTS = ['unlinked', 'linked'] as const;

interface PlaceableListProps {
  placeables: Placeable[];
  links: PlaceLinks;
  onChoose(item: Placeable): void;
}

export function PlaceableList({ placeables, links, onChoose }: PlaceableListProps) {
  const { t } = useTranslation();
  const congress = useCongress();
  const [shown, setShown] = useState<(typeof LISTS)[number]>('unlinked');
  const [query, setQuery] = useState('');
  const lists = useMemo(
    () => ({
      unlinked: placeables.filter((item) => !placeOf(links, item)),
      linked: placeables.filter((item) => placeOf(links, item)),
    }),
    [placeables, links],
  );
  const items = lists[shown];
  const search = useMemo(
    () => createSearch(items, [({ name }) => name, ({ firms }) => firms.join(', ')]),
    [items],
  );
  const { results } = useSearch(search, query);

  function row(item: Placeable) {
    const { kind, name, hallId, firms } = item;
    const place = placeOf(links, item);
    const tenants = firms.length > 1 ? t('map.firms', { count: firms.length }) : firms[0];
    const label = place && dotted(placeName(t, place), levelName(t, place.level));
    return (
      <View style={styles.row}>
        <ConsoleRow
          leading={<IconTile icon={ICONS[kind]} tone={place ? 'plum' : 'amber'} />}
          title={name}
          facts={[dotted(t(`venue.links.kinds.${kind}`), congress.hall(hallId)?.name, tenants)]}
          tags={[label !== null && { label, icon: 'map-marker', tone: 'green' }]}
          onPress={() => onChoose(item)}
        />
      </View>
    );
  }

  function empty() {
    if (items.length > 0) return <EmptyState icon="magnify" title={t('common.noOptions')} />;
    if (shown === 'linked') return <EmptyState icon="link-variant-off" title={t('venue.links.nonePlaced')} />;
    return (
      <EmptyState
        icon="check"
        tone="green"
        title={t('venue.links.allPlaced')}
        message={t('venue.links.allPlacedHint')}
      />
    );
  }

  if (placeables.length === 0) {
    return (
      <EmptyState icon="floor-plan" title={t('venue.links.nothing')} message={t('venue.links.nothingHint')} />
    );
  }
  return (
    <>
      <Column gap="xs" style={styles.padded}>
        <SearchBox label={t('venue.links.search')} value={query} onChange={setQuery} />
        <Row wrap role="radiogroup" aria-label={t('venue.links.title')}>
          {LISTS.map((list) => (
            <Chip
              key={list}
              kind="radio"
              label={t(`venue.links.${list}`, { total: lists[list].length })}
              selected={list === shown}
              onPress={() => setShown(list)}
            />
          ))}
        </Row>
      </Column>
      <FlashList
        key={`${shown} ${query}`}
        data={query.trim() ? results : items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => row(item)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.padded}
        ListEmptyComponent={empty()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: space.lg },
  row: { paddingVertical: space.xs },
});
