import type { Page } from '@playwright/test';
import { chooseDrawings } from '../support/chooseFile';
import { pavilion, rect } from '../support/drawings';
import { starVenue } from '../support/starVenue';
import type { Scene } from './scene';
import { provisionalPlan, sees } from './steps';

const floorPlan = { as: 'staff', path: 'staff/floor-plan' } as const;
const links = { as: 'staff', path: 'staff/floor-plan/links' } as const;
const drawn = (page: Page, label: string) =>
  page.frameLocator('iframe').getByText(label).filter({ visible: true }).first().waitFor();

export const scenes: Scene[] = [
  { ...floorPlan, name: 'Floor plan', act: (page) => drawn(page, 'Hall 1') },
  {
    ...floorPlan,
    name: 'Provisional floor plan',
    prepare: provisionalPlan,
    async act(page) {
      await page.getByRole('button', { name: 'Confirm this plan' }).waitFor();
      await drawn(page, 'Hall 1');
    },
  },
  {
    ...floorPlan,
    name: 'Floor plan preview',
    async act(page) {
      await chooseDrawings(page, starVenue());
      await drawn(page, 'Wing');
    },
  },
  {
    ...floorPlan,
    name: 'Floor plan problems',
    async act(page) {
      await chooseDrawings(page, [
        pavilion({ Booths: [rect('A01', 30, 13, 4, 4), rect('A02', 40, 1, 4, 4)] }),
      ]);
      await page.getByText('2 problems to fix').waitFor();
    },
  },
  { ...links, name: 'Linked places', act: sees('All are on the floor plan') },
  {
    ...links,
    name: 'Choosing a place',
    async act(page) {
      await page.getByRole('button', { name: /^Hall 1/ }).click();
      await page.getByText('Link by name').waitFor();
    },
  },
];
