import type * as z from 'zod';
import type {turfFieldsSchema} from '../../../domain/api/ownerTurfs';
import {FACILITIES} from '../../../domain/api/turfs';
import {PAISE_PER_RUPEE} from '../../../domain/rules/price';
import type {PriceBand} from '../../../domain/rules/schedule';
import {WEEKDAYS} from '../../../domain/rules/time';
import {listNeighbourhoods} from '../../../server/places/majorCities';
import {buildDailyHours} from '../../../test/support/serverActions';
import type {PictureOptions} from '../pictures/drawPicture';
import {createRandom, getCyclicItem} from '../random';
import {buildPhone, type Person} from './people';
import {VENUE_TEMPLATES, type VenueTemplate} from './venueTemplates';
import {COASTAL_CITIES, VENUES_BY_CITY, type VenueRow} from './venues';

const DEMO_OWNER_VENUE_COUNT = 2;
const PRICE_STEP_RUPEES = 50;
const EVENING_FACTOR = 1.25;
const WEEKEND_MORNING_FACTOR = 1.15;
const POSITION_JITTER_DEGREES = 0.005;

export interface Venue {
  fields: Omit<z.input<typeof turfFieldsSchema>, 'photoUrls'>;
  template: VenueTemplate;
  pictures: PictureOptions[];
  belongsToDemoOwner: boolean;
  /** Answers the venue's phone, and owns it unless the demo owner does. */
  manager: Person;
}

function toListPrice(rupees: number): number {
  return (
    Math.round(rupees / PRICE_STEP_RUPEES) * PRICE_STEP_RUPEES * PAISE_PER_RUPEE
  );
}

function buildPriceBands(sport: string, rupees: number): PriceBand[] {
  return [
    {
      sport,
      weekdays: [...WEEKDAYS],
      from: '18:00',
      to: '23:00',
      pricePerHour: toListPrice(rupees * EVENING_FACTOR),
    },
    {
      sport,
      weekdays: [0, 6],
      from: '06:00',
      to: '11:00',
      pricePerHour: toListPrice(rupees * WEEKEND_MORNING_FACTOR),
    },
  ];
}

function buildVenue(
  city: string,
  [name, kind, street, area]: VenueRow,
  index: number,
): Venue {
  const random = createRandom(name);
  const template: VenueTemplate = VENUE_TEMPLATES[kind];
  const belongsToDemoOwner = index < DEMO_OWNER_VENUE_COUNT;
  const neighbourhood = listNeighbourhoods().find(
    place => place.name === area && place.city === city,
  );
  if (!neighbourhood) {
    throw new Error(`${area} is not a listed neighbourhood of ${city}`);
  }
  const addJitter = (degrees: number): number =>
    Number(
      (degrees + random.nextFloat(-1, 1) * POSITION_JITTER_DEGREES).toFixed(5),
    );
  const priceFactor = belongsToDemoOwner ? 1 : random.nextFloat(0.75, 1.4);
  const prices = template.prices.map(
    ([sport, rupees]) => [sport, rupees * priceFactor] as const,
  );
  const sports = prices.map(([sport]) => sport);
  const hasPriceBands = belongsToDemoOwner || random.nextBoolean(0.7);
  const manager = {name: `${name} manager`, phone: buildPhone('venue', index)};

  return {
    template,
    manager,
    belongsToDemoOwner,
    fields: {
      name,
      address: `${random.nextInt(2, 96)}, ${street}, ${area}`,
      city,
      lat: addJitter(neighbourhood.lat),
      lng: addJitter(neighbourhood.lng),
      contactPhone: manager.phone,
      sports,
      facilities: FACILITIES.filter(
        facility =>
          belongsToDemoOwner ||
          facility === 'floodlights' ||
          random.nextBoolean(0.68),
      ),
      pricePerHourBySport: Object.fromEntries(
        prices.map(([sport, rupees]) => [sport, toListPrice(rupees)]),
      ),
      priceBands: hasPriceBands
        ? prices.flatMap(price => buildPriceBands(...price))
        : [],
      openingHours: buildDailyHours(template.hours.open, template.hours.close),
      slotMinutes: template.slotMinutes,
      cancelWindowHours: belongsToDemoOwner
        ? 24
        : random.pickItem([2, 4, 6, 12, 24]),
      pitches: template.pitches,
      status: 'published',
    },
    pictures: Array.from(
      {length: belongsToDemoOwner ? 4 : 2},
      (_, pictureIndex) => ({
        sport: getCyclicItem(sports, pictureIndex),
        venueName: name,
        hasPalms: COASTAL_CITIES.includes(city),
        variant: index + pictureIndex,
      }),
    ),
  };
}

export function listVenues(cityCount?: number): Venue[] {
  return Object.entries(VENUES_BY_CITY)
    .slice(0, cityCount)
    .flatMap(([city, rows]) => rows.map(row => ({city, row})))
    .map(({city, row}, index) => buildVenue(city, row, index));
}
