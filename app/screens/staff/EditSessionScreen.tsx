import type { Session } from '@brassard/domain/agenda/schemas';
import { onlyChanges } from '@brassard/domain/staff/changes';
import { entriesOf, sessionFormSchema } from '@brassard/domain/staff/sessionForm';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { ListGroup, ListRow } from '~/components/ListRow';
import { useGo, useParams } from '~/navigation/hooks';
import { useCongress } from '~/store/api/congress';
import { useAllSessions, useEditSession, useStarCount } from '~/store/api/staffConsole';
import { ConfirmedRow } from './parts/ConfirmedRow';
import { FormScreen, useFinish } from './parts/FormScreen';
import { RecordLoader } from './parts/RecordLoader';
import { SessionForm } from './parts/SessionForm';
import { useStaffForm } from './parts/useStaffForm';

function SessionEditor({ session }: { session: Session }) {
  const { id, title, cancelled } = session;
  const { t } = useTranslation();
  const { time } = useCongress();
  const go = useGo();
  const stars = useStarCount(id);
  const { mutateAsync: save } = useEditSession();
  const finish = useFinish();
  const schema = sessionFormSchema(time);
  const form = useStaffForm(schema, entriesOf(session, time), async (draft, opened) => {
    await save({ id, edit: onlyChanges(schema.safeParse(opened).data ?? session, draft) });
    finish(t('staff.saved'));
  });
  const { day, clock, minutes, stageId } = form.formState.dirtyFields;
  const isMoving = !cancelled && (day || clock || minutes || stageId);

  return (
    <FormScreen title={t('staff.session.edit')} form={form}>
      {cancelled && (
        <Callout
          tone="amber"
          title={t('staff.session.isCancelled')}
          message={t('staff.session.cancelledHint')}
        />
      )}
      <SessionForm
        control={form.control}
        sessionId={id}
        aboutMove={
          isMoving && stars ? (
            <Callout icon="bell-outline" message={t('staff.session.willBeTold', { count: stars })} />
          ) : null
        }
      >
        <ListGroup>
          {session.isWorkshop && (
            <ListRow
              icon="door-open"
              tone="green"
              title={t('staff.session.door')}
              onPress={() => go('StaffWorkshop', { id })}
            />
          )}
          <ConfirmedRow
            step={cancelled ? 'restoreSession' : 'cancelSession'}
            name={title}
            onConfirm={() => save({ id, edit: { cancelled: !cancelled } })}
          />
        </ListGroup>
      </SessionForm>
    </FormScreen>
  );
}

export function EditSessionScreen() {
  const { t } = useTranslation();
  const { id } = useParams<'StaffSession'>();
  const sessions = useAllSessions();
  return (
    <RecordLoader
      title={t('staff.session.edit')}
      from={sessions}
      record={sessions.data?.find((session) => session.id === id)}
    >
      {(session) => <SessionEditor key={id} session={session} />}
    </RecordLoader>
  );
}
