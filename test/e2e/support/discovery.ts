import type {Locator, Page} from '@playwright/test';
import {DEFAULT_TURF} from '../../support/serverActions';

const KM_PER_DEGREE = 111.2;

/** The latitude `distanceKm` south of the default turf, which is away from the device's position. */
export function getLatitudeAt(distanceKm: number) {
  return DEFAULT_TURF.lat - distanceKm / KM_PER_DEGREE;
}

export function getTurfCards(scope: Page | Locator) {
  return scope.getByRole('link');
}

export function getNearbyCards(page: Page) {
  return getTurfCards(page.getByRole('region', {name: 'Near you'}));
}

/** Opens the filter sheet, runs `editFilters` in it and closes it. */
export async function applyFilters(
  page: Page,
  editFilters: (sheet: Locator) => Promise<void>,
) {
  await page.getByRole('button', {name: /^Filters/}).click();
  const sheet = page.getByRole('dialog', {name: 'Filters'});
  await editFilters(sheet);
  await sheet.getByRole('button', {name: 'Show turfs'}).click();
  await sheet.waitFor({state: 'detached'});
}

export function filterByFridayTime(
  page: Page,
  time: string,
  duration = '60 min',
) {
  return applyFilters(page, async sheet => {
    await sheet.getByRole('radio', {name: 'Fri 15 Jan'}).click();
    await sheet.getByRole('radio', {name: duration}).click();
    await sheet.getByRole('button', {name: /^Start time/}).click();
    await page.getByRole('radio', {name: time, exact: true}).click();
  });
}
