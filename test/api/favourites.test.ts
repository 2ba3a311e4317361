import {getBody, getOutcome, type ApiClient} from '../support/apiClient';
import {createTurf} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';
import {editTurf} from '../support/turfActions';

async function setUpFavourite() {
  const venue = await setUpVenue();
  await getBody(venue.player.put(`/favourites/${venue.turf.id}`));
  return venue;
}

async function listFavouriteIds(user: ApiClient) {
  return (await getBody(user.get('/favourites'))).items.map(
    (card: any) => card.id,
  );
}

test('lists a turf once, however often it is saved', async () => {
  const {player, turf} = await setUpFavourite();
  await getBody(player.put(`/favourites/${turf.id}`));
  expect(await listFavouriteIds(player)).toEqual([turf.id]);
});

test("removes only the caller's favourite", async () => {
  const {owner, player, turf} = await setUpFavourite();
  await owner.put(`/favourites/${turf.id}`);
  await player.delete(`/favourites/${turf.id}`);
  expect(await listFavouriteIds(player)).toEqual([]);
  expect(await listFavouriteIds(owner)).toEqual([turf.id]);
});

test('pages from the most recently saved', async () => {
  const {owner, player, turf} = await setUpFavourite();
  const laterTurf = await createTurf(owner);
  await player.put(`/favourites/${laterTurf.id}`);
  const firstPage = await getBody(player.get('/favourites?limit=1'));
  const secondPage = await getBody(
    player.get(`/favourites?limit=1&cursor=${firstPage.nextCursor}`),
  );
  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    {id: laterTurf.id},
    {id: turf.id},
  ]);
});

test('hides a favourite only while it is unpublished', async () => {
  const {owner, player, turf} = await setUpFavourite();
  await editTurf(owner, turf, {status: 'draft'});
  expect(await listFavouriteIds(player)).toEqual([]);
  await editTurf(owner, turf, {status: 'published'});
  expect(await listFavouriteIds(player)).toEqual([turf.id]);
});

test('rejects saving an unknown turf', async () => {
  const {player} = await setUpVenue();
  expect(await getOutcome(player.put('/favourites/unknown'))).toBe(
    '404 not_found',
  );
});
