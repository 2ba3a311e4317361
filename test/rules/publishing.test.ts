import {findTurfErrors, type TurfListing} from '../../domain/rules/publishing';
import type {PriceBand} from '../../domain/rules/schedule';
import {buildDailyHours} from '../support/serverActions';

const FRIDAY = 5;
const SATURDAY = 6;
const SPORTS = [
  {code: 'football', label: 'Football'},
  {code: 'box_cricket', label: 'Box cricket'},
];
const COMPLETE_TURF: TurfListing = {
  status: 'published',
  lat: 12.93,
  lng: 77.62,
  sports: ['football', 'box_cricket'],
  pricePerHourBySport: {football: 120_000, box_cricket: 100_000},
  pitches: [
    {id: 'north', name: 'North'},
    {id: 'south', name: 'South'},
  ],
  openingHours: buildDailyHours('05:00', '02:00'),
  slotMinutes: 60,
  priceBands: [],
};

function findErrors(overrides: Partial<TurfListing>) {
  return findTurfErrors({...COMPLETE_TURF, ...overrides}, SPORTS);
}

function listDraftErrorPaths(overrides: Partial<TurfListing>) {
  return Object.keys(findErrors({...overrides, status: 'draft'}));
}

function buildBand(
  weekday: number,
  from: string,
  to: string,
  overrides: Partial<PriceBand> = {},
): PriceBand {
  return {
    sport: 'football',
    weekdays: [weekday],
    from,
    to,
    pricePerHour: 150_000,
    ...overrides,
  };
}

describe('publishing', () => {
  const EMPTY_FIELDS = {lat: null, lng: null, sports: [], openingHours: {}};

  test('accepts a complete turf', () => {
    expect(findErrors({})).toEqual({});
  });

  test('accepts coordinates of zero', () => {
    expect(findErrors({lat: 0, lng: 0})).toEqual({});
  });

  test('accepts a turf that names no pitch', () => {
    expect(findErrors({pitches: []})).toEqual({});
  });

  test('names the sport that has no price', () => {
    expect(findErrors({pricePerHourBySport: {football: 120_000}})).toEqual({
      'pricePerHourBySport.box_cricket': 'Add a price for box cricket',
    });
  });

  test('names the sport that has no pitch', () => {
    const pitches = [{id: 'north', name: 'North', sports: ['football']}];
    expect(findErrors({pitches})).toEqual({
      pitches: 'Choose a pitch for box cricket',
    });
  });

  test('reports every missing field at once', () => {
    expect(Object.keys(findErrors(EMPTY_FIELDS))).toEqual([
      'lat',
      'lng',
      'sports',
      'openingHours',
    ]);
  });

  test('rejects hours that are shorter than a slot', () => {
    expect(
      findErrors({openingHours: buildDailyHours('06:00', '06:30')}),
    ).toHaveProperty('openingHours');
  });

  test('does not apply to a draft', () => {
    expect(listDraftErrorPaths(EMPTY_FIELDS)).toEqual([]);
  });
});

describe('opening hours', () => {
  test("rejects Saturday's hours that run into Sunday's", () => {
    const openingHours = {
      6: {open: '18:00', close: '06:30'},
      0: {open: '06:00', close: '22:00'},
    };
    expect(listDraftErrorPaths({openingHours})).toEqual(['openingHours.6']);
  });

  test('accepts hours that end when the next day opens', () => {
    expect(
      listDraftErrorPaths({openingHours: buildDailyHours('06:00', '06:00')}),
    ).toEqual([]);
  });
});

describe('pitches', () => {
  test.each([
    ['a repeated id', {id: 'north', name: 'South'}, 'pitches.1.id'],
    ['a repeated name', {id: 'south', name: 'NORTH'}, 'pitches.1.name'],
    [
      'a sport that the turf lacks',
      {id: 'south', name: 'South', sports: ['futsal']},
      'pitches.1.sports',
    ],
  ])('rejects %s', (_name, pitch, expectedPath) => {
    const pitches = [{id: 'north', name: 'North'}, pitch];
    expect(listDraftErrorPaths({pitches})).toEqual([expectedPath]);
  });
});

describe('a price band beside Friday 18:00 to 02:00', () => {
  const FRIDAY_NIGHT = buildBand(FRIDAY, '18:00', '02:00');
  const ALL_SATURDAY = buildBand(SATURDAY, '00:00', '00:00');

  test.each([
    ['ends when it starts', buildBand(FRIDAY, '05:00', '18:00')],
    ['covers all of Saturday, which opens later', ALL_SATURDAY],
    ['is for another sport', {...FRIDAY_NIGHT, sport: 'box_cricket'}],
    ['is for one pitch', {...FRIDAY_NIGHT, pitchId: 'north'}],
  ])('is accepted when it %s', (_name, band) => {
    expect(listDraftErrorPaths({priceBands: [FRIDAY_NIGHT, band]})).toEqual([]);
  });

  test.each([
    ['shares the evening', buildBand(FRIDAY, '17:00', '18:30'), 'priceBands.1'],
    [
      'shares the hours after midnight',
      buildBand(FRIDAY, '01:00', '03:00'),
      'priceBands.1',
    ],
    [
      'names an unknown sport',
      {...FRIDAY_NIGHT, sport: 'futsal'},
      'priceBands.1.sport',
    ],
    [
      'names an unknown pitch',
      {...FRIDAY_NIGHT, pitchId: 'east'},
      'priceBands.1.pitchId',
    ],
  ])('is rejected when it %s', (_name, band, expectedPath) => {
    expect(listDraftErrorPaths({priceBands: [FRIDAY_NIGHT, band]})).toEqual([
      expectedPath,
    ]);
  });

  test('is rejected when it covers all of a Saturday that opens at midnight', () => {
    expect(
      listDraftErrorPaths({
        openingHours: buildDailyHours('00:00', '00:00'),
        priceBands: [FRIDAY_NIGHT, ALL_SATURDAY],
      }),
    ).toEqual(['priceBands.1']);
  });
});

test('rejects overlapping price bands of the same pitch', () => {
  const band = buildBand(FRIDAY, '18:00', '22:00', {pitchId: 'north'});
  expect(listDraftErrorPaths({priceBands: [band, band]})).toEqual([
    'priceBands.1',
  ]);
});
