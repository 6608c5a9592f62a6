import { MAX_REPORT_NOTE_LENGTH } from '@brassard/domain/network/limits';
import { REPORT_REASONS, reportDraftSchema, type Person } from '@brassard/domain/network/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Callout } from '~/components/Callout';
import { Card } from '~/components/Card';
import { ActionButton } from '~/components/form/ActionButton';
import { ChipsEntry } from '~/components/form/ChipsEntry';
import { LeaveGuard } from '~/components/form/LeaveGuard';
import { SwitchEntry } from '~/components/form/SwitchEntry';
import { TextEntry } from '~/components/form/TextEntry';
import { useSchemaForm } from '~/components/form/useSchemaForm';
import { ListGroup } from '~/components/ListRow';
import { PersonLine } from '~/components/network/PersonLine';
import { Quote } from '~/components/network/Quote';
import { Screen } from '~/components/Screen';
import { Row } from '~/components/Stack';
import { showToast } from '~/components/toast';
import { useParams } from '~/navigation/hooks';
import { useAllChats } from '~/store/api/network/chats';
import { useIsBlocked, useSetAvoided } from '~/store/api/network/people';
import { useFileReport } from '~/store/api/network/reports';
import { useServices } from '~/store/context';
import { WithPerson } from '../people/WithPerson';

const formSchema = reportDraftSchema.pick({ reason: true, note: true }).extend({ block: z.boolean() });

function ReportForm({ person, messageId }: { person: Person; messageId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { newId } = useServices();
  const fileReport = useFileReport();
  const setAvoided = useSetAvoided();
  const isBlocked = useIsBlocked(person.id);
  const message = useAllChats()
    .data?.find((chat) => chat.person.id === person.id)
    ?.messages.find(({ id, senderId }) => id === messageId && senderId === person.id);
  const { control, handleSubmit, formState } = useSchemaForm(formSchema, { note: '', block: false });

  const send = handleSubmit(async ({ block, ...report }) => {
    const { outcome } = await fileReport({
      ...report,
      id: newId(),
      personId: person.id,
      messageId: message?.id ?? null,
    });
    if (outcome === 'unsaved') return;
    if (block) await setAvoided({ kind: 'blocked', person, avoided: true });
    showToast({ title: t('network.report.sent') });
    navigation.goBack();
  });

  return (
    <Screen
      title={t('network.report.title')}
      footer={<ActionButton label={t('network.report.send')} busy={formState.isSubmitting} onPress={send} />}
    >
      <Card>
        <Row>
          <PersonLine person={person} />
        </Row>
        <Quote text={message?.body ?? ''} lines={6} />
      </Card>
      <ChipsEntry
        control={control}
        name="reason"
        label={t('network.report.reason')}
        options={REPORT_REASONS.map((value) => ({ value, label: t(`network.report.reasons.${value}`) }))}
      />
      <TextEntry
        control={control}
        name="note"
        label={t('network.report.note')}
        multiline
        countUpTo={MAX_REPORT_NOTE_LENGTH}
      />
      {!isBlocked && (
        <ListGroup>
          <SwitchEntry control={control} name="block" label={t('network.report.alsoBlock')} />
        </ListGroup>
      )}
      <Callout
        icon="shield-lock-outline"
        message={t(message ? 'network.report.messagePrivacy' : 'network.report.privacy')}
      />
      <LeaveGuard control={control} />
    </Screen>
  );
}

export function ReportPersonScreen() {
  const { t } = useTranslation();
  const { id, message } = useParams<'ReportPerson'>();
  return (
    <WithPerson id={id} title={t('network.report.title')}>
      {(person) => <ReportForm person={person} messageId={message} />}
    </WithPerson>
  );
}
