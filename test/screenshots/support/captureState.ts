/* eslint-env browser */
import {resolve} from 'node:path';
import {expect, type Page} from '@playwright/test';
import axe from 'axe-core';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../../.cache/screenshots');
const LARGE_PHONE = {width: 390, height: 844};
const SMALL_PHONE = {width: 320, height: 568};
const FULL_LENGTH_HEIGHT = 2000;
/** Sheets and lists measure themselves over several frames after a resize. */
const LAYOUT_MS = 300;
const FAILING_IMPACTS = ['serious', 'critical'];
/** react-native-web removes the role of a sheet that another one covers, but not its `aria-modal`. */
const COVERED_SHEET_SELECTOR = '[aria-modal]:not([role])';

type ColorScheme = 'light' | 'dark';

interface CaptureOptions {
  /** Adds a tall screenshot that shows the content below the fold. */
  isLong?: boolean;
  /** Keeps the skeletons in the screenshot instead of waiting for the data. */
  isLoading?: boolean;
}

export function getScreenshotPath(name: string, variant: string) {
  return `${OUTPUT_DIRECTORY}/${name}-${variant}.png`;
}

async function saveScreenshot(
  page: Page,
  viewport: typeof LARGE_PHONE,
  path: string,
) {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(LAYOUT_MS);
  await page.evaluate(
    () => new Promise(done => requestIdleCallback(done, {timeout: 1000})),
  );
  await page.screenshot({path});
}

async function listAxeViolations(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const violations: axe.Result[] = await page.evaluate(
    `axe.run({exclude: '${COVERED_SHEET_SELECTOR}'}, {resultTypes: ['violations']}).then(results => results.violations)`,
  );
  return violations
    .filter(({impact}) => FAILING_IMPACTS.includes(impact!))
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
}

/** The current scheme comes first, which saves one render of the whole app. */
async function listColorSchemes(page: Page): Promise<ColorScheme[]> {
  const isDark = await page.evaluate(
    () => matchMedia('(prefers-color-scheme: dark)').matches,
  );
  return isDark ? ['dark', 'light'] : ['light', 'dark'];
}

/**
 * Writes `.cache/screenshots/<name>-<width>-<scheme>.png` for both phone sizes and colour schemes,
 * and checks each scheme with axe-core.
 */
export async function captureState(
  page: Page,
  name: string,
  {isLong = false, isLoading = false}: CaptureOptions = {},
) {
  await page.getByRole('main').first().waitFor();
  const skeleton = page.getByRole('progressbar', {name: 'Loading'}).first();
  await skeleton.waitFor({state: isLoading ? 'visible' : 'hidden'});

  const viewports = [LARGE_PHONE, SMALL_PHONE];
  for (const colorScheme of await listColorSchemes(page)) {
    await page.emulateMedia({colorScheme});
    for (const viewport of viewports) {
      const variant = `${viewport.width}-${colorScheme}`;
      await saveScreenshot(page, viewport, getScreenshotPath(name, variant));
    }
    expect
      .soft(await listAxeViolations(page), `axe: ${name}, ${colorScheme}`)
      .toEqual([]);
    // The second scheme starts at the current size and ends at the original one.
    viewports.reverse();
  }

  if (isLong) {
    const viewport = {...SMALL_PHONE, height: FULL_LENGTH_HEIGHT};
    await saveScreenshot(page, viewport, getScreenshotPath(name, 'full'));
    await page.setViewportSize(LARGE_PHONE);
  }
}

/** Presses the button named `buttonName`, captures the sheet that it opens and closes the sheet. */
export async function captureSheet(
  page: Page,
  buttonName: string | RegExp,
  name: string,
) {
  const sheets = page.locator('[aria-modal]');
  const button = page.getByRole('button', {name: buttonName, exact: true});
  await button.first().waitFor();
  const openCount = await sheets.count();
  await button.first().click();
  await expect(sheets).toHaveCount(openCount + 1);
  await captureState(page, name);
  await page.keyboard.press('Escape');
  await expect(sheets).toHaveCount(openCount);
}
