import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { space, type Tone } from '~/theme';
import { Card } from './Card';
import { ActionButton, type Action } from './form/ActionButton';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Txt } from './Txt';

export const TONE_ICONS: Record<Tone, IconName> = {
  plum: 'information-outline',
  navy: 'information-outline',
  muted: 'information-outline',
  green: 'check-circle',
  amber: 'alert',
  red: 'alert-circle',
};

interface CalloutProps extends PropsWithChildren {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action;
}

/** A tinted box for a warning, an error or an explanation. */
export function Callout({
  tone = 'navy',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  children,
}: CalloutProps) {
  const isAlert = tone === 'red';
  useAnnouncement(isAlert ? [title, message].join(' ') : undefined);
  return (
    <Card tone={tone} role={isAlert ? 'alert' : undefined} style={styles.box}>
      <Row style={styles.top}>
        <Icon name={icon} size={20} colour={tone} />
        <Column gap="xs" grow>
          {title ? (
            <Txt size="small" weight="bold" colour={tone}>
              {title}
            </Txt>
          ) : null}
          {message ? <Txt size="small">{message}</Txt> : null}
        </Column>
      </Row>
      {children}
      {action && <ActionButton {...action} look="outlined" tone={tone} compact />}
    </Card>
  );
}

const styles = StyleSheet.create({ box: { padding: space.md }, top: { alignItems: 'flex-start' } });
