import type { PropsWithChildren } from 'react';
import { Card } from '../Card';
import { TextColumn } from '../largeText';
import { Row } from '../Stack';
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
        <TextColumn least={170}>
          <Txt weight="bold">{title}</Txt>
          <Txt size="small" colour="muted">
            {details.filter(Boolean).join(' · ')}
          </Txt>
        </TextColumn>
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
