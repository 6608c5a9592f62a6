import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '~/locales/useFormat';
import { radius, space, useColours, type Tone } from '~/theme';
import { Card } from '../Card';
import { Meter } from '../Meter';
import { Column, Row } from '../Stack';
import { Tappable } from '../Tappable';
import { Txt } from '../Txt';

const COLUMN_HEIGHT = 84;

interface ChartProps {
  figures: { key: string; label: string; value: number; detail?: string }[];
  tone: Tone;
}

const largest = (figures: ChartProps['figures']) => Math.max(...figures.map(({ value }) => value)) || 1;

export const ChartCard = ({
  title,
  summary,
  children,
}: PropsWithChildren<{ title: string; summary: string }>) => (
  <Card style={styles.card}>
    <Column>
      <Txt role="heading" aria-level={3} weight="bold">
        {title}
      </Txt>
      <Txt size="small" colour="muted">
        {summary}
      </Txt>
    </Column>
    {children}
  </Card>
);

/** For a few figures with short labels. */
export function ColumnChart({ figures, tone }: ChartProps) {
  const format = useFormat();
  const backgroundColor = useColours()[tone];
  return (
    <Row gap="xs" style={styles.columns}>
      {figures.map(({ key, label, value }) => (
        <Column
          key={key}
          grow
          gap="xs"
          accessible
          role="img"
          aria-label={`${label}: ${format.number(value)}`}
          style={styles.centred}
        >
          <Txt size="caption" weight="bold" maxFontSizeMultiplier={1.2}>
            {format.number(value)}
          </Txt>
          <View
            style={[styles.column, { backgroundColor, height: (value / largest(figures)) * COLUMN_HEIGHT }]}
          />
          <Txt size="caption" colour="muted" maxFontSizeMultiplier={1.2}>
            {label}
          </Txt>
        </Column>
      ))}
    </Row>
  );
}

export function BarChart({ figures, tone, onOpen }: ChartProps & { onOpen?: (key: string) => unknown }) {
  const format = useFormat();
  return figures.map(({ key, label, detail, value }) => {
    const bar = (
      <Column key={key} gap="xs" accessible={!onOpen}>
        <Row gap="md">
          <Column grow>
            <Txt size="small">{label}</Txt>
            {detail ? (
              <Txt size="caption" colour="muted">
                {detail}
              </Txt>
            ) : null}
          </Column>
          <Txt size="small" weight="bold">
            {format.number(value)}
          </Txt>
        </Row>
        <Meter share={value / largest(figures)} tone={tone} />
      </Column>
    );
    return onOpen ? (
      <Tappable key={key} onPress={() => onOpen(key)}>
        {bar}
      </Tappable>
    ) : (
      bar
    );
  });
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.md },
  columns: { flexGrow: 1, alignItems: 'flex-end' },
  centred: { alignItems: 'center' },
  column: { width: '70%', maxWidth: 32, minHeight: 2, borderRadius: radius.tag },
});
