import type { ReactNode } from 'react';
import { Column, Row } from '../Stack';
import { Txt } from '../Txt';

interface SheetHeaderProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export const SheetHeader = ({ title, detail, leading, trailing }: SheetHeaderProps) => (
  <Row gap="md">
    {leading}
    <Column grow>
      <Txt role="heading" aria-level={2} size="heading" weight="bold" numberOfLines={2}>
        {title}
      </Txt>
      {detail ? (
        <Txt size="small" colour="muted" numberOfLines={2}>
          {detail}
        </Txt>
      ) : null}
    </Column>
    {trailing}
  </Row>
);
