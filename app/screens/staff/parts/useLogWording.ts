import type { LogEntry, LoggedValue } from '@brassard/domain/staff/log';
import { useTranslation } from 'react-i18next';
import type { WordedEntry } from '~/components/staff/LogCard';
import { useFormat } from '~/locales/useFormat';
import { shortened } from '@brassard/domain/text/shortened';
import { useWhen } from '~/screens/useWhen';

const SAID_BY_THE_ACTION = ['cancelled', 'isStaff', 'withdrawnAt'];
const LONGEST_VALUE = 160;

export function useLogWording(): (entry: LogEntry) => WordedEntry {
  const { t } = useTranslation();
  const format = useFormat();
  const { moment } = useWhen();
  const wordFor = (group: string, name: string) => t(`${group}.${name}`, { defaultValue: name });

  function valueInWords(field: string, value: LoggedValue): string {
    if (typeof value === 'boolean') return t(value ? 'staff.log.yes' : 'staff.log.no');
    if (typeof value === 'number') return format.number(value);
    const text = [value].flat().join(', ');
    if (!text || (field === 'sponsorTier' && text === 'none')) return t('staff.log.nothing');
    if (field === 'start' || field === 'end') return moment(text);
    if (field === 'country') return format.country(text);
    if (field === 'category') return wordFor('common.categories', text);
    return field === 'sponsorTier' ? wordFor('exhibitors.tiers', text) : shortened(text, LONGEST_VALUE);
  }

  function noteOf({
    kind,
    created,
    updated,
    removed,
    outcome,
    fields,
    reason,
    email,
    place,
  }: LogEntry['details']): string {
    if (kind) return t('staff.log.imported', { created, updated, removed });
    if (outcome) return t(`staff.log.outcomes.${outcome}`);
    return (
      fields?.map((field) => wordFor('staff.fields', field)).join(', ') ?? reason ?? email ?? place ?? ''
    );
  }

  return ({ staffName, at, action, subject, details }) => ({
    staffName,
    moment: moment(at),
    action: t(`staff.log.actions.${action}`),
    subject: details.kind ? t(`staff.log.kinds.${details.kind}`) : subject,
    note: noteOf(details),
    changes: (details.changes ?? [])
      .filter(({ field }) => !SAID_BY_THE_ACTION.includes(field))
      .map(({ field, from, to }) => ({
        field: wordFor('staff.fields', field),
        from: valueInWords(field, from),
        to: valueInWords(field, to),
      })),
  });
}
