import type { Decision, StaffAttendance } from '@brassard/domain/cme/staffSchemas';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '~/components/form/ActionButton';
import { Row } from '~/components/Stack';
import { showToast } from '~/components/toast';
import { ErrorCallout } from '~/screens/errors';
import { useDecideAttendance } from '~/store/api/cmeStaff';
import { useReason } from './useReason';

type DecisionAction = Decision['action'];

function actionsFor({ status, overlapsWith }: StaffAttendance): DecisionAction[] {
  if (status === 'rejected') return ['restore'];
  return overlapsWith.length > 0 ? ['reject', 'allowOverlap'] : ['reject'];
}

export function DecisionForm({ attendance }: { attendance: StaffAttendance }) {
  const { t } = useTranslation();
  const deciding = useDecideAttendance(attendance.id);
  const reason = useReason(
    t(attendance.status === 'rejected' ? 'cme.staff.restoreHint' : 'cme.staff.rejectHint'),
  );

  function onSuccess(_attendance: StaffAttendance, { action }: Decision) {
    reason.clear();
    showToast({ title: t(`cme.staff.decided.${action}`) });
  }

  const decide = (action: DecisionAction) =>
    reason.submit((change) => deciding.mutate({ ...change, action }, { onSuccess }));

  return (
    <>
      {reason.entry}
      <ErrorCallout error={deciding.error} />
      <Row wrap>
        {actionsFor(attendance).map((action) => (
          <ActionButton
            key={action}
            label={t(`cme.staff.decide.${action}`)}
            tone={action === 'reject' ? 'red' : 'green'}
            look="outlined"
            grow
            busy={deciding.isPending}
            onPress={() => decide(action)}
          />
        ))}
      </Row>
    </>
  );
}
