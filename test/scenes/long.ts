import type { Scene, Step } from './scene';
import { idOf } from './steps';

const LONGER = {
  'Amara Okonjo': 'Maria-Alexandrina Wolfeschlegelsteinhausenbergerdorff de Sá',
  'Ingrid Solheim': 'Александра Константинопольская',
  'Tomasz Wójcik': 'عبد الرحمن بن خالد',
  'Eero Lahtinen': '王秀英',
  'Halden Haemostatics': 'Aachener Gesellschaft für Notfallblutstillungstechnik mbH',
  'Field ultrasound':
    'Point-of-care ultrasound by non-physician medics in prolonged field care at high altitude and in the cold: ' +
    'results of a multinational, prospective, randomised trial, and what they mean for our training',
};

const withLongNames: Step = (page, { url }) =>
  page.route(`${url}/{me,sessions,exhibitors,connections,meetings,threads}`, async (route) => {
    const response = await route.fetch();
    const body = Object.entries(LONGER).reduce(
      (text, [name, longer]) => text.replaceAll(name, longer),
      await response.text(),
    );
    await route.fulfill({ response, body });
  });

const paths: Record<string, Scene['path']> = {
  Home: '',
  Programme: 'agenda',
  Timeline: 'agenda?show=mine',
  Session: async (congress) => `sessions/${await idOf(congress, 'sessions', { title: 'Field ultrasound' })}`,
  Sponsors: 'exhibitors?segment=sponsors',
  Connections: 'network?section=connections',
  Badge: 'badge',
};

export const scenes: Scene[] = Object.entries(paths).map(([screen, path]) => ({
  name: `${screen} with long names`,
  path,
  prepare: withLongNames,
}));
