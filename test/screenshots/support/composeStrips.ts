import {existsSync, mkdirSync} from 'node:fs';
import {resolve} from 'node:path';
import sharp from 'sharp';
import {getScreenshotPath} from './captureState';

const IMAGE_DIRECTORY = resolve(__dirname, '../../../docs/images');
const STRIPS = {
  player: ['home', 'turf-selection', 'checkout', 'confirmation'],
  owner: ['dashboard', 'calendar', 'editor-price-bands', 'payouts'],
};
const WIDTH = 390;
const HEIGHT = 844;
const BEZEL = 8;
const RADIUS = 28;
const GAP = 28;
const FRAME_WIDTH = WIDTH + 2 * BEZEL;
const FRAME_HEIGHT = HEIGHT + 2 * BEZEL;

function drawRoundedRectangle(width: number, height: number, radius: number) {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><rect width="100%" height="100%" rx="${radius}" fill="#2E362F"/></svg>`,
  );
}

async function frameScreenshot(file: string) {
  const screen = await sharp(file)
    .ensureAlpha()
    .composite([
      {input: drawRoundedRectangle(WIDTH, HEIGHT, RADIUS), blend: 'dest-in'},
    ])
    .toBuffer();
  return sharp(drawRoundedRectangle(FRAME_WIDTH, FRAME_HEIGHT, RADIUS + BEZEL))
    .composite([{input: screen}])
    .png()
    .toBuffer();
}

async function writeStrip(files: string[], outputFile: string) {
  const frames = await Promise.all(files.map(frameScreenshot));
  await sharp({
    create: {
      width: frames.length * (FRAME_WIDTH + GAP) - GAP,
      height: FRAME_HEIGHT,
      channels: 4,
      background: 'transparent',
    },
  })
    .composite(
      frames.map((input, index) => ({
        input,
        left: index * (FRAME_WIDTH + GAP),
        top: 0,
      })),
    )
    .png({palette: true})
    .toFile(outputFile);
}

/** Playwright's global teardown: writes the README's images. A filtered run may lack their screenshots. */
export default async function composeStrips() {
  mkdirSync(IMAGE_DIRECTORY, {recursive: true});
  for (const [stripName, stateNames] of Object.entries(STRIPS)) {
    const files = stateNames.map(name => getScreenshotPath(name, '390-light'));
    if (files.every(existsSync)) {
      await writeStrip(files, `${IMAGE_DIRECTORY}/${stripName}.png`);
    }
  }
}
