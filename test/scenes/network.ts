import type { Page } from '@playwright/test';
import type { ReleaseServer } from '../support/releaseServer';
import type { Scene } from './scene';
import { answers, fails, goOffline, idOf, press, sees, waitingFor } from './steps';

const personId = (congress: ReleaseServer, name: string) => idOf(congress, 'delegates', { name });

/** Offline, so that nothing done in the scene reaches the database. */
async function openChat(page: Page): Promise<void> {
  await goOffline(page);
  await press(page, 'Ingrid Solheim');
}

const CHATS = 'network?section=chats';
const MEETINGS = 'network?section=meetings';

export const scenes: Scene[] = [
  { name: 'Matches', path: 'network' },
  { name: 'Matches loading', path: 'network', ...waitingFor('/matches') },
  {
    name: 'Matches not loaded',
    path: 'network',
    prepare: fails('/matches'),
    act: sees('could not be loaded'),
  },
  { name: 'No matches', path: 'network', prepare: answers({ '/matches': [] }), act: sees('No matches yet') },
  {
    name: 'No connections',
    as: 'staff',
    path: 'network?section=connections',
    prepare: answers({ '/connections': [] }),
    act: sees('No connections yet'),
  },
  { name: 'Connections', path: 'network?section=connections' },
  {
    name: 'Find people',
    path: 'people',
    async act(page) {
      await page.getByRole('searchbox').fill('institute');
      await page.getByText('Other delegates').waitFor();
    },
  },
  { name: 'Person', path: async (congress) => `people/${await personId(congress, 'Rafael Moura')}` },
  {
    name: 'Person at a booth',
    path: async (congress) => `people/${await personId(congress, 'Hana Takeda')}`,
    act: sees('Represents'),
  },
  {
    name: 'Connected person',
    path: async (congress) => `people/${await personId(congress, 'Ingrid Solheim')}`,
  },
  { name: 'Unknown person', path: `people/${crypto.randomUUID()}`, act: sees('not available') },
  { name: 'Chats', path: CHATS },
  { name: 'No chats', path: CHATS, prepare: answers({ '/threads': [] }), act: sees('No chats yet') },
  {
    name: 'Chat offline',
    path: CHATS,
    async act(page) {
      await openChat(page);
      await page.getByRole('textbox', { name: 'Message' }).fill('I may be five minutes late.');
      await press(page, /^Send$/);
      await page.getByText('Waiting to send').waitFor();
    },
  },
  {
    name: 'Chat options',
    path: CHATS,
    async act(page) {
      await openChat(page);
      await press(page, 'More options');
    },
  },
  {
    name: 'Report a message',
    path: CHATS,
    async act(page) {
      await openChat(page);
      await press(page, /^Perfect/);
      await press(page, 'Report message');
      await sees('What is wrong?')(page);
    },
  },
  { name: 'Meetings', path: MEETINGS },
  { name: 'Meeting', path: MEETINGS, act: (page) => press(page, 'Ingrid Solheim') },
  {
    name: 'New meeting',
    path: async (congress) => `meetings/new?invitee=${await personId(congress, 'Omar Haddad')}`,
    act: (page) => page.getByRole('radiogroup', { name: 'both free' }).getByRole('radio').first().click(),
  },
  { name: 'No meetings', as: 'staff', path: MEETINGS },
  { name: 'Hidden and blocked', path: 'hidden-and-blocked' },
  { name: 'Reports', as: 'staff', path: 'staff/reports' },
  { name: 'Deciding a report', as: 'staff', path: 'staff/reports', act: (page) => press(page, 'Decide') },
];
