import type { Page } from '@playwright/test';
import { chooseFiles } from '../support/chooseFile';
import { logoFile } from '../support/exhibition';
import type { ReleaseServer } from '../support/releaseServer';
import type { Scene } from './scene';
import { fails, idOf, nothingPublished, press, sees } from './steps';

const firmWhere =
  (condition: string) =>
  async ({ db }: ReleaseServer) =>
    `exhibitors/${(await db('exhibitors').whereRaw(condition).orderBy('name').first('id')).id}`;

const search = (page: Page, query: string) => page.getByRole('searchbox').fill(query);
const openSegment = (name: string) => (page: Page) => press(page, name, 'tab');

export const scenes: Scene[] = [
  {
    name: 'Directory',
    path: 'exhibitors',
    act: (page) => page.locator('img').nth(3).waitFor({ state: 'attached' }),
  },
  { name: 'Directory search', path: 'exhibitors', act: (page) => search(page, 'batery') },
  {
    name: 'Directory without a match',
    path: async (congress) => `exhibitors?hall=${await idOf(congress, 'halls', { name: 'Hall 1' })}`,
    act: (page) => search(page, 'eclisse'),
  },
  { name: 'Directory filter', path: 'exhibitors', act: (page) => press(page, 'Category') },
  { name: 'Directory letters', path: 'exhibitors', act: (page) => press(page, 'A–Z') },
  {
    name: 'Directory not published',
    path: 'exhibitors',
    prepare: nothingPublished,
    act: sees('not yet published'),
  },
  {
    name: 'Directory not loaded',
    path: 'exhibitors',
    prepare: fails('/exhibitors'),
    act: sees('This could not be loaded'),
  },
  { name: 'Sponsors', path: 'exhibitors?segment=sponsors' },
  { name: 'Saved booths', path: 'exhibitors?segment=saved' },
  { name: 'No saved booths', as: 'staff', path: 'exhibitors?segment=saved' },
  { name: 'Exhibitor', path: firmWhere(`name like 'Halden%'`) },
  { name: 'Sponsor without a booth', path: firmWhere(`booths = '[]'`) },
  { name: 'Unknown exhibitor', path: 'exhibitors/gone' },
  {
    name: 'Shared stand',
    path: async (congress) => `stand?code=C12&hall=${await idOf(congress, 'halls', { name: 'Hall 2' })}`,
  },
  { name: 'My booth', as: 'rep', path: 'my-booth' },
  { name: 'My booth preview', as: 'rep', path: 'my-booth', act: openSegment('Preview') },
  { name: 'My booth requests', as: 'rep', path: 'my-booth', act: openSegment('Requests') },
  {
    name: 'My booth new logo',
    as: 'rep',
    path: 'my-booth',
    act: async (page) => chooseFiles(page, 'Replace logo', [await logoFile('new.png', 'teal')]),
  },
  {
    name: 'Staff logos',
    as: 'staff',
    path: 'staff/logos',
    async act(page) {
      const names = ['eclisse-diagnostics_logo.png', 'Corvane Ventilation.png', 'IMG_2041.png'];
      await chooseFiles(
        page,
        'Choose logo files',
        await Promise.all(names.map((name) => logoFile(name, 'teal'))),
      );
    },
  },
];
