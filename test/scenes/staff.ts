import type { Page } from '@playwright/test';
import type { Scene } from './scene';
import { idOf, press, sees } from './steps';

const recordPath =
  (table: string, where: object): Scene['path'] =>
  async (congress) =>
    `staff/${table}/${await idOf(congress, table, where)}`;

const type = (page: Page, name: string, text: string) => page.getByRole('textbox', { name }).fill(text);

const scene = (name: string, path: Scene['path'], act: Scene['act']): Scene => ({
  name,
  as: 'staff',
  path,
  act,
});

export const scenes: Scene[] = [
  scene('Console', 'staff', sees('Needs attention')),
  scene('Console charts', 'staff', (page) =>
    page.getByRole('heading', { name: 'At a glance' }).evaluate((heading) => heading.scrollIntoView()),
  ),
  scene('Congress details', 'staff/congress', sees('Congress name')),
  scene('Congress days', 'staff/congress', (page) => press(page, 'First day')),
  { ...scene('Session list', 'staff/sessions', sees('Field ultrasound')), abroad: true },
  scene(
    'Moving a session',
    recordPath('sessions', { title: 'Damage control surgery at sea' }),
    async (page) => {
      await type(page, 'Start', '10:15');
      await sees('will be told')(page);
    },
  ),
  scene('New session', 'staff/new-session', (page) => press(page, 'Save')),
  scene('Registrants', 'staff/registrants', sees('@example.org')),
  scene('Changing an email', recordPath('registrants', { name: 'Amara Okonjo' }), (page) =>
    type(page, 'Email', 'amara@example.org'),
  ),
  scene('Withdrawing', recordPath('registrants', { name: 'Amara Okonjo' }), (page) =>
    press(page, 'Withdraw this registration'),
  ),
  scene('Walk-in', 'staff/walk-in', sees('Badge category')),
  scene('Exhibitor list', 'staff/exhibitors', sees('Aldermoor')),
  scene(
    'Editing an exhibitor',
    recordPath('exhibitors', { name: 'Halden Haemostatics' }),
    sees('Hana Takeda'),
  ),
  scene('Track colours', 'staff/tracks', (page) => press(page, 'Evacuation')),
  scene('Stages', 'staff/stages', sees('Auditorium')),
  scene('Texts', 'staff/texts', sees('Privacy notice')),
  scene('Announcement', 'staff/announcements', sees('Sent earlier')),
  scene('Log', 'staff/log', sees('Edited a session')),
];
