import { SETUP_STEPS, type Overview, type SetupStep } from '@brassard/domain/staff/overview';
import { useTranslation } from 'react-i18next';
import { Icon } from '~/components/Icon';
import { ListGroup, ListRow } from '~/components/ListRow';
import { SectionHeading } from '~/components/SectionHeading';
import { Column } from '~/components/Stack';
import { Meter } from '~/components/Meter';
import { Tag } from '~/components/Tag';
import { Txt } from '~/components/Txt';
import { useGo, type Go } from '~/navigation/hooks';

const OPEN_STEP: Record<SetupStep, (go: Go) => void> = {
  congress: (go) => go('StaffCongress'),
  registrants: (go) => go('StaffImport', { kind: 'registrants' }),
  sessions: (go) => go('StaffImport', { kind: 'sessions' }),
  exhibitors: (go) => go('StaffImport', { kind: 'exhibitors' }),
  floorPlan: (go) => go('StaffFloorPlan'),
  texts: (go) => go('StaffTexts'),
};

/** Lists what is left to do, so that finished steps do not push the warnings out of sight. */
export function SetupChecklist({ done }: Pick<Overview, 'done'>) {
  const { t } = useTranslation();
  const go = useGo();
  const left = SETUP_STEPS.filter((step) => !done[step]);
  const finished = SETUP_STEPS.length - left.length;
  if (left.length === 0) return null;

  return (
    <Column gap="sm">
      <SectionHeading title={t('staff.setup.title')} />
      <Meter share={finished / SETUP_STEPS.length} tone="green" />
      <Txt size="small" colour="muted">
        {t('staff.setup.progress', { finished, steps: SETUP_STEPS.length })}
      </Txt>
      <ListGroup>
        {left.map((step) => (
          <ListRow
            key={step}
            leading={<Icon name="circle-outline" colour="muted" />}
            title={t(`staff.setup.steps.${step}`)}
            detail={t(`staff.setup.hints.${step}`)}
            trailing={step === left[0] ? <Tag label={t('staff.setup.next')} icon="arrow-right" /> : undefined}
            // Files are read in the congress's days and time zone, so those come first.
            onPress={done.congress || step === 'congress' ? () => OPEN_STEP[step](go) : undefined}
          />
        ))}
      </ListGroup>
    </Column>
  );
}
