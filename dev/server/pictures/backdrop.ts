import {getUnlitColour} from './lighting';
import type {Scene} from './scene';
import {
  defineVerticalGradient,
  drawCircle,
  drawElement,
  drawRect,
  fillPath,
  HEIGHT,
  listSteps,
  mixColours,
  strokePath,
  WIDTH,
  type Markup,
} from './svg';

const CUMULUS_PATH =
  'M-80 0a18 18 0 0 1 14-26a26 26 0 0 1 40-12a36 36 0 0 1 68 6a22 22 0 0 1 30 12a11 11 0 0 1 6 20z';
const STRATUS_PATH = 'M-110 0h190M-60-11h90M-20 11h150';
const CRESCENT_PATH = 'a22 22 0 1 0 20 30a19 19 0 0 1-20-30z';

function drawSunOrMoon({camera, lighting, random}: Scene): Markup {
  const {horizonY} = camera.viewpoint;
  const x = random.nextFloat(0.15, 0.85) * WIDTH;
  if (lighting.timeOfDay === 'night') {
    const stars = Array.from({length: 70}, () =>
      drawCircle(
        random.nextFloat(0, WIDTH),
        random.nextFloat(0, horizonY * 0.75),
        random.nextFloat(0.6, 1.7),
        '#ffffff',
        random.nextFloat(0.25, 0.9),
      ),
    );
    return [
      stars,
      fillPath(`M${x} ${horizonY * 0.28}${CRESCENT_PATH}`, '#fdf6d8'),
    ];
  }
  const isDusk = lighting.timeOfDay === 'dusk';
  const y = horizonY * (isDusk ? 0.48 : 0.3);
  return [
    drawCircle(x, y, 330, 'url(#glow)', 0.8),
    drawCircle(x, y, isDusk ? 52 : 30, '#fff6d6'),
  ];
}

function drawClouds({camera, lighting, random}: Scene): Markup {
  return listSteps(80, WIDTH - 80, 320).map(columnX => {
    const x = columnX + random.nextFloat(-110, 110);
    const y = camera.viewpoint.horizonY * random.nextFloat(0.2, 0.6);
    return drawElement(
      'g',
      {transform: `translate(${x} ${y}) scale(${random.nextFloat(0.5, 1.15)})`},
      lighting.timeOfDay === 'day'
        ? fillPath(CUMULUS_PATH, lighting.cloud, random.nextFloat(0.6, 0.95))
        : strokePath(
            STRATUS_PATH,
            lighting.cloud,
            12,
            random.nextFloat(0.25, 0.5),
          ),
    );
  });
}

function drawWindows(
  {lighting, random}: Scene,
  [x, y, width, height]: [number, number, number, number],
): string {
  const isDay = lighting.timeOfDay === 'day';
  const panes = listSteps(y + 10, y + height, 12).flatMap(paneY =>
    listSteps(x + 7, x + width - 12, 10)
      .filter(() => random.nextBoolean(isDay ? 0.85 : 0.36))
      .map(paneX => `M${Math.round(paneX)} ${Math.round(paneY)}h5v5h-5z`),
  );
  return fillPath(
    panes.join(''),
    isDay ? '#ffffff' : '#ffd98a',
    isDay ? 0.45 : 0.75,
  );
}

/** `haze` is 0 for the nearest row of buildings and approaches 1 with distance. */
function drawSkyline(scene: Scene, colour: string, haze: number): Markup {
  const {camera, lighting, random} = scene;
  const {horizonY} = camera.viewpoint;
  const downtownX = random.nextFloat(0, WIDTH);
  const buildings: Markup[] = [];
  for (let x = -20; x < WIDTH;) {
    const width = random.nextInt(36, 72);
    const prominence = 0.5 + 0.5 * Math.exp(-(((x - downtownX) / 280) ** 2));
    const height = Math.round(
      horizonY *
        prominence *
        random.nextFloat(0.25 + haze * 0.2, 0.66 + haze * 0.1),
    );
    const y = horizonY - height;
    buildings.push(
      drawRect([x, y, width, height + 1], colour),
      drawRect([x + 8, y - 7, width * random.nextFloat(0.2, 0.6), 8], colour),
      random.nextBoolean(0.25) ? drawRect([x + 12, y - 26, 2, 20], colour) : '',
      drawRect(
        [x + width * 0.72, y, width * 0.28, height],
        lighting.ambient,
        0.12 * (1 - haze),
      ),
      haze === 0 ? drawWindows(scene, [x, y, width, height]) : '',
    );
    x += width + random.nextInt(2, haze === 0 ? 46 : 14);
  }
  return buildings;
}

function drawHills(
  {camera, random}: Scene,
  colour: string,
  haze: number,
): Markup {
  const {horizonY} = camera.viewpoint;
  const phase = random.nextFloat(0, 100);
  const ridge = listSteps(0, WIDTH, 10).map(x => {
    const wave =
      Math.sin(x / 170 + phase) +
      0.45 * Math.sin(x / 71 + phase * 2) +
      0.1 * Math.sin(x / 23 + phase);
    return `L${x} ${(horizonY * (0.82 - haze * 0.24 - wave * 0.07)).toFixed(1)}`;
  });
  return fillPath(
    `M0 ${horizonY + 1}${ridge.join('')}V${horizonY + 1}z`,
    colour,
  );
}

/** Draws the sky, the distant scenery and the bare ground. */
export function drawBackdrop(scene: Scene): Markup {
  const {camera, lighting, style} = scene;
  const {horizonY} = camera.viewpoint;
  const [zenith, middle, horizon] = lighting.sky;
  const ground = getUnlitColour(lighting, '#3d8050');
  const drawScenery = style.scenery === 'skyline' ? drawSkyline : drawHills;
  return [
    defineVerticalGradient('sky', [
      [0, zenith],
      [0.5, middle],
      [0.88, horizon],
    ]),
    defineVerticalGradient('ground', [
      [0, mixColours(ground, lighting.silhouette, 0.7)],
      [0.25, ground],
    ]),
    drawRect([0, 0, WIDTH, horizonY + 1], 'url(#sky)'),
    drawSunOrMoon(scene),
    drawClouds(scene),
    [0.62, 0.34, 0].map(haze =>
      drawScenery(
        scene,
        mixColours(
          lighting.silhouette,
          mixColours(middle, horizon, 0.55),
          haze,
        ),
        haze,
      ),
    ),
    drawRect([0, horizonY, WIDTH, HEIGHT - horizonY], 'url(#ground)'),
  ];
}
