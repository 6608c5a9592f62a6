import { StyleSheet } from 'react-native';
import { radius, space, useColours } from '~/theme';
import { Column } from '../Stack';
import { Txt } from '../Txt';

interface CongressBannerProps {
  status: string;
  name: string;
  detail: string;
}

export const CongressBanner = ({ status, name, detail }: CongressBannerProps) => (
  <Column gap="xs" style={[styles.banner, { backgroundColor: useColours().bar }]}>
    <Txt size="caption" weight="bold" colour="onBarMuted" style={styles.status}>
      {status}
    </Txt>
    <Txt size="heading" weight="bold" colour="onBar">
      {name}
    </Txt>
    <Txt size="small" colour="onBar">
      {detail}
    </Txt>
  </Column>
);

const styles = StyleSheet.create({
  banner: { padding: space.lg, paddingVertical: 20, borderRadius: radius.hero },
  status: { textTransform: 'uppercase' },
});
