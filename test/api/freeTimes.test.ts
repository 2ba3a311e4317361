import {formatIst} from '../../domain/rules/format';
import {getBody, type ApiClient} from '../support/apiClient';
import {FRIDAY, toIstInstant} from '../support/clock';
import {
  buildDailyHours,
  buildRange,
  createTurf,
} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';
import {
  blockSlots,
  buildQueryString,
  requestSearch,
  searchTurfs,
} from '../support/turfActions';

const TODAY = '2027-01-08';

function formatStarts(freeTimes: {start: string}[]) {
  return freeTimes.map(({start}) =>
    formatIst(Date.parse(start), 'D MMM HH:mm'),
  );
}

describe("a card's free times", () => {
  test('are the next free run, then the evening and the next morning', async () => {
    const {player} = await setUpVenue();
    const [card] = await searchTurfs(player, {freeTimeCount: 4});
    expect(formatStarts(card.freeTimes)).toEqual([
      '8 Jan 09:30',
      '8 Jan 18:00',
      '8 Jan 20:00',
      '9 Jan 06:00',
    ]);
  });

  test('skip taken time', async () => {
    const {owner, turf, player} = await setUpVenue();
    await blockSlots(owner, turf, buildRange('18:30', '21:00', TODAY));
    const [card] = await searchTurfs(player, {freeTimeCount: 2});
    expect(formatStarts(card.freeTimes)).toEqual([
      '8 Jan 09:30',
      '8 Jan 21:00',
    ]);
  });

  test("are absent from the caller's own turf", async () => {
    const {owner} = await setUpVenue();
    const [card] = await searchTurfs(owner, {freeTimeCount: 3});
    expect(card).not.toHaveProperty('freeTimes');
  });
});

describe("a turf's free times", () => {
  async function listStarts(
    player: ApiClient,
    turf: {id: string},
    near?: string,
  ) {
    const {items} = await getBody(
      player.get(`/turfs/${turf.id}/free-times?${buildQueryString({near})}`),
    );
    return formatStarts(items);
  }

  test('are the six nearest to the requested time', async () => {
    const {owner, turf, player} = await setUpVenue({slotMinutes: 60});
    await blockSlots(owner, turf, buildRange('18:00', '22:00'));
    expect(
      await listStarts(player, turf, toIstInstant(FRIDAY, '19:00')),
    ).toEqual(
      ['17:00', '16:00', '22:00', '15:00', '23:00', '14:00'].map(
        clock => `15 Jan ${clock}`,
      ),
    );
  });

  test('reach past a long closure', async () => {
    const {owner, turf, player} = await setUpVenue();
    await blockSlots(owner, turf, {
      start: toIstInstant(TODAY, '09:30'),
      end: toIstInstant('2027-02-01', '12:00'),
    });
    expect((await listStarts(player, turf))[0]).toBe('1 Feb 12:00');
  });

  test('end with the last bookable night', async () => {
    const {turf, player} = await setUpVenue();
    expect((await listStarts(player, turf, '2099-01-01T00:00:00Z'))[0]).toBe(
      '8 Feb 01:00',
    );
  });
});

describe('alternative times', () => {
  async function listAlternatives(player: ApiClient, start: string) {
    const {items} = await getBody(
      requestSearch(player, {date: FRIDAY, start}, '/turfs/alternative-times'),
    );
    return items.map((item: any) => `${item.date} ${item.start}`);
  }

  test('are the nearest free starts across all turfs', async () => {
    const {owner, turf, player} = await setUpVenue();
    await blockSlots(owner, turf, buildRange('18:30', '23:00'));
    await blockSlots(
      owner,
      await createTurf(owner),
      buildRange('12:00', '20:00'),
    );
    expect(await listAlternatives(player, '19:00')).toEqual(
      ['20:00', '17:30', '20:30', '17:00'].map(clock => `${FRIDAY} ${clock}`),
    );
  });

  test("follow each turf's own slot boundaries", async () => {
    const {player} = await setUpVenue({
      slotMinutes: 60,
      openingHours: buildDailyHours('06:15', '22:15'),
    });
    expect((await listAlternatives(player, '19:00'))[0]).toBe(
      `${FRIDAY} 19:15`,
    );
  });

  test('use the calendar date after midnight', async () => {
    const {owner, turf, player} = await setUpVenue();
    await blockSlots(owner, turf, buildRange('12:00', '00:00'));
    expect((await listAlternatives(player, '23:00'))[0]).toBe(
      '2027-01-16 00:00',
    );
  });
});
