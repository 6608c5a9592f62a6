import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { haptics } from '~/services/haptics';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Appear } from '../motion/Appear';
import { Column } from '../Stack';
import { Txt } from '../Txt';

const FEEL = { green: 'success', navy: 'tick', amber: 'warning', red: 'error' } as const;

export interface OutcomeProps {
  tone: keyof typeof FEEL;
  icon: IconName;
  title: string;
  message?: string;
}

/** The result of a scan, to be taken in at a glance, by touch or by ear. */
export function Outcome({ tone, icon, title, message, children }: PropsWithChildren<OutcomeProps>) {
  useAnnouncement(title);
  useEffect(() => {
    haptics[FEEL[tone]]();
  }, [tone, title]);

  return (
    <Column gap="lg" style={styles.frame}>
      <Appear key={title} how="pop" style={styles.sign}>
        <IconTile icon={icon} tone={tone} size={96} round />
      </Appear>
      <Column gap="xs" role="alert">
        <Txt role="heading" aria-level={2} size="title" weight="bold" colour={tone} centred>
          {title}
        </Txt>
        {message ? (
          <Txt colour="muted" centred>
            {message}
          </Txt>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, justifyContent: 'center' },
  sign: { alignSelf: 'center' },
});
