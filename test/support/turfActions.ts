import type {TurfCard} from '../../domain/api/turfs';
import {getBody, type ApiClient} from './apiClient';
import {requestBlock} from './ownerActions';
import type {TestServer} from './server';
import {DEFAULT_TURF} from './serverActions';

const KM_PER_DEGREE_OF_LATITUDE = 111.195;

type Query = Record<string, string | number | undefined>;

export function buildQueryString(query: Query) {
  const entries = Object.entries(query).filter(
    ([, value]) => value !== undefined,
  );
  return new URLSearchParams(
    entries.map(([name, value]) => [name, String(value)] as [string, string]),
  ).toString();
}

/** The position `distanceKm` north of DEFAULT_TURF, where searches start. */
export function getPositionAt(distanceKm: number) {
  return {
    lat: DEFAULT_TURF.lat + distanceKm / KM_PER_DEGREE_OF_LATITUDE,
    lng: DEFAULT_TURF.lng,
  };
}

export function requestSearch(
  user: ApiClient,
  query: Query = {},
  path = '/turfs',
) {
  return user.get(
    `${path}?${buildQueryString({...getPositionAt(0), ...query})}`,
  );
}

export async function searchTurfs(
  user: ApiClient,
  query: Query = {},
): Promise<TurfCard[]> {
  return (await getBody(requestSearch(user, query))).items;
}

export async function searchTurfNames(user: ApiClient, query: Query = {}) {
  return (await searchTurfs(user, query)).map(card => card.name as string);
}

export function editTurf(owner: ApiClient, turf: {id: string}, edit: object) {
  return owner.patch(`/owner/turfs/${turf.id}`, edit);
}

export function blockSlots(
  owner: ApiClient,
  turf: {id: string},
  fields: {start: string; end: string; pitchId?: string},
) {
  return getBody(requestBlock(owner, turf, fields));
}

export function retireSport({db}: TestServer, code: string) {
  db.run('UPDATE sports SET active = 0 WHERE code = ?', code);
}

export function buildPrices(
  baseRupees: number,
  fridayEveningRupees = baseRupees,
) {
  return {
    pricePerHourBySport: {football: baseRupees * 100},
    priceBands: [
      {
        sport: 'football',
        weekdays: [5],
        from: '18:00',
        to: '23:00',
        pricePerHour: fridayEveningRupees * 100,
      },
    ],
  };
}
