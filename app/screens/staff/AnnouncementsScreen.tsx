import {
  announcementDraftSchema,
  MAX_ANNOUNCEMENT_LENGTH,
  type AnnouncementDraft,
} from '@brassard/domain/staff/announcements';
import { dotted } from '@brassard/domain/text/dotted';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '~/components/Card';
import { ConfirmSheet } from '~/components/ConfirmSheet';
import { TextEntry } from '~/components/form/TextEntry';
import { SectionHeading } from '~/components/SectionHeading';
import { SideBySide } from '~/components/SideBySide';
import { LongTextEntry } from '~/components/staff/LongTextEntry';
import { showToast } from '~/components/toast';
import { Txt } from '~/components/Txt';
import { useAnnounce, useAnnouncements } from '~/store/api/staffConsole';
import { ErrorCallout } from '../errors';
import { Loaded } from '../Loaded';
import { FormScreen } from './parts/FormScreen';
import { useWhen } from '~/screens/useWhen';
import { useStaffForm } from './parts/useStaffForm';

const AnnouncementCard = ({ title, body, byline }: AnnouncementDraft & { byline?: string }) => (
  <Card>
    <Txt weight="bold">{title}</Txt>
    <Txt size="small">{body}</Txt>
    {byline ? (
      <Txt size="caption" colour="muted">
        {byline}
      </Txt>
    ) : null}
  </Card>
);

function SentAnnouncements() {
  const { t } = useTranslation();
  const { moment } = useWhen();
  return (
    <Loaded from={useAnnouncements()}>
      {(sent) => (
        <>
          <SectionHeading title={t('staff.announce.earlier')} />
          {sent.length === 0 && (
            <Txt size="small" colour="muted">
              {t('staff.announce.none')}
            </Txt>
          )}
          {sent.map(({ id, staffName, sentAt, ...draft }) => (
            <AnnouncementCard key={id} {...draft} byline={dotted(staffName, moment(sentAt))} />
          ))}
        </>
      )}
    </Loaded>
  );
}

export function AnnouncementsScreen() {
  const { t } = useTranslation();
  const announce = useAnnounce();
  const [draft, setDraft] = useState<AnnouncementDraft>();
  const form = useStaffForm(announcementDraftSchema, { title: '', body: '' }, (checked) => {
    announce.reset();
    setDraft(checked);
  });

  function onSuccess() {
    setDraft(undefined);
    form.reset();
    showToast({ title: t('staff.announce.sent') });
  }

  return (
    <FormScreen title={t('staff.announce.title')} form={form} submitLabel={t('staff.announce.review')}>
      <SideBySide minWidth={400} gap="xl">
        <>
          <Txt colour="muted">{t('staff.announce.introduction')}</Txt>
          <TextEntry control={form.control} name="title" label={t('staff.fields.title')} />
          <LongTextEntry
            control={form.control}
            name="body"
            label={t('staff.announce.body')}
            countUpTo={MAX_ANNOUNCEMENT_LENGTH}
          />
        </>
        <SentAnnouncements />
      </SideBySide>
      {draft && (
        <ConfirmSheet
          title={t('staff.announce.question')}
          message={t('staff.announce.warning')}
          confirmLabel={t('staff.announce.send')}
          cancelLabel={t('common.unsavedChanges.keep')}
          tone="plum"
          busy={announce.isPending}
          onConfirm={() => announce.mutate(draft, { onSuccess })}
          onClose={() => setDraft(undefined)}
        >
          <ErrorCallout error={announce.error} />
          <AnnouncementCard {...draft} />
        </ConfirmSheet>
      )}
    </FormScreen>
  );
}
