import type { CmeSummary } from '@brassard/domain/cme/schemas';
import { useTranslation } from 'react-i18next';
import { useFormat } from '~/locales/useFormat';
import { schemes, useColours, useTextScale } from '~/theme';
import { Card } from '../Card';
import { Column, Row } from '../Stack';
import { Txt } from '../Txt';
import { StackedBar } from './StackedBar';

/** A full bar is never less than this, so that a first short workshop does not look like a whole day. */
const SHORTEST_SCALE = 4;
/** The light theme's amber is made for text, and is too dark to tell from green. */
const PENDING = schemes.dark.amber;

export function HoursByDay({ days }: Pick<CmeSummary, 'days'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { green } = useColours();
  const minWidth = 56 * useTextScale();
  const scale = Math.max(SHORTEST_SCALE, ...days.map(({ hours, pendingHours }) => hours + pendingHours));

  return (
    <Card>
      <Txt role="heading" aria-level={2} size="small" weight="bold">
        {t('cme.byDay')}
      </Txt>
      {days.map(({ day, hours, pendingHours }) => (
        <Row
          key={day}
          accessible
          role="img"
          aria-label={t('cme.dayBar', { day: format.day(day, 'long'), hours, pendingHours })}
        >
          <Txt size="small" colour="muted" style={{ minWidth }}>
            {`${format.day(day, 'weekday')} ${Number(day.slice(-2))}`}
          </Txt>
          <Column grow>
            <StackedBar
              fills={[
                { share: (hours + pendingHours) / scale, colour: PENDING },
                { share: hours / scale, colour: green },
              ]}
            />
          </Column>
          <Column style={{ minWidth, alignItems: 'flex-end' }}>
            <Txt size="small" weight="bold">
              {t('cme.shortHours', { hours })}
            </Txt>
            {pendingHours > 0 && (
              <Txt size="caption" weight="semibold" colour="amber">
                +{t('cme.shortHours', { hours: pendingHours })}
              </Txt>
            )}
          </Column>
        </Row>
      ))}
    </Card>
  );
}
