import type {Place} from '../../domain/api/catalog';
import {findNearestPoint, type Coordinates} from '../../domain/rules/geo';
import {listNeighbourhoods, type ListedPlace} from './majorCities';
import {listTowns} from './towns';

export const TOWNS = listTowns();
export const PLACES = [...TOWNS, ...listNeighbourhoods()];
export const MAIN_TOWN_BY_NAME = new Map(
  TOWNS.toReversed().map(town => [town.name, town]),
);

// A census village inside a city is a poor label for a position; its neighbourhood is better.
const LABEL_PLACES = PLACES.filter(
  place => place.population > 0 || place.city === place.name,
);

/** Adds the state to a town that shares its name with a better-known one. */
export function toPlace({name, city, state, lat, lng}: ListedPlace): Place {
  if (name === city && MAIN_TOWN_BY_NAME.get(name)?.state !== state) {
    const qualifiedName = `${name} (${state})`;
    return {name: qualifiedName, city: qualifiedName, lat, lng};
  }
  return {name, city, lat, lng};
}

export function findNearestPlace(point: Coordinates): Place {
  return toPlace(findNearestPoint(LABEL_PLACES, point)!);
}
