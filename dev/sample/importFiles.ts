import { toCsv } from '@brassard/domain/text/csv';
import type { SampleCalendar } from './calendar';
import type { Client } from './client';
import { people, readDataFile, splitList, titles } from './content';

const tableOf = (rows: Record<string, string>[]) =>
  toCsv([Object.keys(rows[0] ?? {}), ...rows.map((row) => Object.values(row))]);

/** One row for each run of each title, on this congress's days. */
export const sessionRows = ({ at }: SampleCalendar) =>
  titles.flatMap(({ runs, ...session }) =>
    splitList(runs).map((run) => {
      const [day, start, end] = run.split(/[ -]/);
      return {
        ...session,
        start: at(`${day} ${start}`),
        end: at(`${day} ${end}`),
        hall: session.stage,
        is_workshop: session.cme_hours ? 'yes' : 'no',
      };
    }),
  );

export async function importFiles(staff: Client, calendar: SampleCalendar): Promise<void> {
  const files = {
    sessions: tableOf(sessionRows(calendar)),
    exhibitors: readDataFile('exhibitors.csv'),
    sponsors: readDataFile('sponsors.csv'),
    registrants: tableOf(people.map(({ role, interests, goals, bio, discoverable, ...row }) => row)),
  };
  for (const [kind, text] of Object.entries(files)) {
    const { errors } = await staff.post<{ errors: unknown[] }>(`/staff/import/${kind}`, Buffer.from(text));
    if (errors.length > 0) throw new Error(`The sample’s ${kind} have problems: ${JSON.stringify(errors)}`);
  }
}
