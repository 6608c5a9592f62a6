import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../Card';
import { Column, Row } from '../Stack';
import { Tag, type TagProps } from '../Tag';
import { Txt } from '../Txt';

interface AttendanceCardProps extends PropsWithChildren {
  title: string;
  /** Shown on one line, without the empty ones. */
  details: (string | null | false)[];
  status: TagProps;
  flags?: TagProps[];
  onPress?: () => unknown;
}

/** One line of a CME record. */
export function AttendanceCard({
  title,
  details,
  status,
  flags = [],
  onPress,
  children,
}: AttendanceCardProps) {
  return (
    <Card onPress={onPress}>
      <Row wrap>
        <Column style={styles.words}>
          <Txt weight="bold">{title}</Txt>
          <Txt size="small" colour="muted">
            {details.filter(Boolean).join(' · ')}
          </Txt>
        </Column>
        <Tag {...status} />
      </Row>
      {flags.length > 0 && (
        <Row wrap gap="xs">
          {flags.map((flag, index) => (
            <Tag key={index} {...flag} />
          ))}
        </Row>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1, flexBasis: 170 } });
