import type {TurfCard} from '../../../domain/api/turfs';
import {formatDistance} from '../../../domain/rules/format';

type TurfAddress = Pick<TurfCard, 'address' | 'city'>;

/** The other name that owners commonly write in an address. */
const ALTERNATE_CITY_NAMES = new Map(
  Object.entries({
    Bengaluru: 'Bangalore',
    Delhi: 'New Delhi',
    Gurugram: 'Gurgaon',
    Kochi: 'Cochin',
    Mysuru: 'Mysore',
    Thiruvananthapuram: 'Trivandrum',
  }),
);

function listCityNames(city: string): string[] {
  return [city, ALTERNATE_CITY_NAMES.get(city) ?? city].map(name =>
    name.toLowerCase(),
  );
}

/** The address part just before the city, such as `Indiranagar`, or else the city. */
function getLocality({address, city}: TurfAddress): string {
  const cityNames = listCityNames(city);
  const parts = address.split(',').map(part => part.trim());
  const cityIndex = parts.findIndex(part =>
    cityNames.some(name => part.toLowerCase().startsWith(name)),
  );
  return (cityIndex === -1 ? parts : parts.slice(0, cityIndex)).pop() || city;
}

/** The address, followed by the city unless it names it. */
export function formatFullAddress({address, city}: TurfAddress): string {
  const includesCity = listCityNames(city).some(name =>
    address.toLowerCase().includes(name),
  );
  return includesCity ? address : `${address}, ${city}`;
}

/** `2.4 km · Indiranagar`, or `Indiranagar, Bengaluru` when the distance is unknown. */
export function formatTurfLocation(turf: TurfCard): string {
  const area = getLocality(turf);
  if (turf.distanceKm !== undefined) {
    return `${formatDistance(turf.distanceKm)} · ${area}`;
  }
  return area === turf.city ? area : `${area}, ${turf.city}`;
}
