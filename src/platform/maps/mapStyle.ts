import {PALETTES, type Palette} from '../../constants/theme';

/** Wider than a price pin, so that neighbouring markers do not overlap. */
export const CLUSTER_RADIUS = 72;
export const CLUSTER_MAX_ZOOM = 16;
/** All of India fits a phone screen. */
export const MIN_ZOOM = 3;
export const STREET_ZOOM = 14;
export const CAMERA_ANIMATION_MS = 300;

export const PIN_SOURCE_ID = 'turfs';
/** A layer of dots under the markers. Its rendered features are the markers in view. */
export const PIN_LAYER_ID = 'turf-dots';
export const PIN_DOT_RADIUS = 5;

interface MapTheme {
  styleUrl: string;
  palette: Palette;
}

export function getMapTheme(isDark: boolean): MapTheme {
  return isDark
    ? {styleUrl: 'mapbox://styles/mapbox/dark-v11', palette: PALETTES.dark}
    : {styleUrl: 'mapbox://styles/mapbox/streets-v12', palette: PALETTES.light};
}
