import {randomUUID} from 'node:crypto';
import {LIMITS} from '../../domain/rules/limits';
import {getBody, getOutcome} from '../support/apiClient';
import {
  DEFAULT_TURF,
  buildRange,
  createTurf,
  requestHold,
  signInOwner,
} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';
import {editTurf, retireSport, searchTurfs} from '../support/turfActions';

const TWO_SPORTS = {
  sports: ['football', 'cricket'],
  pricePerHourBySport: {football: 120_000, cricket: 90_000},
};

describe('creating a turf', () => {
  test('saves a draft with one pitch from a name alone', async () => {
    const {owner} = await setUpVenue();
    const draft = await getBody(
      owner.post('/owner/turfs', {name: ' New  Turf '}),
    );
    expect(draft).toMatchObject({
      name: 'New Turf',
      status: 'draft',
      lat: null,
      pitches: [{name: 'Main pitch'}],
    });
  });

  test('rejects publishing without a price, and names it', async () => {
    const {owner} = await setUpVenue();
    const {status, body} = await owner.post('/owner/turfs', {
      ...DEFAULT_TURF,
      sports: TWO_SPORTS.sports,
    });
    expect(status).toBe(422);
    expect(body.error).toEqual({
      code: 'invalid_fields',
      message: 'Invalid fields: pricePerHourBySport.cricket',
      fields: {'pricePerHourBySport.cricket': 'Add a price for cricket'},
    });
  });

  test('fills an empty city from the pin', async () => {
    const {turf} = await setUpVenue({city: '', lat: 19.06, lng: 72.83});
    expect(turf.city).toBe('Mumbai');
  });

  test('stores one turf when the request is retried', async () => {
    const {owner, turf} = await setUpVenue({id: randomUUID()});
    await createTurf(owner, {id: turf.id});
    expect((await getBody(owner.get('/owner/turfs'))).items).toEqual([turf]);
  });

  test("rejects the id of another owner's turf", async () => {
    const {server, turf} = await setUpVenue();
    const otherOwner = await signInOwner(server);
    expect(
      await getOutcome(
        otherOwner.post('/owner/turfs', {id: turf.id, name: 'Mine'}),
      ),
    ).toBe('409 id_conflict');
  });

  test('rejects an unknown sport', async () => {
    const {owner} = await setUpVenue();
    const {body} = await owner.post('/owner/turfs', {
      name: 'New',
      sports: ['polo'],
    });
    expect(body.error.fields).toEqual({sports: 'Choose sports from the list'});
  });

  test('limits the turfs of one owner', async () => {
    const {owner} = await setUpVenue();
    const outcomes = await Promise.all(
      Array.from({length: LIMITS.maxTurfsPerOwner}, () =>
        getOutcome(owner.post('/owner/turfs', {name: 'Draft'})),
      ),
    );
    expect(outcomes.filter(outcome => outcome !== '201')).toEqual([
      '422 too_many_turfs',
    ]);
  });
});

describe('editing a turf', () => {
  test('changes only the given fields', async () => {
    const {owner, turf} = await setUpVenue();
    await editTurf(owner, turf, {name: 'Renamed'});
    expect(await getBody(owner.get(`/owner/turfs/${turf.id}`))).toEqual({
      ...turf,
      name: 'Renamed',
    });
  });

  test('cannot make a published turf incomplete', async () => {
    const {owner, turf} = await setUpVenue();
    expect(await getOutcome(editTurf(owner, turf, {openingHours: {}}))).toBe(
      '422 invalid_fields',
    );
    expect(await getBody(owner.get(`/owner/turfs/${turf.id}`))).toEqual(turf);
  });

  test("removes a removed sport's price bands", async () => {
    const priceBands = [
      {
        sport: 'cricket',
        weekdays: [5],
        from: '18:00',
        to: '22:00',
        pricePerHour: 100_000,
      },
    ];
    const {owner, turf} = await setUpVenue({...TWO_SPORTS, priceBands});
    const edited = await getBody(editTurf(owner, turf, {sports: ['football']}));
    expect(edited.priceBands).toEqual([]);
  });

  test('cannot clear the pin of a turf that has bookings', async () => {
    const {owner, turf, player} = await setUpVenue();
    await requestHold(player, turf, buildRange('19:00', '20:00'));
    expect(
      await getOutcome(editTurf(owner, turf, {status: 'draft', lat: null})),
    ).toBe('422 invalid_fields');
  });

  test.each(['get', 'patch', 'delete'])(
    "responds to %s on another owner's turf with 404",
    async method => {
      const {server, turf} = await setUpVenue();
      const otherOwner = await signInOwner(server);
      expect(
        await getOutcome(
          otherOwner.sendRequest(method, `/owner/turfs/${turf.id}`),
        ),
      ).toBe('404 not_found');
    },
  );
});

describe('deleting a turf', () => {
  test('removes it from search', async () => {
    const {owner, turf, player} = await setUpVenue();
    expect(await searchTurfs(player)).toHaveLength(1);
    await getBody(owner.delete(`/owner/turfs/${turf.id}`));
    expect(await searchTurfs(player)).toEqual([]);
  });

  test('is rejected once it has a booking', async () => {
    const {owner, turf, player} = await setUpVenue();
    await requestHold(player, turf, buildRange('19:00', '20:00'));
    expect(await getOutcome(owner.delete(`/owner/turfs/${turf.id}`))).toBe(
      '409 turf_has_bookings',
    );
  });
});

describe('suspension', () => {
  test('cannot be set by the owner', async () => {
    const {owner, turf} = await setUpVenue();
    expect(await getOutcome(editTurf(owner, turf, {status: 'suspended'}))).toBe(
      '403 turf_suspended',
    );
  });

  test.each(['draft', 'published'])(
    'cannot be changed to %s by the owner',
    async status => {
      const {server, owner, turf} = await setUpVenue();
      server.db.run("UPDATE turfs SET status = 'suspended'");
      expect(await getOutcome(editTurf(owner, turf, {status}))).toBe(
        '403 turf_suspended',
      );
    },
  );
});

describe('a retired sport', () => {
  async function setUpRetiredCricket(turfOverrides: object = TWO_SPORTS) {
    const venue = await setUpVenue(turfOverrides);
    await searchTurfs(venue.player);
    retireSport(venue.server, 'cricket');
    return venue;
  }

  test('is not listed', async () => {
    const {player} = await setUpRetiredCricket();
    const {items} = await getBody(player.get('/sports'));
    expect(items.map((sport: any) => sport.code)).toEqual([
      'football',
      'futsal',
      'box_cricket',
      'badminton',
    ]);
  });

  test('cannot be added', async () => {
    const {owner, turf} = await setUpRetiredCricket({});
    expect(await getOutcome(editTurf(owner, turf, TWO_SPORTS))).toBe(
      '422 invalid_fields',
    );
  });

  test('cannot be searched for', async () => {
    const {player} = await setUpRetiredCricket();
    expect(await searchTurfs(player, {sport: 'cricket'})).toEqual([]);
  });

  test('cannot be booked', async () => {
    const {player, turf} = await setUpRetiredCricket();
    const hold = requestHold(player, turf, {
      ...buildRange('19:00', '20:00'),
      sport: 'cricket',
    });
    expect(await getOutcome(hold)).toBe('422 sport_not_offered');
  });

  test('does not prevent other edits', async () => {
    const {owner, turf} = await setUpRetiredCricket();
    expect(
      await getOutcome(editTurf(owner, turf, {...TWO_SPORTS, name: 'Renamed'})),
    ).toBe('200');
  });
});
