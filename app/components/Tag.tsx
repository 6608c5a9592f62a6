import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, useGrounds, type Tone } from '~/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Txt } from './Txt';

export interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const Tag = memo(function Tag({ label, tone = 'plum', icon }: TagProps) {
  const look = [styles.tag, useGrounds()[`${tone}Tint`]];
  const text = (
    <Txt size="caption" weight="semibold" colour={tone} style={icon ? styles.label : look}>
      {label}
    </Txt>
  );
  if (!icon) return text;
  return (
    <Row gap="xs" style={look}>
      <Icon name={icon} size={14} colour={tone} />
      {text}
    </Row>
  );
});

const styles = StyleSheet.create({
  tag: {
    flexShrink: 0,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.tag,
  },
  label: { flexShrink: 1 },
});
