import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '~/components/Card';
import { TierTag } from '~/components/exhibitors/TierTag';
import { IconTile } from '~/components/IconTile';
import { Excerpt } from '~/components/largeText';
import { ListGroup, ListRow } from '~/components/ListRow';
import { SectionHeading } from '~/components/SectionHeading';
import { SideScroller } from '~/components/SideScroller';
import { Column } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { useGo } from '~/navigation/hooks';
import { useExhibitors } from '~/store/api/exhibitors';
import { space, useTextScale } from '~/theme';
import { FirmLogo } from './FirmLogo';

const SPONSORS_IN_THE_ROW = 8;
const TILE_WIDTH = 148;

/** Home's way into the directory, with the highest sponsors. */
export function SponsorRow() {
  const { t } = useTranslation();
  const go = useGo();
  const { all = [], sponsors = [] } = useExhibitors().data ?? {};
  const tile = [styles.tile, { width: TILE_WIDTH * useTextScale() }];
  if (all.length === 0) return null;

  return (
    <Column gap="md">
      <SectionHeading title={t('exhibitors.home.title')} onSeeAll={() => go('Exhibitors')} />
      {sponsors.length === 0 ? (
        <ListGroup>
          <ListRow
            icon="storefront-outline"
            title={t('exhibitors.browse')}
            detail={t('exhibitors.count', { count: all.length })}
            onPress={() => go('Exhibitors')}
          />
        </ListGroup>
      ) : (
        <SideScroller bleed>
          {sponsors.slice(0, SPONSORS_IN_THE_ROW).map((firm) => (
            <Card key={firm.id} onPress={() => go('Exhibitor', { id: firm.id })} style={tile}>
              <FirmLogo firm={firm} size={64} />
              <Excerpt size="small" weight="bold" centred lines={2} style={styles.name}>
                {firm.name}
              </Excerpt>
              <TierTag tier={firm.sponsorTier} />
            </Card>
          ))}
          {sponsors.length > SPONSORS_IN_THE_ROW && (
            <Card onPress={() => go('Exhibitors', { segment: 'sponsors' })} style={tile}>
              <IconTile icon="arrow-right" size={48} round />
              <Txt size="small" weight="bold" colour="plum" centred>
                {t('exhibitors.home.allSponsors', { total: sponsors.length })}
              </Txt>
            </Card>
          )}
        </SideScroller>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.sm },
  name: { flexGrow: 1, maxWidth: '100%' },
});
