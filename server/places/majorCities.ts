import type {Place} from '../../domain/api/catalog';
import majorCityData from './data/majorCities.json';

export interface ListedPlace extends Place {
  state: string;
  /** 0 when unknown. */
  population: number;
  aliases: string[];
}

type NeighbourhoodRow = [
  name: string,
  lat: number,
  lng: number,
  ...aliases: string[],
];

/** Ranks a neighbourhood above a small town of the same name and below a large city. */
const NEIGHBOURHOOD_POPULATION = 300_000;

/** The cities that the place picker offers first, in order. */
export const MAJOR_CITIES = majorCityData.cities;

export function listNeighbourhoods(): ListedPlace[] {
  return MAJOR_CITIES.flatMap(({name: city, state, neighbourhoods}) =>
    (neighbourhoods as NeighbourhoodRow[]).map(
      ([name, lat, lng, ...aliases]) => ({
        name,
        city,
        state,
        lat,
        lng,
        population: NEIGHBOURHOOD_POPULATION,
        aliases,
      }),
    ),
  );
}
