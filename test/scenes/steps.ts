import { join } from 'node:path';
import { SERVER_HEADER } from '@brassard/domain/sync/documents';
import type { Page, Route } from '@playwright/test';
import { shown } from '../support/browserTest';
import type { ReleaseServer } from '../support/releaseServer';
import type { Scene, Step } from './scene';

const WEB_BUILD = `${import.meta.dirname}/../../app/dist`;

export const press = (page: Page, name: string | RegExp, role: 'button' | 'radio' | 'tab' = 'button') =>
  page.getByRole(role, { name }).first().click();

export const sees = (text: string | RegExp) => (page: Page) => shown(page, text).first().waitFor();

export const scrollsTo = (heading: string) => (page: Page) =>
  page.getByRole('heading', { name: heading }).evaluate((element) => element.scrollIntoView());

export const idOf = async ({ db }: ReleaseServer, table: string, where: object): Promise<string> =>
  (await db(table).where(where).first('id')).id;

export const answer = (route: Route, json: unknown, status = 200) =>
  route.fulfill({ json, status, headers: { [SERVER_HEADER]: '1' } });

/** Has the server seem to give these answers, by path. */
export const answers =
  (bodies: Record<string, unknown>): Step =>
  async (page, { url }) => {
    for (const [path, json] of Object.entries(bodies)) {
      await page.route(url + path, (route) => answer(route, json));
    }
  };

const SERVER_FAULT = { code: 'internal', message: 'Something went wrong on our side. Try again.' };

export const fails =
  (path: string): Step =>
  async (page, { url }) => {
    await page.route(url + path, (route) => answer(route, SERVER_FAULT, 500));
    // Other scenes change the same account, and each new try would put the skeleton back.
    await page.routeWebSocket('**/chat', (socket) =>
      socket
        .connectToServer()
        .onMessage((frame) => String(frame).includes('"changed"') || socket.send(frame)),
    );
  };

/** A scene of the skeleton that shows while the server has not answered this path. */
export const waitingFor = (path: string): Pick<Scene, 'staysLoading' | 'prepare' | 'act'> => ({
  staysLoading: true,
  prepare: (page, { url }) => page.route(url + path, () => {}),
  async act(page) {
    await page.getByRole('tab', { name: 'Home' }).waitFor();
    await page.getByRole('progressbar').locator('div').first().waitFor();
  },
});

export const provisionalPlan = answers({
  '/venue': { version: null, provisional: true, decidedAt: null, boothLinks: [] },
});

export const nothingPublished = answers({
  '/sessions': [],
  '/exhibitors': [],
  '/agenda': [],
  '/meetings': [],
});

export const delegatesStars = ({ db }: ReleaseServer) =>
  db('agendaItems')
    .join('delegates', 'delegates.id', 'delegateId')
    .where({ name: 'Amara Okonjo' })
    .select('sessionId');

/** The app's own files stay at hand, as its service worker keeps them. */
export async function goOffline(page: Page): Promise<void> {
  await page.route('**/app/**/*.js', (route, request) =>
    route.fulfill({ path: join(WEB_BUILD, new URL(request.url()).pathname.replace('/app/', '')) }),
  );
  await page.context().setOffline(true);
}
