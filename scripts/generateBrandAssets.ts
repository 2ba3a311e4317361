// Derives the icons and splash images from the mark, and copies the fonts into the Android project.
import {copyFile, cp, mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp, {type Sharp} from 'sharp';
import {FONT_FAMILIES, PALETTES} from '../src/constants/theme';

const MARK_PATH = 'src/assets/brand/mark.svg';
const ANDROID_DIRECTORY = 'android/app/src/main';
const IOS_DIRECTORY = 'ios/Pitchlight/Images.xcassets';

const SPLASH_MARK_SIZE = 128;
const IOS_ICON_SIZE = 1024;
const IOS_SCALES = [2, 3];
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

/** Sizes are in density-independent pixels. */
interface MarkLayout {
  size: number;
  padding: number;
  hasTile: boolean;
}

const FULL_MARK = {size: SPLASH_MARK_SIZE, padding: 0, hasTile: true};

const ANDROID_IMAGES = [
  {type: 'mipmap', name: 'ic_launcher', size: 44, padding: 2, hasTile: true},
  // A launcher shows the inner 72 dp of an adaptive icon's 108 dp.
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    size: 68,
    padding: 20,
    hasTile: false,
  },
  // The status bar uses only the alpha channel.
  {
    type: 'drawable',
    name: 'ic_notification',
    size: 24,
    padding: 0,
    hasTile: false,
  },
  // A splash icon is 288 dp, masked to a circle of 192 dp.
  {
    type: 'drawable',
    name: 'splash_mark',
    size: SPLASH_MARK_SIZE,
    padding: 80,
    hasTile: true,
  },
];

function renderMark(
  {size, padding, hasTile}: MarkLayout,
  scale: number,
): Sharp {
  const edge = padding * scale;
  const stylesheet = `#tile { display: ${hasTile ? 'inline' : 'none'} }`;
  return sharp(MARK_PATH, {svg: {stylesheet}})
    .resize(size * scale)
    .extend({
      top: edge,
      right: edge,
      bottom: edge,
      left: edge,
      background: 'transparent',
    });
}

async function writePng(image: Sharp, outputPath: string): Promise<void> {
  await mkdir(path.dirname(outputPath), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(outputPath);
}

async function writeAndroidAssets(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const {type, name, ...layout} of ANDROID_IMAGES) {
      await writePng(
        renderMark(layout, scale),
        `${ANDROID_DIRECTORY}/res/${type}-${density}/${name}.png`,
      );
    }
  }
  for (const family of Object.values(FONT_FAMILIES)) {
    await cp(
      `src/assets/fonts/${family}.ttf`,
      `${ANDROID_DIRECTORY}/assets/fonts/${family}.ttf`,
    );
  }
}

async function writeIosAssets(): Promise<void> {
  // The App Store rejects an icon that has an alpha channel.
  await writePng(
    renderMark({size: IOS_ICON_SIZE, padding: 0, hasTile: false}, 1).flatten({
      background: PALETTES.light.ink,
    }),
    `${IOS_DIRECTORY}/AppIcon.appiconset/icon.png`,
  );
  for (const scale of IOS_SCALES) {
    await writePng(
      renderMark(FULL_MARK, scale),
      `${IOS_DIRECTORY}/SplashMark.imageset/mark@${scale}x.png`,
    );
  }
}

async function writeSharedAssets(): Promise<void> {
  await copyFile(MARK_PATH, 'public/favicon.svg');
  await copyFile(MARK_PATH, 'server/pages/assets/mark.svg');
  await writePng(renderMark(FULL_MARK, 3), 'src/assets/brand/mark.png');
}

void Promise.all([writeAndroidAssets(), writeIosAssets(), writeSharedAssets()]);
