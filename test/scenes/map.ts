import { mapOn, reloadWithoutWebGl } from '../support/map';
import type { ReleaseServer } from '../support/releaseServer';
import type { Scene, Step } from './scene';
import { idOf, press, provisionalPlan, sees } from './steps';

const tap =
  (name: string, role?: 'radio'): Step =>
  (page) =>
    press(page, name, role);

const onMap = (name: string, path: Scene['path'], ...steps: Step[]): Scene => ({
  name,
  path,
  async act(page, congress) {
    await mapOn(page).atRest();
    for (const step of steps) await step(page, congress);
  },
});

const halden = async (congress: ReleaseServer) =>
  `map?exhibitor=${await idOf(congress, 'exhibitors', { name: 'Halden Haemostatics' })}`;

export const scenes: Scene[] = [
  onMap('Ground floor', 'map'),
  onMap('Level 1', 'map', tap('Level 1', 'radio')),
  onMap('Level 2', 'map', tap('Level 2', 'radio')),
  onMap('Show booth', halden),
  onMap('Written steps', halden, tap('min ·'), tap('Show all')),
  onMap('One step', halden, tap('min ·'), tap('Next step'), tap('Next step')),
  onMap('Keyboard on the map', halden, (page) => mapOn(page).canvas.focus()),
  onMap('Hall with sessions', 'map', tap('Auditorium')),
  onMap('Hall with booths', 'map', tap('Hall 2')),
  onMap('Route across levels', 'map', tap('Level 2', 'radio'), tap('Boardroom'), tap('Directions')),
  onMap('My day on the map', 'map', tap('My day')),
  onMap('Nearest toilets', 'map', tap('Toilets')),
  onMap('Tour', 'map', tap('Saved'), tap('Plan my walk')),
  { ...onMap('Provisional map', halden, sees('Provisional floor plan')), prepare: provisionalPlan },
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
