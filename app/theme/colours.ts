export type Tone = 'plum' | 'green' | 'navy' | 'amber' | 'red' | 'muted';

const light = {
  plum: '#86305F',
  plumTint: '#F6ECF1',
  green: '#146C43',
  greenTint: '#E6F2EB',
  navy: '#27358C',
  navyTint: '#EDEFFA',
  amber: '#8A4B00',
  amberTint: '#FDF1DE',
  red: '#B3261E',
  redTint: '#FCEBEA',
  muted: '#665F64',
  mutedTint: '#F2EEF0',
  /** Text on a surface filled with one of the tones. */
  onTone: '#FFFFFF',
  bar: '#86305F',
  onBar: '#FFFFFF',
  onBarMuted: '#F0D9E6',
  page: '#FCFAFB',
  card: '#FFFFFF',
  line: '#E9E4E7',
  ink: '#21161D',
  scrim: 'rgba(23, 16, 21, 0.5)',
};

export type Colours = typeof light;
export type ColourName = keyof Colours;

const dark: Colours = {
  plum: '#E9A6CB',
  plumTint: '#3D2333',
  green: '#7FD6A5',
  greenTint: '#173325',
  navy: '#B1BAF7',
  navyTint: '#222747',
  amber: '#F5C078',
  amberTint: '#3B2A10',
  red: '#F5A9A3',
  redTint: '#421C1A',
  muted: '#B3A8AF',
  mutedTint: '#30262D',
  onTone: '#21161D',
  bar: '#55203E',
  onBar: '#FFFFFF',
  onBarMuted: '#F0D9E6',
  page: '#171015',
  card: '#241B21',
  line: '#3A2F36',
  ink: '#F5EEF2',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const schemes = { light, dark };
export type Scheme = keyof typeof schemes;

const MONOGRAM_TONES = ['plum', 'green', 'navy', 'amber'] as const;

/** The same name always gets the same tone. */
export const toneOfName = (name: string): Tone =>
  MONOGRAM_TONES[[...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % MONOGRAM_TONES.length] ??
  'plum';
