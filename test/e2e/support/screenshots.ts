import {resolve} from 'node:path';
import type {Page} from '@playwright/test';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../../.cache/screenshots');
/** Long enough for sheets and the tab bar, which animate in JavaScript. */
const ANIMATION_MS = 500;

/** The default viewport and colour scheme come last, so that the page ends as it started. */
const VIEWPORTS = [
  {width: 320, height: 568},
  {width: 390, height: 844},
];
const COLOR_SCHEMES = ['dark', 'light'] as const;

/** Writes `.cache/screenshots/<name>-<width>-<scheme>.png` for both phone sizes and colour schemes. */
export async function captureScreenshots(page: Page, name: string) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({colorScheme});
      await page.waitForTimeout(ANIMATION_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}-${viewport.width}-${colorScheme}.png`,
      });
    }
  }
}
