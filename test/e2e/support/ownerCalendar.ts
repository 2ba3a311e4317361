import type {Page} from '@playwright/test';
import {FRIDAY} from '../../support/clock';
import {TWO_PITCHES} from '../../support/ownerActions';
import {createTurf} from '../../support/serverActions';
import {test as base} from './fixtures';

/** Gives `turf` the pitches North and South, and adds `openCalendar`. */
export const test = base.extend<{openCalendar(date?: string): Promise<Page>}>({
  turf: async ({owner}, provide) =>
    provide(await createTurf(owner, TWO_PITCHES)),
  openCalendar: ({openApp, owner, turf}, provide) =>
    provide((date = FRIDAY) =>
      openApp({
        user: owner,
        role: 'owner',
        path: `owner/calendar?turfId=${turf.id}&date=${date}`,
      }),
    ),
});

export function getCalendarSlot(
  page: Page,
  timeRange: string,
  pitchName = 'North',
) {
  return page.getByRole('checkbox', {
    name: `${timeRange}, ${pitchName}`,
    exact: true,
  });
}
