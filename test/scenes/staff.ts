import type { Page } from '@playwright/test';
import type { Scene } from './scene';

const recordPath =
  (table: string, where: object): Scene['path'] =>
  async ({ db }) =>
    `staff/${table}/${(await db(table).where(where).first('id')).id}`;

const sees = (text: string) => (page: Page) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();
const press = (page: Page, name: string) => page.getByRole('button', { name }).click();
const type = (page: Page, name: string, text: string) => page.getByRole('textbox', { name }).fill(text);

const scene = (name: string, path: Scene['path'], act: Scene['act']): Scene => ({
  name,
  as: 'staff',
  path,
  act,
});

export const scenes: Scene[] = [
  scene('overview', 'staff', sees('Needs attention')),
  scene('charts', 'staff', (page) =>
    page.getByRole('heading', { name: 'At a glance' }).evaluate((heading) => heading.scrollIntoView()),
  ),
  scene('congress', 'staff/congress', sees('Congress name')),
  scene('calendar', 'staff/congress', (page) => press(page, 'First day')),
  scene('programme', 'staff/sessions', sees('Surgeons general panel')),
  scene('move-session', recordPath('sessions', { title: 'Damage control surgery at sea' }), async (page) => {
    await type(page, 'Start', '10:15');
    await sees('will be told')(page);
  }),
  scene('new-session', 'staff/new-session', (page) => press(page, 'Save')),
  scene('registrants', 'staff/registrants', sees('@example.org')),
  scene('change-email', recordPath('registrants', { name: 'Amara Okonjo' }), (page) =>
    type(page, 'Email', 'amara@example.org'),
  ),
  scene('withdraw', recordPath('registrants', { name: 'Amara Okonjo' }), (page) =>
    press(page, 'Withdraw this registration'),
  ),
  scene('walk-in', 'staff/walk-in', sees('Badge category')),
  scene('exhibitors', 'staff/exhibitors', sees('Aldermoor')),
  scene('edit-exhibitor', recordPath('exhibitors', { name: 'Halden Haemostatics' }), sees('Hana Takeda')),
  scene('track-colours', 'staff/tracks', (page) => press(page, 'Evacuation')),
  scene('stages', 'staff/stages', sees('Auditorium')),
  scene('texts', 'staff/texts', sees('Privacy notice')),
  scene('announcement', 'staff/announcements', sees('Sent earlier')),
  scene('log', 'staff/log', sees('Edited a session')),
];
