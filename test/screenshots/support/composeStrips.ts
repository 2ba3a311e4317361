import {existsSync, readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {chromium, type Page} from '@playwright/test';
import sharp from 'sharp';
import config from '../../../playwright.config';
import {getScreenshotPath} from './captureState';

const IMAGE_DIRECTORY = resolve(__dirname, '../../../docs/images');
const STRIPS = {
  player: ['home', 'turf-selection', 'checkout', 'confirmation'],
  owner: ['dashboard', 'calendar', 'editor-price-bands', 'payouts'],
};
const STRIP_STYLE = `
  main {display: flex; gap: 28px; width: max-content}
  img {border: 8px solid #2E362F; border-radius: 32px}
`;

async function writeStrip(page: Page, files: string[], outputFile: string) {
  const images = files.map(
    file => `<img src="data:image/png;base64,${readFileSync(file, 'base64')}">`,
  );
  await page.setContent(
    `<style>${STRIP_STYLE}</style><main>${images.join('')}</main>`,
  );
  const strip = await page.getByRole('main').screenshot({omitBackground: true});
  await sharp(strip).png({palette: true}).toFile(outputFile);
}

/** Playwright's global teardown: writes the README's images. A filtered run may lack their screenshots. */
export default async function composeStrips() {
  const browser = await chromium.launch(config.use?.launchOptions);
  const page = await browser.newPage();
  for (const [stripName, stateNames] of Object.entries(STRIPS)) {
    const files = stateNames.map(name => getScreenshotPath(name, '390-light'));
    if (files.every(existsSync)) {
      await writeStrip(page, files, `${IMAGE_DIRECTORY}/${stripName}.png`);
    }
  }
  await browser.close();
}
