import type { Report } from '@brassard/domain/network/schemas';
import type { Db } from '../../database/connect';

const MAX_LISTED = 500;

export async function countOpenReports(db: Db): Promise<number> {
  const { count } = await db('reports').whereNull('outcome').count().first<{ count: number }>();
  return count;
}

/** Open reports come first. A closed one shows its message only for as long as the chat does. */
export async function readReports(db: Db): Promise<Report[]> {
  const { rows } = await db.raw<{ rows: Report[] }>(
    `select reports.id, reason, note, reports."createdAt", outcome, "handledBy",
       json_build_object('name', reporter.name, 'email', reporter.email) as reporter,
       json_build_object('name', reported.name, 'email', reported.email,
         'shownName', coalesce(account.name, reported.name),
         'bio', case when account.discoverable then account.bio else '' end,
         'reportCount', count(*) over (partition by "reportedId")) as reported,
       case when "messageId" is not null then
         json_build_object('body', coalesce(nullif(body, ''), quote), 'deleted', coalesce(deleted, true)) end as message
     from reports
       join registrants as reporter on reporter.id = "reporterId"
       join registrants as reported on reported.id = "reportedId"
       left join delegates as account on account."registrantId" = "reportedId"
       left join messages on messages.id = "messageId"
     order by outcome is not null, reports."createdAt" desc, reports.id limit ?`,
    [MAX_LISTED],
  );
  return rows;
}
