import type {TurfCard} from '../../../domain/api/turfs';
import {formatDistance} from '../../../domain/rules/format';

/** The address part just before the city, such as `Indiranagar`, or else the city. */
function getArea({address, city}: TurfCard): string {
  const parts = address.split(',').map(part => part.trim());
  const cityIndex = parts.findIndex(part =>
    part.toLowerCase().startsWith(city.toLowerCase()),
  );
  return (cityIndex === -1 ? parts : parts.slice(0, cityIndex)).pop() || city;
}

/** `2.4 km · Indiranagar`, or `Indiranagar, Bengaluru` when the distance is unknown. */
export function formatTurfLocation(turf: TurfCard): string {
  const area = getArea(turf);
  if (turf.distanceKm !== undefined) {
    return `${formatDistance(turf.distanceKm)} · ${area}`;
  }
  return area === turf.city ? area : `${area}, ${turf.city}`;
}
