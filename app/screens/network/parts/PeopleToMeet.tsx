import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '~/components/Card';
import { Excerpt } from '~/components/largeText';
import { ListGroup, ListRow } from '~/components/ListRow';
import { Avatar } from '~/components/network/PersonLine';
import { SectionHeading } from '~/components/SectionHeading';
import { Column, Row } from '~/components/Stack';
import { Tag } from '~/components/Tag';
import { Txt } from '~/components/Txt';
import { useGo } from '~/navigation/hooks';
import { useMe } from '~/store/api/account';
import { useCongress } from '~/store/api/congress';
import { useMatches } from '~/store/api/network/people';
import { SideScroller } from '~/components/SideScroller';
import { space } from '~/theme';

const SHOWN = 3;

export function PeopleToMeet() {
  const { t } = useTranslation();
  const go = useGo();
  const best = useMatches().data?.slice(0, SHOWN) ?? [];
  const { tracks } = useCongress();
  const needsInterests = useMe().interests.length === 0 && tracks.length > 0;
  if (best.length === 0 && !needsInterests) return null;

  return (
    <Column gap="sm">
      <SectionHeading
        title={t('network.matches.toMeet')}
        onSeeAll={() => go('Network', { section: 'matches' })}
      />
      {needsInterests ? (
        <ListGroup>
          <ListRow
            icon="account-edit-outline"
            title={t('network.matches.incomplete')}
            onPress={() => go('EditProfile')}
          />
        </ListGroup>
      ) : (
        <SideScroller bleed>
          {best.map(({ person, score }) => (
            <Card key={person.id} onPress={() => go('Person', { id: person.id })} style={styles.card}>
              <Avatar person={person} size={48} />
              <Column style={styles.words}>
                <Excerpt size="small" weight="bold" centred lines={2}>
                  {person.name}
                </Excerpt>
                {person.profile && (
                  <Txt size="caption" colour="muted" centred>
                    {t(`common.roles.${person.profile.role}`)}
                  </Txt>
                )}
              </Column>
              <Row>
                <Tag tone="green" label={t('network.matches.score', { score })} />
              </Row>
            </Card>
          ))}
        </SideScroller>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minWidth: 132, maxWidth: 260, alignItems: 'center', padding: space.md },
  words: { flexGrow: 1, alignSelf: 'stretch' },
});
