import { congressPhase } from '@brassard/domain/congress/phase';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Ornament } from '~/components/largeText';
import { Monogram } from '~/components/Monogram';
import { Column, Row } from '~/components/Stack';
import { Tappable } from '~/components/Tappable';
import { Txt } from '~/components/Txt';
import { useFormat } from '~/locales/useFormat';
import { useGo } from '~/navigation/hooks';
import { InboxButton } from '~/screens/agenda/parts/InboxButton';
import { ChatsButton } from '~/screens/network/parts/ChatsButton';
import { useMe } from '~/store/api/account';
import { useCongress } from '~/store/api/congress';
import { useNow } from '~/store/useNow';
import { space } from '~/theme';

function useDayLine(): string {
  const { t } = useTranslation();
  const format = useFormat();
  const { time, days } = useCongress();
  const today = time.programmeDay(useNow());
  const phase = congressPhase(days, today);
  if (phase.name === 'during')
    return t('home.during', { number: phase.dayNumber, total: days.length, day: format.day(today, 'short') });
  if (phase.name === 'before') return t('home.before', { count: phase.daysToGo });
  return phase.name === 'after' ? t('home.after') : format.day(today, 'long');
}

export function HomeHeader() {
  const { t } = useTranslation();
  const { name } = useMe();
  const go = useGo();
  return (
    <Row gap="xs" style={styles.header}>
      <Column grow role="heading">
        <Tappable
          accessibilityHint={t('account.profile.mine')}
          onPress={() => go('MyProfile')}
          style={styles.person}
        >
          <Ornament>
            <Monogram name={name} />
          </Ornament>
          <Column grow>
            <Txt weight="semibold" numberOfLines={1}>
              {name}
            </Txt>
            <Txt size="small" colour="muted">
              {useDayLine()}
            </Txt>
          </Column>
        </Tappable>
      </Column>
      <ChatsButton />
      <InboxButton />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { padding: space.sm, paddingLeft: space.lg },
  person: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
