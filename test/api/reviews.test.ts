import {getBody, getOutcome} from '../support/apiClient';
import {FRIDAY, toIstInstant} from '../support/clock';
import {bookSlots, buildRange, reloadBooking} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';
import {searchTurfs} from '../support/turfActions';

/** Two bookings that have ended. The completion job has not run. */
async function setUpCompletedBookings() {
  const venue = await setUpVenue();
  const {server, player, turf} = venue;
  const firstBooking = await bookSlots(
    server,
    player,
    turf,
    buildRange('18:00', '19:00'),
  );
  const secondBooking = await bookSlots(
    server,
    player,
    turf,
    buildRange('19:00', '20:00'),
  );
  server.clock.set(secondBooking.end);

  const postReview = (fields: object = {}) =>
    player.post('/reviews', {bookingId: firstBooking.id, stars: 4, ...fields});
  const listReviews = (query = '') =>
    getBody(player.get(`/turfs/${turf.id}/reviews?${query}`));
  async function getRating() {
    const [{ratingAvg, ratingCount}] = await searchTurfs(player);
    return {
      ratingAvg,
      ratingCount,
      starCounts: (await listReviews()).starCounts,
    };
  }
  return {
    ...venue,
    firstBooking,
    secondBooking,
    postReview,
    listReviews,
    getRating,
  };
}

describe('writing a review', () => {
  test('attaches it to the booking', async () => {
    const {player, firstBooking, postReview} = await setUpCompletedBookings();
    await postReview({text: ' Good lights. '});
    expect((await reloadBooking(player, firstBooking)).review).toMatchObject({
      stars: 4,
      text: 'Good lights.',
      authorName: player.name,
    });
  });

  test('succeeds once per booking', async () => {
    const {postReview} = await setUpCompletedBookings();
    await postReview();
    expect(await getOutcome(postReview())).toBe('409 already_reviewed');
  });

  test('is rejected until the game has ended', async () => {
    const {server, postReview} = await setUpCompletedBookings();
    server.clock.set(toIstInstant(FRIDAY, '18:59'));
    expect(await getOutcome(postReview())).toBe('422 not_completed');
  });

  test("is rejected for another player's booking", async () => {
    const {owner, firstBooking} = await setUpCompletedBookings();
    expect(
      await getOutcome(
        owner.post('/reviews', {bookingId: firstBooking.id, stars: 5}),
      ),
    ).toBe('404 not_found');
  });

  test('is rejected for a turf that the player now owns', async () => {
    const {server, player, postReview} = await setUpCompletedBookings();
    server.db.run('UPDATE turfs SET owner_id = ?', player.id);
    expect(await getOutcome(postReview())).toBe('403 own_turf');
  });

  test.each([0, 6, 3.5, '4'])('rejects %j stars', async stars => {
    const {postReview} = await setUpCompletedBookings();
    expect(await getOutcome(postReview({stars}))).toBe('400 invalid_request');
  });

  test('allows 500 characters, counting an emoji as one', async () => {
    const {postReview} = await setUpCompletedBookings();
    expect(await getOutcome(postReview({text: '🏏'.repeat(501)}))).toBe(
      '400 invalid_request',
    );
    expect(await getOutcome(postReview({text: '🏏'.repeat(500)}))).toBe('201');
  });
});

describe("a turf's rating", () => {
  test('averages its reviews', async () => {
    const {secondBooking, postReview, getRating} =
      await setUpCompletedBookings();
    await postReview();
    await postReview({bookingId: secondBooking.id, stars: 5});
    expect(await getRating()).toEqual({
      ratingAvg: 4.5,
      ratingCount: 2,
      starCounts: [0, 0, 0, 1, 1],
    });
  });

  test('follows an edit', async () => {
    const {player, postReview, getRating} = await setUpCompletedBookings();
    const {id} = await getBody(postReview());
    await player.patch(`/reviews/${id}`, {stars: 1});
    expect(await getRating()).toEqual({
      ratingAvg: 1,
      ratingCount: 1,
      starCounts: [1, 0, 0, 0, 0],
    });
  });

  test('returns to zero when the only review is deleted', async () => {
    const {player, postReview, getRating} = await setUpCompletedBookings();
    const {id} = await getBody(postReview());
    await player.delete(`/reviews/${id}`);
    expect(await getRating()).toEqual({
      ratingAvg: 0,
      ratingCount: 0,
      starCounts: [0, 0, 0, 0, 0],
    });
  });
});

test('keeps a hidden review out of the list and the rating, even after an edit', async () => {
  const {server, player, postReview, listReviews, getRating} =
    await setUpCompletedBookings();
  const {id} = await getBody(postReview());
  server.db.run('UPDATE reviews SET is_hidden = 1');
  await getBody(player.patch(`/reviews/${id}`, {stars: 1}));
  expect((await listReviews()).items).toEqual([]);
  expect((await getRating()).ratingCount).toBe(0);
});

test('keeps a hidden review hidden when its author deletes it and posts again', async () => {
  const {server, player, postReview, listReviews} =
    await setUpCompletedBookings();
  const {id} = await getBody(postReview());
  server.db.run('UPDATE reviews SET is_hidden = 1');
  await getBody(player.delete(`/reviews/${id}`));
  await getBody(postReview());
  expect((await listReviews()).items).toEqual([]);
});

test('keeps the text when an edit changes only the stars', async () => {
  const {player, secondBooking, postReview} = await setUpCompletedBookings();
  const {id} = await getBody(postReview({text: 'Good lights.'}));
  expect(
    await getBody(player.patch(`/reviews/${id}`, {stars: 5})),
  ).toMatchObject({text: 'Good lights.', editedAt: secondBooking.end});
});

test.each(['patch', 'delete'])(
  "responds to %s on another user's review with 404",
  async method => {
    const {owner, postReview} = await setUpCompletedBookings();
    const {id} = await getBody(postReview());
    expect(await getOutcome(owner.sendRequest(method, `/reviews/${id}`))).toBe(
      '404 not_found',
    );
  },
);

test('pages through reviews, newest first', async () => {
  const {secondBooking, postReview, listReviews} =
    await setUpCompletedBookings();
  const older = await getBody(postReview());
  const newer = await getBody(postReview({bookingId: secondBooking.id}));
  const firstPage = await listReviews('limit=1');
  expect(firstPage.items).toEqual([newer]);
  expect(
    await listReviews(`limit=1&cursor=${firstPage.nextCursor}`),
  ).toMatchObject({items: [older], nextCursor: null});
});

test('stores one report per user and review', async () => {
  const {server, owner, postReview} = await setUpCompletedBookings();
  const {id} = await getBody(postReview());
  await owner.post(`/reviews/${id}/report`, {reason: 'Spam'});
  await owner.post(`/reviews/${id}/report`, {reason: 'Abusive'});
  expect(server.db.all('SELECT reason FROM review_reports')).toEqual([
    {reason: 'Abusive'},
  ]);
});
