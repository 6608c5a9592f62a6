import type { ReactNode } from 'react';
import { Excerpt, Ornament, TextColumn } from '../largeText';
import { Row } from '../Stack';

interface SheetHeaderProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export const SheetHeader = ({ title, detail, leading, trailing }: SheetHeaderProps) => (
  <Row wrap gap="md">
    <Ornament>{leading}</Ornament>
    <TextColumn least={100}>
      <Excerpt role="heading" aria-level={2} size="heading" weight="bold" lines={3}>
        {title}
      </Excerpt>
      {detail ? (
        <Excerpt size="small" colour="muted" lines={3}>
          {detail}
        </Excerpt>
      ) : null}
    </TextColumn>
    {trailing}
  </Row>
);
