import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColours } from '~/theme';
import { Column } from '../Stack';
import { Txt } from '../Txt';

/** Fills the moment between a scan and its outcome. */
export function Checking() {
  const { t } = useTranslation();
  return (
    <Column gap="lg" role="status" style={styles.frame}>
      <ActivityIndicator aria-hidden size="large" color={useColours().plum} />
      <Txt colour="muted" centred>
        {t('cme.scanner.checking')}
      </Txt>
    </Column>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 1, justifyContent: 'center' } });
