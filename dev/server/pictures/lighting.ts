import {mixColours} from './svg';

export interface Lighting {
  timeOfDay: 'day' | 'dusk' | 'night';
  sky: [zenith: string, middle: string, horizon: string];
  cloud: string;
  /** The colour of the nearest buildings and hills. */
  silhouette: string;
  /** Unlit objects are blended towards `ambient` by `darkness`. */
  ambient: string;
  darkness: number;
  /** Metres of shadow for each metre of height. */
  shadowLength: number;
}

const DAY = {
  timeOfDay: 'day',
  cloud: '#ffffff',
  ambient: '#0f3d4a',
  darkness: 0,
  shadowLength: 0.8,
} as const;
const DUSK = {timeOfDay: 'dusk', darkness: 0.55, shadowLength: 1.9} as const;
const NIGHT = {timeOfDay: 'night', darkness: 0.76, shadowLength: 0.9} as const;

/** Consecutive entries differ in time of day. */
export const LIGHTINGS: Lighting[] = [
  {
    ...NIGHT,
    sky: ['#060b26', '#13235a', '#35529c'],
    cloud: '#2a4080',
    silhouette: '#111c47',
    ambient: '#061029',
  },
  {...DAY, sky: ['#2f8fe6', '#7cc4f5', '#dff3fb'], silhouette: '#7ba3c9'},
  {
    ...DUSK,
    sky: ['#3b2c7a', '#d9608a', '#ffc078'],
    cloud: '#ffb09a',
    silhouette: '#4d2f6b',
    ambient: '#22173f',
  },
  {
    ...DAY,
    sky: ['#4fb2d8', '#b4e2e4', '#fff1c9'],
    silhouette: '#84adb5',
    shadowLength: 1.5,
  },
  {
    ...NIGHT,
    sky: ['#03141c', '#083445', '#1c7078'],
    cloud: '#14525f',
    silhouette: '#072936',
    ambient: '#03141c',
  },
  {
    ...DUSK,
    sky: ['#1f4a78', '#ea8f5c', '#ffd983'],
    cloud: '#ffd0a0',
    silhouette: '#5b4358',
    ambient: '#241c30',
  },
  {
    ...NIGHT,
    sky: ['#120a30', '#382070', '#9a4f9e'],
    cloud: '#63388c',
    silhouette: '#21134a',
    ambient: '#100a2b',
  },
  {
    ...DAY,
    sky: ['#6aa5e8', '#c9c8ee', '#ffdcc2'],
    silhouette: '#8f93c0',
    shadowLength: 2,
  },
];

/** The colour of an object outside the floodlights. */
export function getUnlitColour(
  {ambient, darkness}: Lighting,
  colour: string,
): string {
  return mixColours(colour, ambient, darkness);
}

/** The colour of an object on the pitch. */
export function getLitColour(
  {ambient, darkness}: Lighting,
  colour: string,
): string {
  return mixColours(colour, ambient, darkness * 0.16);
}
