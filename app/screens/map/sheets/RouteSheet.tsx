import type { RouteStep } from '@brassard/domain/venue/plan';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { IconButton } from '~/components/IconButton';
import { useIsTextLarge } from '~/components/largeText';
import { ListRow } from '~/components/ListRow';
import { MapSheet } from '~/components/map/MapSheet';
import { routeLength, stepWords } from '~/components/map/routeWords';
import { SheetHeader } from '~/components/map/SheetHeader';
import { Column, Row } from '~/components/Stack';
import { useLocalValue } from '~/store/hooks';
import { stepFreeChoice } from '~/store/preferences';
import { RouteEnds, StepFreeChip } from '../parts/RouteEnds';
import type { SheetProps } from './sheetProps';

export interface WalkProps extends SheetProps {
  onStep(step: RouteStep): void;
}

interface RouteSheetProps extends WalkProps, PropsWithChildren {
  detail?: string;
  /** The step that shows until the person picks another. */
  firstStep?: number;
  /** In place of a step's usual row. */
  renderStep?: (step: RouteStep) => ReactElement | undefined;
}

/** The written steps: one at a time, or all of them once the sheet is raised. The picture follows them. */
export function RouteSheet(props: RouteSheetProps) {
  const { guide, spotlight, steering, onStep, detail, firstStep = 0, renderStep, children } = props;
  const { t } = useTranslation();
  const [stepFree] = useLocalValue(stepFreeChoice);
  const isTextLarge = useIsTextLarge();
  const { route, pin } = spotlight;
  const steps = route?.steps ?? [];
  const walk = [route?.from.id, route?.metres, steps.length, firstStep].join();
  const [picked, setPicked] = useState({ walk, index: firstStep });
  const current = picked.walk === walk ? picked.index : firstStep;
  const [previous, next] = [steps[current - 1], steps[current + 1]];

  function goTo(step: RouteStep) {
    setPicked({ walk, index: steps.indexOf(step) });
    onStep(step);
  }

  const whyNone = guide.provisional
    ? 'map.provisional'
    : stepFree
      ? 'map.route.noneStepFree'
      : 'map.route.noneAtAll';
  const choice = guide.router && <StepFreeChip />;
  const ends = guide.router && <RouteEnds guide={guide} steering={steering} to={pin?.place} />;
  // In large text, these two would push the step out of sight.
  const footer = isTextLarge ? (
    <Column gap="sm">
      <Row>{choice}</Row>
      {ends}
    </Column>
  ) : undefined;
  return (
    <MapSheet
      header={
        <SheetHeader
          title={route ? routeLength(t, route) : t('map.route.none')}
          detail={detail}
          trailing={!footer && choice}
        />
      }
      footer={footer}
      rows={steps}
      renderRow={(step, { isLow, lower }) =>
        renderStep?.(step) ?? (
          <Row gap="xs">
            <Column grow aria-live={isLow ? 'polite' : 'off'}>
              <ListRow
                {...stepWords(t, step)}
                tone={step.kind === 'arrive' ? 'plum' : 'navy'}
                trailing={false}
                onPress={() => {
                  lower();
                  goTo(step);
                }}
              />
            </Column>
            {isLow && previous && (
              <IconButton
                icon="chevron-left"
                repeats
                colour="navy"
                label={t('map.step.previous')}
                onPress={() => goTo(previous)}
              />
            )}
            {isLow && next && (
              <IconButton
                icon="arrow-right-circle"
                repeats
                colour="navy"
                label={t('map.step.next')}
                onPress={() => goTo(next)}
              />
            )}
          </Row>
        )
      }
      peek={1}
      peekFrom={current}
      moreLabel={t('map.route.steps', { count: steps.length })}
      onDismiss={steering.close}
    >
      {!footer && ends}
      {route ? children : <Callout tone="amber" message={t(whyNone)} />}
    </MapSheet>
  );
}
