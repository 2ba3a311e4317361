import Car from 'iconsax-react-nativejs/dist/esm/Car';
import Drop from 'iconsax-react-nativejs/dist/esm/Drop';
import LampOn from 'iconsax-react-nativejs/dist/esm/LampOn';
import type {Facility} from '../../../domain/api/turfs';
import {createGlyph} from './glyphs';
import type {Glyph} from './Icon';

export const FACILITY_GLYPHS: Record<Facility, Glyph> = {
  floodlights: LampOn,
  parking: Car,
  changing_room: createGlyph(
    'M8.5 3.5 2.5 7l2 4.5 2.5-1v10h10v-10l2.5 1 2-4.5-6-3.5a3.6 3.6 0 0 1-7 0z',
  ),
  drinking_water: Drop,
  washroom: createGlyph(
    'M5 11.5v-8a1 1 0 0 1 1-1h4a1 1 0 0 1 1 1v8M4 11.5h16a6 6 0 0 1-5 6l1 4H7l1-4.4a6 6 0 0 1-4-5.6zM7.5 6h1',
  ),
};
