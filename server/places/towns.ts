import townData from './data/towns.json';
import {MAJOR_CITIES, type ListedPlace} from './majorCities';

/** A row of data/towns.json. `parentCity` is empty unless the town is part of a major city. */
export type TownRow = [
  name: string,
  lat: number,
  lng: number,
  population: number,
  stateIndex: number,
  parentCity: string,
  ...aliases: string[],
];

function parseTownRow(row: TownRow): ListedPlace {
  const [name, lat, lng, population, stateIndex, parentCity, ...aliases] = row;
  const state = townData.states[stateIndex] ?? '';
  return {name, city: parentCity || name, state, lat, lng, population, aliases};
}

/** Returns the major cities in their listed order, then every other town by population. */
export function listTowns(): ListedPlace[] {
  const towns = (townData.rows as TownRow[]).map(parseTownRow);
  const majorTowns = MAJOR_CITIES.map(({name, state, aliases}) => {
    const town = towns.find(
      candidate => candidate.name === name && candidate.state === state,
    );
    if (!town) {
      throw new Error(`towns.json has no row for ${name}, ${state}`);
    }
    town.aliases.push(...aliases);
    return town;
  });
  return [...new Set([...majorTowns, ...towns])];
}
