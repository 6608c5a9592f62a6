import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '~/theme';
import { ActionButton } from '../form/ActionButton';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { Row } from '../Stack';
import { useIsWide } from './useIsWide';

interface ListScreenProps extends PropsWithChildren {
  title: string;
  /** An icon in a phone's header. */
  add?: { icon: IconName; label: string; onPress(): unknown };
  /** Under the thumb on a phone. */
  buttons?: ReactNode;
}

/** The frame of a console list. A laptop has every action beside the title, in words. */
export function ListScreen({ add, buttons, ...screen }: ListScreenProps) {
  const bars = useIsWide()
    ? {
        actions: (
          <Row style={styles.actions}>
            {add && <ActionButton {...add} look={buttons ? 'outlined' : 'filled'} compact />}
            {buttons}
          </Row>
        ),
      }
    : { actions: add && <IconButton {...add} />, footer: buttons && <Row wrap>{buttons}</Row> };
  return <Screen {...screen} {...bars} scroll={false} width="wide" />;
}

const styles = StyleSheet.create({ actions: { padding: space.sm } });
