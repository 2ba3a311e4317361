import type {TurfFields} from '../../domain/api/ownerTurfs';
import type {OpeningHours, Pitch} from '../../domain/rules/schedule';

/** In the order in which a new turf is entered. */
export const EDITOR_STEPS = [
  'name',
  'location',
  'sports',
  'pitches',
  'hours',
  'prices',
  'photos',
] as const;
export type EditorStep = (typeof EDITOR_STEPS)[number];

/** The editable fields of a turf, as typed. Photos are saved separately. */
export interface TurfValues extends Omit<
  TurfFields,
  'contactPhone' | 'openingHours' | 'pitches' | 'photoUrls' | 'status'
> {
  contactPhone: string;
  openingHours: OpeningHours;
  pitches: Pitch[];
}

export type TurfFieldName = keyof TurfValues;

export interface TurfEdit {
  /** The value of each field before the owner changed it. */
  baseValues: TurfValues;
  values: TurfValues;
}
