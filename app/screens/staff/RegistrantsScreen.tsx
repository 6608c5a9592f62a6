import { REGISTRANT_GROUPS, type Registrant } from '@brassard/domain/staff/registrants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListScreen } from '~/components/staff/ListScreen';
import { ListTools } from '~/components/staff/ListTools';
import { personListing } from '~/components/staff/personListing';
import { RecordList } from '~/components/staff/RecordList';
import { registrantTags } from '~/components/staff/registrantTags';
import { Txt } from '~/components/Txt';
import { useGo, useParams } from '~/navigation/hooks';
import { useRegistrants } from '~/store/api/staffConsole';
import { space } from '~/theme';
import { Loaded } from '../Loaded';
import { NoMatch } from './parts/NothingListed';

export function RegistrantsScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const show = useParams<'StaffRegistrants'>()?.show;
  const [q, setQuery] = useState('');
  const [group, setGroup] = useState(REGISTRANT_GROUPS.find((name) => name === show) ?? 'everyone');
  const registrants = useRegistrants({ q, group });
  const options = REGISTRANT_GROUPS.map((value) => ({
    value,
    label: t(`staff.registrants.groups.${value}`),
  }));
  const add = {
    icon: 'account-plus-outline',
    label: t('staff.walkIn.title'),
    onPress: () => go('StaffWalkIn'),
  } as const;

  function searchEveryone(text: string) {
    if (!q) setGroup('everyone');
    setQuery(text);
  }

  return (
    <ListScreen title={t('staff.menu.registrants')} add={add}>
      <ListTools
        search={{ label: t('staff.registrants.search'), value: q, onChange: searchEveryone }}
        filter={{ options, value: group, onChange: setGroup }}
      />
      {group === 'console' && (
        <Txt size="small" colour="muted" style={styles.hint}>
          {t('staff.registrants.rightsHint')}
        </Txt>
      )}
      <Loaded from={registrants} padded>
        {(people) => (
          <RecordList
            {...personListing<Registrant>(t, {
              heading: t('staff.fields.email'),
              share: 4.5,
              text: ({ email }) => email,
            })}
            data={people}
            subject={group + q}
            tags={(person) => registrantTags(person, t)}
            onOpen={({ id }) => go('StaffRegistrant', { id })}
            onEndReached={registrants.loadMore}
            ListEmptyComponent={<NoMatch action={group === 'everyone' ? add : undefined} />}
          />
        )}
      </Loaded>
    </ListScreen>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: space.lg, paddingTop: space.xs } });
