import { expect, type Page } from '@playwright/test';
import type { ReleaseServer } from '../support/releaseServer';
import type { Scene } from './scene';
import { answer, answers, delegatesStars, nothingPublished, press, sees, waitingFor } from './steps';

const after = (button: string | RegExp, text: string | RegExp) => (page: Page) =>
  press(page, button).then(() => sees(text)(page));

/** The writes never reach the server, so that other scenes do not show them. */
const dropWrites = (page: Page) =>
  page.route(/\/(inbox\/seen|agenda\/[\w-]{36})$/, (route) => answer(route, []));

/** A toast would go before all its pictures are taken. */
const stopLongTimers = (page: Page) =>
  page.evaluate(`{
    const start = setTimeout;
    setTimeout = (work, ms, ...rest) => (ms > 3000 ? 0 : start(work, ms, ...rest));
  }; undefined`);

const starred = (title: string) => async (congress: ReleaseServer) => {
  const { id } = await congress
    .db('sessions')
    .where({ title })
    .whereIn('id', delegatesStars(congress))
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
      await Promise.all([dropWrites(page), stopLongTimers(page)]);
      await page
        .getByRole('button', { name: 'Would clash' })
        .first()
        .locator('..')
        .getByRole('checkbox')
        .click();
      await sees('Starred, but it clashes with')(page);
    },
  },
  {
    name: 'Programme not published',
    path: 'agenda',
    prepare: nothingPublished,
    act: sees('not yet published'),
  },
  { name: 'Programme loading', path: 'agenda', ...waitingFor('/sessions') },
  { name: 'Track filter', path: 'agenda', act: after(/^Track$/, 'Done') },
  { name: 'Timetable', path: 'agenda', act: after('Show as a timetable', /^\d\d:\d\d–\d\d:\d\d$/) },
  { name: 'Timetable at lunch', at: '2 12:35', path: 'agenda', act: after('Show as a timetable', /^12:40/) },
  { name: 'Session search', path: 'agenda', act: (page) => search(page, 'turniquet') },
  { name: 'My timeline', path: 'agenda?show=mine', act: sees('min walk') },
  {
    name: 'My timeline in the afternoon',
    at: '2 14:00',
    path: 'agenda?show=mine',
    act: (page) => expect(page.getByRole('timer')).toBeInViewport(),
  },
  { name: 'My list', path: 'agenda?show=mine', act: after('Show as a list', 'CME h') },
  {
    name: 'Nothing planned',
    as: 'staff',
    path: 'agenda?show=mine',
    prepare: answers({ '/agenda': [] }),
    act: sees('Nothing planned'),
  },
  { name: 'Resolve clashes', path: 'agenda/clashes', act: sees('Keep both') },
  { name: 'Free time', path: 'agenda?show=mine', act: after(/in your tracks fit/, 'Free time') },
  { name: 'Workshop', abroad: true, path: starred('Tourniquet conversion lab'), act: sees('Show on map') },
  {
    name: 'Session with a note',
    path: starred('Mass-casualty triage'),
    act: (page) => page.getByRole('textbox').focus(),
  },
  { name: 'Speaker', path: 'speakers/Nkechi%20Adeyemi', act: sees(/\d sessions/) },
  { name: 'Notes', path: 'notes', act: sees('Halden') },
  { name: 'No notes', as: 'staff', path: 'notes', act: sees('No notes yet') },
  {
    name: 'No clashes',
    as: 'staff',
    path: 'agenda/clashes',
    prepare: answers({ '/agenda': [] }),
    act: sees('No clashes'),
  },
  { name: 'Unknown session', path: 'sessions/gone', act: sees('not in the programme') },
  {
    name: 'Empty inbox',
    path: 'inbox',
    prepare: answers({ '/inbox': [] }),
    as: 'staff',
    act: sees('Nothing new'),
  },
  {
    name: 'Inbox',
    path: 'more',
    async act(page) {
      await dropWrites(page);
      await after('Inbox', 'New room')(page);
    },
  },
];
