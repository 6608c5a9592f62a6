import { SERVER_HEADER } from '@brassard/domain/sync/documents';
import type { Page } from '@playwright/test';
import { shown } from '../support/browserTest';
import type { ReleaseServer } from '../support/releaseServer';
import type { Scene } from './scene';

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).first().click();
const sees = (text: string | RegExp) => (page: Page) => shown(page, text).first().waitFor();
const after = (button: string | RegExp, text: string | RegExp) => (page: Page) =>
  press(page, button).then(() => sees(text)(page));

/** The writes stay on their way for ever, so that other scenes do not show them. */
const holdWrites = (page: Page) => page.route(/\/(inbox\/seen|agenda\/[\w-]{36})$/, () => {});

const starred =
  (title: string) =>
  async ({ db }: ReleaseServer) => {
    const { id } = await db('sessions')
      .where({ title })
      .whereIn(
        'id',
        db('agendaItems')
          .join('delegates', 'delegates.id', 'delegateId')
          .where({ name: 'Amara Okonjo' })
          .select('sessionId'),
      )
      .first();
    return `sessions/${id}`;
  };

async function search(page: Page, query: string) {
  await press(page, 'Search sessions');
  await page.getByRole('searchbox').fill(query);
  await sees(/all days|No session found/)(page);
}

export const scenes: Scene[] = [
  { name: 'Programme', path: 'agenda', act: sees('Would clash') },
  {
    name: 'Clash toast',
    path: 'agenda',
    async act(page) {
      await holdWrites(page);
      await page
        .getByRole('button', { name: 'Would clash' })
        .first()
        .locator('..')
        .getByRole('checkbox')
        .click();
      await sees('Starred, but it clashes with')(page);
    },
  },
  { name: 'Track filter', path: 'agenda', act: after(/^Track$/, 'Done') },
  { name: 'Timetable', path: 'agenda', act: after('Show as a timetable', /^\d\d:\d\d–\d\d:\d\d$/) },
  { name: 'Session search', path: 'agenda', act: (page) => search(page, 'turniquet') },
  { name: 'My timeline', path: 'agenda?show=mine', act: sees('min walk') },
  { name: 'My list', path: 'agenda?show=mine', act: after('Show as a list', 'CME h') },
  {
    name: 'Nothing planned',
    as: 'staff',
    path: 'agenda?show=mine',
    async act(page, { url }) {
      await page.route(`${url}/agenda`, (route) =>
        route.fulfill({ json: [], headers: { [SERVER_HEADER]: '1' } }),
      );
      await page.reload();
      await sees('Nothing planned')(page);
    },
  },
  { name: 'Resolve clashes', path: 'agenda/clashes', act: sees('Keep both') },
  { name: 'Free time', path: 'agenda?show=mine', act: after(/in your tracks fit/, 'Free time') },
  { name: 'Workshop', path: starred('Tourniquet conversion lab'), act: sees('Show on map') },
  {
    name: 'Session with a note',
    path: starred('Mass-casualty triage'),
    act: (page) => page.getByRole('textbox').focus(),
  },
  { name: 'Speaker', path: 'speakers/Nkechi%20Adeyemi', act: sees(/\d sessions/) },
  { name: 'Notes', path: 'notes', act: sees('Halden') },
  {
    name: 'Inbox',
    path: 'more',
    async act(page) {
      await holdWrites(page);
      await after('Inbox', 'New room')(page);
    },
  },
];
