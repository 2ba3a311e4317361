// A client chooses the id of its hold, so a booking can have the same id as a block.
import {getBody, getOutcome} from '../support/apiClient';
import {
  TWO_PITCHES,
  createClosure,
  requestBlock,
} from '../support/ownerActions';
import {
  bookSlots,
  buildRange,
  createTurf,
  reloadBooking,
  requestHold,
  signInOwner,
} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';

const EVENING = buildRange('20:00', '21:00');

test("a closure leaves another turf's booking that has the id of one of its blocks", async () => {
  const {server, turf, player} = await setUpVenue();
  const otherOwner = await signInOwner(server);
  const otherTurf = await createTurf(otherOwner);
  const {id} = await getBody(requestBlock(otherOwner, otherTurf, EVENING));
  await bookSlots(server, player, turf, {...EVENING, id});

  await createClosure(otherOwner, otherTurf, EVENING);

  expect(await reloadBooking(player, {id})).toMatchObject({
    status: 'confirmed',
  });
});

test('deleting a block keeps the slot of a booking with the same id', async () => {
  const {server, owner, turf, player} = await setUpVenue(TWO_PITCHES);
  const {id} = await getBody(
    requestBlock(owner, turf, {...EVENING, pitchId: 'south'}),
  );
  await bookSlots(server, player, turf, {...EVENING, id});

  await getBody(owner.delete(`/owner/blocks/${id}`));

  expect(
    await getOutcome(requestHold(player, turf, {...EVENING, pitchId: 'north'})),
  ).toBe('409 slot_taken');
});

test('releasing a hold keeps the slot of a block with the same id', async () => {
  const {owner, turf, player} = await setUpVenue(TWO_PITCHES);
  const {id} = await getBody(
    requestBlock(owner, turf, {...EVENING, pitchId: 'south'}),
  );
  await getBody(requestHold(player, turf, {...EVENING, id}));

  await getBody(player.post(`/bookings/${id}/cancel`));

  expect(
    await getOutcome(requestHold(player, turf, {...EVENING, pitchId: 'south'})),
  ).toBe('409 slot_taken');
});
