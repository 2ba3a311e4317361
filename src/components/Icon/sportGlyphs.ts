import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import {createGlyph} from './glyphs';
import type {Glyph} from './Icon';

const SPORT_PATHS = {
  football:
    'M12 2.5a9.5 9.5 0 1 0 0 19 9.5 9.5 0 0 0 0-19zM12 8.2l3.6 2.6-1.4 4.3H9.8l-1.4-4.3zM12 8.2V5M9 3l3 2 3-2M15.6 10.8l3.1-1M19.6 6.4l-.9 3.4 2.8 2.3M14.2 15.1l1.9 2.6M19.7 17.5l-3.6.2-1.2 3.3M9.8 15.1l-1.9 2.6M9.1 21l-1.2-3.3-3.6-.2M8.4 10.8l-3.1-1M2.5 12.1l2.8-2.3-.9-3.4',
  futsal:
    'M2.5 20V6A1.5 1.5 0 0 1 4 4.5h16A1.5 1.5 0 0 1 21.5 6v14M2.5 9h19M7.2 4.5V13M12 4.5V11M16.8 4.5V13M12 14a3.2 3.2 0 1 0 0 6.4 3.2 3.2 0 0 0 0-6.4z',
  cricket:
    'm13.6 6.8 3.6 3.6-10 10c-1.9.9-4.5-1.7-3.6-3.6zM15.4 8.6 21 3M18.5 16a2.5 2.5 0 1 0 0 5 2.5 2.5 0 0 0 0-5z',
  box_cricket:
    'M7.5 2.5h9a5 5 0 0 1 5 5v9a5 5 0 0 1-5 5h-9a5 5 0 0 1-5-5v-9a5 5 0 0 1 5-5zM8.5 17.5v-8M12 17.5v-8M15.5 17.5v-8M8.2 6.8H11M13 6.8h2.8',
  badminton:
    'M9 17h6v1.5a3 3 0 0 1-6 0zM9 17 4.5 5.5l4-1.5M15 17l4.5-11.5-4-1.5M11 17 8.5 4 12 2.5 15.5 4 13 17M7.2 12.5h9.6',
};

const SPORT_GLYPHS = new Map(
  Object.entries(SPORT_PATHS).map(([code, pathData]) => [
    code,
    createGlyph(pathData),
  ]),
);

/** A sport added after this release gets a trophy. */
export function getSportGlyph(sportCode: string): Glyph {
  return SPORT_GLYPHS.get(sportCode) ?? Cup;
}
