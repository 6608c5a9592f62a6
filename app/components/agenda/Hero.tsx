import { View } from 'react-native';
import { radius, SchemeContext, schemes, space, themedStyles } from '~/theme';
import { ActionButton, type Action } from '../form/ActionButton';
import { Excerpt } from '../largeText';
import { PulseLine } from '../PulseLine';
import { Column, Row } from '../Stack';
import type { TagProps } from '../Tag';
import { Tappable } from '../Tappable';
import { Txt } from '../Txt';
import { Tags } from './Tags';

interface HeroProps {
  eyebrow?: string;
  title: string;
  lines: string[];
  tags?: TagProps[];
  action?: Action;
  onPress?: () => void;
}

/** The plum card at the top of Home. */
export function Hero({ eyebrow, title, lines, tags = [], action, onPress }: HeroProps) {
  const styles = useStyles();
  const Top = onPress ? Tappable : View;
  return (
    <Column gap="sm" style={styles.hero}>
      <PulseLine style={styles.pulse} />
      <Top onPress={onPress} style={styles.top}>
        {eyebrow ? (
          <Txt size="caption" weight="bold" colour="onBarMuted" style={styles.eyebrow}>
            {eyebrow}
          </Txt>
        ) : null}
        <Excerpt size="heading" weight="bold" colour="onBar" lines={4}>
          {title}
        </Excerpt>
        <Tags tags={tags} />
      </Top>
      <Row wrap gap="md">
        <View style={styles.lines}>
          {lines.map((line) => (
            <Txt key={line} size="small" colour="onBar">
              {line}
            </Txt>
          ))}
        </View>
        {action && (
          <SchemeContext value="light">
            <ActionButton {...action} look="plain" compact style={styles.action} />
          </SchemeContext>
        )}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  hero: { padding: 20, borderRadius: radius.hero, backgroundColor: colours.bar },
  pulse: { top: 0, right: 0 },
  top: { gap: space.xs },
  eyebrow: { textTransform: 'uppercase', letterSpacing: 0.4 },
  lines: { flexGrow: 1, flexShrink: 1 },
  action: { backgroundColor: schemes.light.card },
}));
