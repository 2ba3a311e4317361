import type {Random} from '../random';
import type {Camera, Sprite, Viewpoint} from './camera';
import type {Lighting} from './lighting';
import type {Markup} from './svg';

/** What stays the same in every picture of one venue. */
export interface VenueStyle {
  accent: string;
  grass: string;
  court: [surface: string, surround: string];
  badmintonMat: string;
  scenery: 'skyline' | 'hills';
  hasPalms: boolean;
}

export interface Scene {
  camera: Camera;
  lighting: Lighting;
  style: VenueStyle;
  random: Random;
}

export interface Size {
  halfLength: number;
  halfWidth: number;
}

export interface Layers {
  /** Painted before every sprite. */
  surfaces: Markup;
  sprites: Sprite[];
}

/** A sport's playing area and its camera viewpoints. */
export interface Subject {
  viewpoints: Viewpoint[];
  drawLayers(scene: Scene): Layers;
}

const ACCENTS = [
  '#c6ea5a',
  '#ff7a45',
  '#2f7bf0',
  '#ffc933',
  '#e8445a',
  '#7a6cf0',
];
const GRASS_COLOURS = ['#3fa548', '#4fae3d', '#2f9e57', '#5cb043'];
const MAT_COLOURS = ['#1f9a5c', '#2577d4', '#139a86', '#5a55c8'];
const COURT_COLOURS: VenueStyle['court'][] = [
  ['#2577d4', '#ee8046'],
  ['#139a86', '#1d5f7c'],
  ['#6558d3', '#2c9fb0'],
  ['#d65a45', '#2c7f6b'],
  ['#239c5e', '#c2593f'],
];

export function createVenueStyle(
  random: Random,
  hasPalms: boolean,
): VenueStyle {
  return {
    accent: random.pickItem(ACCENTS),
    grass: random.pickItem(GRASS_COLOURS),
    court: random.pickItem(COURT_COLOURS),
    scenery: random.nextBoolean(0.7) ? 'skyline' : 'hills',
    badmintonMat: random.pickItem(MAT_COLOURS),
    hasPalms,
  };
}
