import type {Page} from '../../domain/api/fields';
import type {FreeTime, TurfCard} from '../../domain/api/turfs';
import {toIso, toIstDate} from '../../domain/rules/time';
import {toTurfCardResponse} from '../turfs/response';
import {createRunSearch, type TurfFilter} from './filters';
import {listSuggestedRuns, type FreeRun} from './freeRuns';
import type {SearchResult} from './search';

export function toFreeTimeResponse({
  sport,
  start,
  end,
  dayStart,
  amount,
}: FreeRun): FreeTime {
  return {
    sport,
    start: toIso(start),
    end: toIso(end),
    gridDate: toIstDate(dayStart),
    amount,
  };
}

/** A card's times are all for one sport: the one searched for, or else the turf's first. */
function listCardTimes(
  filter: TurfFilter,
  {entry, run}: SearchResult,
  freeTimeCount: number,
): FreeTime[] | undefined {
  if (freeTimeCount === 0 || entry.turf.ownerId === filter.callerId) {
    return undefined;
  }
  const sport = run?.sport ?? filter.sport ?? entry.turf.sports[0];
  const search = createRunSearch(filter, entry, sport);
  return listSuggestedRuns(search, run?.start ?? filter.now, freeTimeCount).map(
    toFreeTimeResponse,
  );
}

/** The JSON of `fields` without its closing brace, so that more fields can be appended. */
export function serialiseOpenObject(fields: object): string {
  return JSON.stringify(fields).slice(0, -1);
}

/** The JSON of a page of turf cards. The fields that no search changes are serialised once per turf. */
export function serialiseCardPage(
  publicUrl: string,
  filter: TurfFilter,
  {items, nextCursor}: Page<SearchResult>,
  freeTimeCount: number,
): Buffer {
  const cards = items.map(result => {
    const {entry, distanceKm, run} = result;
    entry.cardJson ??= serialiseOpenObject(
      toTurfCardResponse(publicUrl, entry.turf),
    );
    const searchFields: Partial<TurfCard> = {
      distanceKm: Math.round(distanceKm * 100) / 100,
      match: run && toFreeTimeResponse(run),
      freeTimes: listCardTimes(filter, result, freeTimeCount),
    };
    return `${entry.cardJson},${JSON.stringify(searchFields).slice(1)}`;
  });
  return Buffer.from(
    `{"items":[${cards.join(',')}],"nextCursor":${JSON.stringify(nextCursor)}}`,
  );
}
