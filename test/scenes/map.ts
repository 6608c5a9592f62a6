import type { Page } from '@playwright/test';
import { mapOn, reloadWithoutWebGl } from '../support/map';
import type { ReleaseServer } from '../support/releaseServer';
import type { Scene } from './scene';

type Step = (page: Page) => Promise<unknown>;

const press =
  (name: string, role: 'button' | 'radio' = 'button'): Step =>
  (page) =>
    page.getByRole(role, { name }).first().click();

const onMap = (name: string, path: Scene['path'], ...steps: Step[]): Scene => ({
  name,
  path,
  async act(page) {
    for (const step of steps) await step(page);
    await mapOn(page).atRest();
  },
});

const halden = async ({ db }: ReleaseServer) =>
  `map?exhibitor=${(await db('exhibitors').where({ name: 'Halden Haemostatics' }).first()).id}`;

export const scenes: Scene[] = [
  onMap('Ground floor', 'map'),
  onMap('Level 1', 'map', press('Level 1', 'radio')),
  onMap('Level 2', 'map', press('Level 2', 'radio')),
  onMap('Show booth', halden),
  onMap('Written steps', halden, press('min ·'), press('Show all')),
  onMap('Hall with sessions', 'map', press('Auditorium')),
  onMap('Hall with booths', 'map', press('Hall 2')),
  onMap('Route across levels', 'map', press('Level 2', 'radio'), press('Boardroom'), press('Directions')),
  onMap('My day on the map', 'map', press('My day')),
  onMap('Nearest toilets', 'map', press('Toilets')),
  onMap('Tour', 'map', press('Saved'), press('Plan my walk')),
  onMap('Unknown link', 'map?session=gone'),
  {
    name: 'Map search',
    path: 'map',
    async act(page) {
      await page.getByRole('searchbox').fill('hal');
      await page.getByRole('button', { name: 'Halden' }).waitFor();
    },
  },
  {
    name: 'Without WebGL',
    path: 'map',
    async act(page) {
      await reloadWithoutWebGl(page);
      await page.getByText('The 3D map cannot be shown').waitFor();
    },
  },
];
