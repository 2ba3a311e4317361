import fc from 'fast-check';
import {getOutcome} from '../support/apiClient';
import {
  requestBlock,
  requestCounterBooking,
  TWO_PITCHES,
} from '../support/ownerActions';
import {buildDailyHours, DEFAULT_TURF} from '../support/serverActions';
import {editTurf} from '../support/turfActions';
import {defineBookingStep} from './playerSteps';
import {getVenue, NIGHT_BAND, VENUES} from './state';
import {
  anyOwnerIndex,
  anyRecentIndex,
  anyRun,
  buildRunFields,
  defineStep,
  pickRecent,
} from './step';

/** Each edit also undoes the previous one, so that a turf stays bookable for most of a run. */
const TURF_EDITS = [
  {},
  {pricePerHourBySport: {football: 79_900}},
  {pricePerHourBySport: {football: 100}},
  {priceBands: [{...NIGHT_BAND, from: '22:15'}]},
  {openingHours: buildDailyHours('05:00', '23:00')},
  {openingHours: buildDailyHours('00:00', '00:00')},
  {slotMinutes: 60},
  {cancelWindowHours: 0},
  {cancelWindowHours: 720},
  {pitches: [{name: 'Centre'}]},
  {pitches: [...TWO_PITCHES.pitches, {name: 'East'}]},
  {status: 'draft'},
];

const targetFields = {ownerIndex: anyOwnerIndex, run: anyRun};

export const ownerSteps = [
  defineStep('block', 3, targetFields, async (state, {ownerIndex, run}) => {
    const {owner, turf} = await getVenue(state, ownerIndex);
    const request = requestBlock(
      owner,
      turf,
      buildRunFields(state, ownerIndex, run),
    );
    const {status, body} = await request;
    if (status === 201) {
      state.blocks.push({id: body.id, ownerIndex});
    }
    return getOutcome(request);
  }),

  defineStep(
    'bookAtCounter',
    4,
    {
      ...targetFields,
      weekCount: fc.integer({min: 1, max: 3}),
      skipConflicts: fc.boolean(),
    },
    async (state, {ownerIndex, run, ...fields}) => {
      const {owner, turf} = await getVenue(state, ownerIndex);
      const request = requestCounterBooking(owner, turf, {
        ...buildRunFields(state, ownerIndex, run),
        ...fields,
      });
      for (const {id} of (await request).body.blocks ?? []) {
        state.blocks.push({id, ownerIndex});
      }
      return getOutcome(request);
    },
  ),

  defineStep(
    'unblock',
    3,
    {recentIndex: anyRecentIndex},
    async (state, {recentIndex}) => {
      const block = pickRecent(state.blocks, recentIndex);
      if (!block) {
        return undefined;
      }
      state.blocks = state.blocks.filter(other => other !== block);
      const {owner} = await getVenue(state, block.ownerIndex);
      return getOutcome(owner.delete(`/owner/blocks/${block.id}`));
    },
  ),

  defineStep('close', 2, targetFields, async (state, {ownerIndex, run}) => {
    const {owner, turf} = await getVenue(state, ownerIndex);
    const request = owner.post(`/owner/turfs/${turf.id}/closures`, {
      ...buildRunFields(state, ownerIndex, {...run, hourCount: 2}),
      reason: 'Rain',
    });
    return (await request).body.refundAmount > 0
      ? '201 with refunds'
      : getOutcome(request);
  }),

  defineBookingStep('cancelAsOwner', 2, async (state, booking) => {
    const {owner} = await getVenue(state, booking.ownerIndex);
    return getOutcome(
      owner.post(`/bookings/${booking.id}/cancel`, {reason: 'Repairs'}),
    );
  }),

  defineStep(
    'editTurf',
    5,
    {ownerIndex: anyOwnerIndex, edit: fc.constantFrom(...TURF_EDITS)},
    async (state, {ownerIndex, edit}) => {
      const {owner, turf} = await getVenue(state, ownerIndex);
      const request = editTurf(owner, turf, {
        ...DEFAULT_TURF,
        ...VENUES[ownerIndex],
        ...edit,
      });
      return (await request).body.orphanedBookings?.length > 0
        ? '200 with orphaned bookings'
        : getOutcome(request);
    },
  ),
];
