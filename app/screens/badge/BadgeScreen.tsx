import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BadgeCard } from '~/components/badge/BadgeCard';
import { ActionButton } from '~/components/form/ActionButton';
import { Icon } from '~/components/Icon';
import { Screen } from '~/components/Screen';
import { Column, Row } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { useGo } from '~/navigation/hooks';
import { holdScreenReadable } from '~/services/readableScreen';
import { useMe } from '~/store/api/account';
import { useCongress } from '~/store/api/congress';
import { WalletButton } from './parts/WalletButton';

export function BadgeScreen() {
  const { t } = useTranslation();
  const go = useGo();
  useFocusEffect(holdScreenReadable);
  const checkIn = (
    <ActionButton
      label={t('cme.checkIn')}
      icon="qrcode-scan"
      look="plain"
      compact
      onPress={() => go('CheckIn')}
    />
  );

  return (
    <Screen title={t('common.tabs.Badge')} root actions={checkIn}>
      <Column gap="lg" style={styles.column}>
        <BadgeCard holder={useMe()} congress={useCongress()} />
        <WalletButton />
        <Row style={styles.note}>
          <Icon name="check-circle-outline" size={18} colour="muted" />
          <Txt size="small" colour="muted" style={styles.words}>
            {t('badge.worksOffline')}
          </Txt>
        </Row>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  note: { justifyContent: 'center' },
  words: { flexShrink: 1 },
});
