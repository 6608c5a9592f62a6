import type { Workshop } from '@brassard/domain/cme/staffSchemas';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '~/components/Card';
import { QrCode } from '~/components/QrCode';
import { Screen } from '~/components/Screen';
import { Column, Row } from '~/components/Stack';
import { useIsWide } from '~/components/staff/useIsWide';
import { Txt } from '~/components/Txt';
import { useParams } from '~/navigation/hooks';
import { Loaded } from '~/screens/Loaded';
import { holdScreenReadable } from '~/services/readableScreen';
import { useWorkshop } from '~/store/api/cmeStaff';
import { radius, SchemeContext, space } from '~/theme';
import { DownloadButton } from '../parts/DownloadButton';
import { useDoorHours } from '../parts/useDoorHours';
import { ReplaceCodeButton } from './parts/ReplaceCodeButton';
import { SeatCount } from './parts/SeatCount';

/** For a tablet or a laptop that stands at the workshop's door. */
export function DoorScreen() {
  const { t } = useTranslation();
  const workshop = useWorkshop(useParams<'StaffDoor'>().id, useIsFocused());
  useFocusEffect(holdScreenReadable);
  return (
    <Screen title={t('cme.staff.scanToCheckIn')} width="full">
      <Loaded from={workshop}>{(loaded) => <Door workshop={loaded} />}</Loaded>
    </Screen>
  );
}

function Door({ workshop }: { workshop: Workshop }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const doorHours = useDoorHours();
  const isWide = useIsWide();
  const side = Math.floor(
    isWide ? Math.min(width * 0.48, height * 0.68) : Math.min(width - 2 * space.lg - 2, height * 0.5),
  );
  const lettering = {
    fontSize: side / 9,
    lineHeight: side / 7,
    letterSpacing: side / 45,
    marginTop: -side / 14,
    // It lies on the QR code's white margin.
    zIndex: 1,
  };

  return (
    <Column style={[styles.door, isWide && styles.sideBySide]}>
      <SchemeContext value="light">
        <Card style={styles.sign}>
          <QrCode
            value={workshop.doorLink}
            label={t('cme.staff.doorQr', { title: workshop.title })}
            size={side}
          />
          <Txt weight="bold" centred selectable allowFontScaling={false} style={lettering}>
            {workshop.checkInCode}
          </Txt>
        </Card>
      </SchemeContext>
      <Column gap="lg" style={[styles.facts, isWide && styles.factsBeside]}>
        <Column gap="xs">
          <Txt role="heading" aria-level={2} size={isWide ? 'hero' : 'title'} weight="bold">
            {workshop.title}
          </Txt>
          <Txt size={isWide ? 'heading' : 'small'} colour="muted">
            {workshop.stageName ? `${workshop.stageName} · ` : ''}
            {doorHours(workshop)}
          </Txt>
        </Column>
        <SeatCount workshop={workshop} />
        {!workshop.cancelled && (
          <Row wrap>
            <DownloadButton
              label={t('cme.staff.poster')}
              icon="printer-outline"
              compact
              grow
              path={`/staff/door-posters.pdf?sessionId=${workshop.id}`}
            />
            <ReplaceCodeButton workshop={workshop} />
          </Row>
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  door: { flexGrow: 1, alignItems: 'center', gap: space.lg },
  sideBySide: { flexDirection: 'row', justifyContent: 'center', gap: 2 * space.xl },
  sign: { gap: 0, padding: 0, paddingBottom: space.xl, borderRadius: radius.card },
  facts: { alignSelf: 'stretch' },
  factsBeside: { flex: 1, maxWidth: 520, alignSelf: 'center' },
});
