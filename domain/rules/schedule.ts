import type {Weekday} from './time';

export interface DayHours {
  open: string;
  close: string;
}

/** A weekday with no entry is closed. */
export type OpeningHours = Partial<Record<Weekday, DayHours | null>>;

export interface Pitch {
  id: string;
  name: string;
  size?: string | null;
  /** Absent or null: every sport of the turf. */
  sports?: string[] | null;
}

export interface PriceBand {
  sport: string;
  weekdays: number[];
  from: string;
  to: string;
  pricePerHour: number;
  pitchId?: string | null;
}

/** The fields of a turf that determine its slots and prices. */
export interface TurfSchedule {
  sports: string[];
  pitches: Pitch[];
  openingHours: OpeningHours;
  slotMinutes: number;
  pricePerHourBySport: Record<string, number>;
  priceBands: PriceBand[];
}

/** Without `sport`, returns every pitch. */
export function listPitchesForSport(
  turf: Pick<TurfSchedule, 'sports' | 'pitches'>,
  sport?: string,
): Pitch[] {
  if (sport === undefined) {
    return turf.pitches;
  }
  if (!turf.sports.includes(sport)) {
    return [];
  }
  return turf.pitches.filter(
    pitch => !pitch.sports || pitch.sports.includes(sport),
  );
}

/** The turf's pitches and price bands without any reference to a sport outside `sports`. */
export function restrictToSports(
  turf: Pick<TurfSchedule, 'pitches' | 'priceBands'>,
  sports: string[],
): Pick<TurfSchedule, 'pitches' | 'priceBands'> {
  return {
    pitches: turf.pitches.map(pitch => ({
      ...pitch,
      sports: pitch.sports?.filter(sport => sports.includes(sport)) ?? null,
    })),
    priceBands: turf.priceBands.filter(band => sports.includes(band.sport)),
  };
}
