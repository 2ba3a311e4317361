// An owner's common steps, all made through the HTTP API.
import {getBody, type ApiClient} from './apiClient';
import {FRIDAY} from './clock';

type TurfRef = {id: string};

export const TWO_PITCHES = {
  pitches: [
    {id: 'north', name: 'North'},
    {id: 'south', name: 'South'},
  ],
};

export function getCalendar(owner: ApiClient, turf: TurfRef, date = FRIDAY) {
  return getBody(owner.get(`/owner/turfs/${turf.id}/calendar?date=${date}`));
}

export function requestBlock(owner: ApiClient, turf: TurfRef, fields: object) {
  return owner.post(`/owner/turfs/${turf.id}/blocks`, {
    reason: 'Maintenance',
    ...fields,
  });
}

export function requestCounterBooking(
  owner: ApiClient,
  turf: TurfRef,
  fields: object,
) {
  return owner.post(`/owner/turfs/${turf.id}/counter-bookings`, {
    customerName: 'Imran',
    ...fields,
  });
}

/** Returns the first week's block. */
export async function bookAtCounter(
  owner: ApiClient,
  turf: TurfRef,
  fields: object,
) {
  return (await getBody(requestCounterBooking(owner, turf, fields))).blocks[0];
}

export function createClosure(owner: ApiClient, turf: TurfRef, fields: object) {
  return getBody(
    owner.post(`/owner/turfs/${turf.id}/closures`, {reason: 'Rain', ...fields}),
  );
}

export function getPayouts(owner: ApiClient, query = '') {
  return getBody(owner.get(`/owner/payouts?${query}`));
}

export async function getTurfStatus(owner: ApiClient, turf: TurfRef) {
  return (await getBody(owner.get(`/owner/turfs/${turf.id}`))).status;
}
