import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import type {TurfPin} from '../../domain/api/search';
import type {Bounds} from '../../domain/rules/geo';
import type {IndexedTurf, ListedTurf} from '../turfIndex/indexedTurf';
import {findOffer, selectCandidateRows, type TurfFilter} from './filters';
import {serialiseOpenObject} from './response';
import {VISITS_PER_BATCH} from './scans';

function toPinFields({
  id,
  name,
  lat,
  lng,
}: ListedTurf): Omit<TurfPin, 'amount'> {
  return {id, name, lat, lng};
}

/** The JSON of each of `entries` that matches. All but its amount is serialised once per turf. */
function serialisePins(filter: TurfFilter, entries: IndexedTurf[]): string[] {
  const pins: string[] = [];
  for (const entry of entries) {
    const offer = findOffer(filter, entry);
    if (offer) {
      entry.pinJson ??= serialiseOpenObject(toPinFields(entry.turf));
      pins.push(`${entry.pinJson},"amount":${offer.amount}}`);
    }
  }
  return pins;
}

/**
 * One page of every pin in `bounds`, in chunks, because a city has thousands. It runs after the handler has
 * returned, so it sees the index as of the request or later.
 */
export async function* iteratePinPageJson(
  filter: TurfFilter,
  bounds: Bounds,
): AsyncGenerator<string> {
  const entries = filter.index.byLatitude.listEntries({
    rows: selectCandidateRows(filter),
    bounds,
  });
  let separator = '';
  yield '{"items":[';
  for (let index = 0; index < entries.length; index += VISITS_PER_BATCH) {
    const pins = serialisePins(
      filter,
      entries.slice(index, index + VISITS_PER_BATCH),
    );
    if (pins.length > 0) {
      yield separator + pins.join(',');
      separator = ',';
    }
    await yieldToEventLoop();
  }
  yield '],"nextCursor":null}';
}
