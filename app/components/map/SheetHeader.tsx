import type { ReactNode } from 'react';
import { BAR_GROWTH } from '~/theme';
import { Ornament, TextColumn } from '../largeText';
import { Row } from '../Stack';
import { Txt } from '../Txt';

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
      <Txt
        role="heading"
        aria-level={2}
        size="heading"
        weight="bold"
        numberOfLines={3}
        maxFontSizeMultiplier={BAR_GROWTH}
      >
        {title}
      </Txt>
      {detail ? (
        <Txt size="small" colour="muted" numberOfLines={3} maxFontSizeMultiplier={BAR_GROWTH}>
          {detail}
        </Txt>
      ) : null}
    </TextColumn>
    {trailing}
  </Row>
);
