import type {Place} from '../../domain/api/catalog';
import {getDistanceKm} from '../../domain/rules/geo';
import {isOverlapping} from '../../domain/rules/time';
import {MAJOR_CITIES, type ListedPlace} from './majorCities';
import {createNameMatcher, type Match} from './nameIndex';
import {listPhrases} from './phrases';
import {MAIN_TOWN_BY_NAME, PLACES, TOWNS, toPlace} from './placeList';

const SCORE_PER_POPULATION_DIGIT = 0.2;
const MIN_RANKED_POPULATION = 5000;
/** Results that score below this fraction of the best one are left out. */
const MIN_RELATIVE_SCORE = 0.6;
const MIN_CITY_POPULATION = 50_000;
const CITY_REGION_KM = 40;

interface Gazetteer {
  /** Returns the places that `query` names, best first. A blank query lists the major cities. */
  searchPlaces(query: string): Place[];
}

function getPopulationScore({population}: ListedPlace): number {
  return (
    SCORE_PER_POPULATION_DIGIT *
    Math.log10(Math.max(population, MIN_RANKED_POPULATION))
  );
}

/** A place's city or state adds to its score when other words of the query name it. */
function getContextScore(match: Match, contextMatch?: Match): number {
  return contextMatch && !isOverlapping(match.phrase, contextMatch.phrase)
    ? contextMatch.score
    : 0;
}

/** An address ends with its city, so this is the last city that the query names in full. */
function findAddressCity(
  matches: Map<ListedPlace, Match>,
): ListedPlace | undefined {
  return [...matches]
    .filter(
      ([{name, city, population}, {isExact, phrase}]) =>
        isExact &&
        !phrase.isStreetName &&
        name === city &&
        population >= MIN_CITY_POPULATION,
    )
    .sort(
      ([, first], [, second]) => second.phrase.end - first.phrase.end,
    )[0]?.[0];
}

/** Positive for a place in the region of the address's city, and negative for one outside it. */
function getRegionSign(place: ListedPlace, addressCity: ListedPlace): number {
  return getDistanceKm(place, addressCity) <= CITY_REGION_KM ? 1 : -1;
}

function createGazetteer(): Gazetteer {
  const stateByName = new Map(
    TOWNS.map(({state}) => [state, {name: state, aliases: []}]),
  );
  const matchPlaces = createNameMatcher(PLACES);
  const matchStates = createNameMatcher([...stateByName.values()]);

  function rankPlaces(query: string): ListedPlace[] {
    const phrases = listPhrases(query);
    const placeMatches = matchPlaces(phrases);
    const stateMatches = matchStates(phrases);
    const addressCity = findAddressCity(placeMatches);
    const results = [...placeMatches]
      .map(([place, match]) => {
        const city = MAIN_TOWN_BY_NAME.get(place.city);
        const state = stateByName.get(place.state);
        const cityScore = getContextScore(
          match,
          city && placeMatches.get(city),
        );
        const regionScore = addressCity
          ? getRegionSign(place, addressCity) *
            getContextScore(match, placeMatches.get(addressCity))
          : 0;
        const score =
          match.score +
          getPopulationScore(place) +
          (cityScore || regionScore) +
          getContextScore(match, state && stateMatches.get(state));
        return {place, score};
      })
      .sort((first, second) => second.score - first.score);
    const minScore = MIN_RELATIVE_SCORE * (results[0]?.score ?? 0);
    return results
      .filter(({score}) => score >= minScore)
      .map(({place}) => place);
  }

  return {
    searchPlaces(query) {
      const results = query.trim()
        ? rankPlaces(query)
        : TOWNS.slice(0, MAJOR_CITIES.length);
      return results.map(toPlace);
    },
  };
}

let gazetteer: Gazetteer | undefined;

/** Builds the index on first use. */
export function getGazetteer(): Gazetteer {
  gazetteer ??= createGazetteer();
  return gazetteer;
}
