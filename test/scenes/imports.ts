import type { Page } from '@playwright/test';
import Papa from 'papaparse';
import { chooseFile } from '../support/chooseFile';
import { downloadedText } from '../support/downloads';
import type { Scene } from './scene';

const REGISTRATIONS = `Delegate list, final
Order #,Rank,First Name,Last Name,Contact,Ticket Type,Attendee #
8841,Maj,Ingrid,Solheim,ingrid.solheim@example.org,Early Bird,004417
8842,Capt,Tunde,Adeyemi,tunde.adeyemi@example.org,Speaker Pass,004418`;

/** Previews the current programme with two sessions changed, one added and one dropped. */
async function previewRevision(page: Page, { withProblems }: { withProblems: boolean }) {
  const current = await downloadedText(page, 'Download the current data');
  const [, ...rows] = Papa.parse<Record<string, string>>(current, { header: true }).data;
  const revised = rows.flatMap((row) => {
    if (row.title?.startsWith('Whole blood')) return [{ ...row, stage: 'Room 1.04', hall: '' }];
    if (row !== rows[90]) return [row];
    const added = { ...row, id: '', title: 'Damage control surgery in the Arctic' };
    const wrong = [
      { ...added, title: 'Night evacuation drill', end: '07:00' },
      { ...added, title: 'Burns under armour', cme_hours: '1.3' },
    ];
    return [{ ...row, end: '18:00' }, added, ...(withProblems ? wrong : [])];
  });
  await chooseFile(page, 'programme-final-v3.csv', Papa.unparse(revised));
  await page.getByText('columns understood').waitFor();
}

const importOf = (kind: string) => ({ as: 'staff', path: `staff/import/${kind}` }) as const;

export const scenes: Scene[] = [
  {
    name: 'Import start',
    ...importOf('sessions'),
    act: (page) => page.getByText('Columns needed').waitFor(),
  },
  {
    name: 'Import preview',
    ...importOf('sessions'),
    act: (page) => previewRevision(page, { withProblems: true }),
  },
  {
    name: 'Import removal',
    ...importOf('sessions'),
    async act(page) {
      await previewRevision(page, { withProblems: false });
      await page.getByRole('switch').click();
      await page.getByRole('button', { name: /remove 1/ }).waitFor();
    },
  },
  {
    name: 'Import columns',
    ...importOf('registrants'),
    async act(page) {
      await chooseFile(
        page,
        'Delegate list (final) – export of 3 May with late registrations.csv',
        REGISTRATIONS,
      );
      await page.getByText('Which column holds Email?').waitFor();
    },
  },
  {
    name: 'Import refused',
    ...importOf('exhibitors'),
    async act(page) {
      await chooseFile(page, 'stands.csv', Buffer.from('Company\nMédica Sud', 'latin1'));
      await page.getByText('This file cannot be imported').waitFor();
    },
  },
  {
    name: 'Import done',
    ...importOf('sessions'),
    async act(page) {
      await previewRevision(page, { withProblems: true });
      // Other scenes show this programme, so the server is asked only what it would do.
      await page.route(/preview=false/, (route) =>
        route.continue({ url: route.request().url().replace('preview=false', 'preview=true') }),
      );
      await page.getByRole('button', { name: /^Import \d+ rows/ }).click();
      await page.getByText('Sessions imported').waitFor();
    },
  },
];
