import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useGrounds, type Tone } from '~/theme';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

export interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const Tag = memo(function Tag({ label, tone = 'plum', icon }: TagProps) {
  return (
    <View style={[styles.tag, useGrounds()[`${tone}Tint`]]}>
      {icon && <Icon name={icon} size={14} colour={tone} />}
      <Txt size="caption" weight="semibold" colour={tone} style={styles.label}>
        {label}
      </Txt>
    </View>
  );
});

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.tag,
  },
  label: { flexShrink: 1 },
});
