import {isBandActive} from './price';
import {
  listPitchesForSport,
  type OpeningHours,
  type PriceBand,
  type TurfSchedule,
} from './schedule';
import {getOpenMinutes} from './slots';
import {
  DAY_MINUTES,
  WEEKDAYS,
  isOverlapping,
  parseClockMinutes,
  parseClockRange,
  shiftWeekday,
} from './time';

export interface TurfListing extends TurfSchedule {
  lat: number | null;
  lng: number | null;
  status: 'draft' | 'published' | 'suspended';
}

interface SportLabel {
  code: string;
  label: string;
}

type FieldError = [path: string, message: string];

function hasClockOverlap(first: PriceBand, second: PriceBand): boolean {
  const firstRange = parseClockRange(first.from, first.to);
  const {start, end} = parseClockRange(second.from, second.to);
  return (
    first.weekdays.some(weekday => second.weekdays.includes(weekday)) &&
    [-DAY_MINUTES, 0, DAY_MINUTES].some(offset =>
      isOverlapping(firstRange, {start: start + offset, end: end + offset}),
    )
  );
}

/** An overlap can begin only at opening time or where one of the bands starts. */
function hasOverlapWhileOpen(
  bands: PriceBand[],
  openingHours: OpeningHours,
): boolean {
  const bandStarts = bands
    .map(band => parseClockMinutes(band.from))
    .flatMap(minute => [minute, minute + DAY_MINUTES]);
  return WEEKDAYS.some(weekday => {
    const open = getOpenMinutes(openingHours, weekday);
    return (
      open !== null &&
      [open.start, ...bandStarts]
        .filter(minute => minute >= open.start && minute < open.end)
        .some(minute =>
          bands.every(band => isBandActive(band, weekday, minute)),
        )
    );
  });
}

function isBandConflict(
  first: PriceBand,
  second: PriceBand,
  openingHours: OpeningHours,
): boolean {
  return (
    first.sport === second.sport &&
    (first.pitchId ?? null) === (second.pitchId ?? null) &&
    (hasClockOverlap(first, second) ||
      hasOverlapWhileOpen([first, second], openingHours))
  );
}

function listHoursErrors({openingHours}: TurfListing): FieldError[] {
  return WEEKDAYS.filter(weekday => {
    const open = getOpenMinutes(openingHours, weekday);
    const nextOpen = getOpenMinutes(openingHours, shiftWeekday(weekday, 1));
    return open && nextOpen && open.end > nextOpen.start + DAY_MINUTES;
  }).map(weekday => [
    `openingHours.${weekday}`,
    'Close by the time you open the next day',
  ]);
}

function listPitchErrors({pitches, sports}: TurfListing): FieldError[] {
  const errors: FieldError[] = [];
  const ids = pitches.map(pitch => pitch.id);
  const names = pitches.map(pitch => pitch.name.toLowerCase());
  pitches.forEach((pitch, index) => {
    if (ids.indexOf(pitch.id) < index) {
      errors.push([`pitches.${index}.id`, 'This pitch is listed twice']);
    }
    if (names.indexOf(pitch.name.toLowerCase()) < index) {
      errors.push([`pitches.${index}.name`, 'Give each pitch its own name']);
    }
    if (pitch.sports?.some(sport => !sports.includes(sport))) {
      errors.push([
        `pitches.${index}.sports`,
        'Choose from the sports that this turf offers',
      ]);
    }
  });
  return errors;
}

function listBandErrors(turf: TurfListing): FieldError[] {
  const errors: FieldError[] = [];
  turf.priceBands.forEach((band, index) => {
    if (!turf.sports.includes(band.sport)) {
      errors.push([
        `priceBands.${index}.sport`,
        'Choose a sport that this turf offers',
      ]);
    }
    if (band.pitchId && !turf.pitches.some(({id}) => id === band.pitchId)) {
      errors.push([
        `priceBands.${index}.pitchId`,
        "Choose one of this turf's pitches",
      ]);
    }
    const earlierBands = turf.priceBands.slice(0, index);
    if (
      earlierBands.some(other => isBandConflict(band, other, turf.openingHours))
    ) {
      errors.push([
        `priceBands.${index}`,
        'Another price already covers part of this time',
      ]);
    }
  });
  return errors;
}

function listMissingFieldErrors(
  turf: TurfListing,
  sportLabels: SportLabel[],
): FieldError[] {
  const errors: FieldError[] = [];
  for (const coordinate of ['lat', 'lng'] as const) {
    if (turf[coordinate] === null) {
      errors.push([coordinate, 'Place the pin on the map']);
    }
  }
  if (turf.sports.length === 0) {
    errors.push(['sports', 'Choose at least one sport']);
  }
  for (const sport of turf.sports) {
    const label = sportLabels.find(({code}) => code === sport)?.label;
    const sportName = label?.toLowerCase() ?? 'this sport';
    if (!turf.pricePerHourBySport[sport]) {
      errors.push([
        `pricePerHourBySport.${sport}`,
        `Add a price for ${sportName}`,
      ]);
    }
    if (
      turf.pitches.length > 0 &&
      listPitchesForSport(turf, sport).length === 0
    ) {
      errors.push(['pitches', `Choose a pitch for ${sportName}`]);
    }
  }
  const hasSlots = WEEKDAYS.some(weekday => {
    const open = getOpenMinutes(turf.openingHours, weekday);
    return open !== null && open.end - open.start >= turf.slotMinutes;
  });
  if (!hasSlots) {
    errors.push([
      'openingHours',
      'Add opening hours that fit at least one slot',
    ]);
  }
  return errors;
}

/**
 * Maps the path of each field that prevents saving `turf` with its `status` to a sentence for the
 * owner. A draft may be incomplete but not inconsistent. Empty `pitches` means one pitch.
 */
export function findTurfErrors(
  turf: TurfListing,
  sportLabels: SportLabel[],
): Record<string, string> {
  return Object.fromEntries([
    ...(turf.status === 'draft'
      ? []
      : listMissingFieldErrors(turf, sportLabels)),
    ...listHoursErrors(turf),
    ...listPitchErrors(turf),
    ...listBandErrors(turf),
  ]);
}
