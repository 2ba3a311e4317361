import {createRandom, getCyclicItem} from '../random';
import {drawBackdrop} from './backdrop';
import {badmintonHall} from './badminton';
import {Camera} from './camera';
import {boxCricketCage, cricketGround} from './cricket';
import {footballPitch, futsalCourt} from './football';
import {LIGHTINGS} from './lighting';
import {createVenueStyle, type Scene} from './scene';
import {
  defineRadialGradient,
  defineVerticalGradient,
  drawElement,
  drawRect,
  HEIGHT,
  WIDTH,
  type Markup,
} from './svg';

const SUBJECTS = {
  football: footballPitch,
  futsal: futsalCourt,
  cricket: cricketGround,
  box_cricket: boxCricketCage,
  badminton: badmintonHall,
};

export type PictureSport = keyof typeof SUBJECTS;

export interface PictureOptions {
  sport: PictureSport;
  /** Seeds the colours and scenery, which all of a venue's pictures share. */
  venueName: string;
  hasPalms: boolean;
  /** Consecutive values differ in both lighting and viewpoint. */
  variant: number;
}

const LIGHT_GRADIENTS = [
  defineRadialGradient('glow', [
    [0, '#fffbe6', 0.95],
    [0.18, '#fff4c8', 0.5],
    [0.5, '#fff0c0', 0.12],
    [1, '#fff0c0', 0],
  ]),
  // A billboard's y axis points up, so a beam's lamp is at offset 1.
  defineVerticalGradient('beam', [
    [0, '#fffbe0', 0],
    [0.5, '#fffbe0', 0.2],
    [1, '#fffbe0', 0.9],
  ]),
  defineRadialGradient('pool', [
    [0, '#f4ff9a', 0.3],
    [0.55, '#f4ff9a', 0.13],
    [1, '#f4ff9a', 0],
  ]),
];

/** Brightens the middle of the playing area and shades the foreground. */
function drawGroundLight({camera, lighting}: Scene): Markup {
  const {horizonY} = camera.viewpoint;
  const groundHeight = HEIGHT - horizonY;
  return [
    defineVerticalGradient('shade', [
      [0.45, lighting.ambient, 0],
      [1, lighting.ambient, 0.18 + lighting.darkness * 0.28],
    ]),
    drawElement('ellipse', {
      cx: WIDTH / 2,
      cy: horizonY + groundHeight * 0.52,
      rx: WIDTH * 0.62,
      ry: groundHeight * 0.42,
      fill: 'url(#pool)',
      'fill-opacity': 0.45 + lighting.darkness * 0.6,
    }),
    drawRect([0, horizonY, WIDTH, groundHeight], 'url(#shade)'),
  ];
}

/** Returns an SVG document. The same options always give the same drawing. */
export function drawPicture({
  sport,
  venueName,
  hasPalms,
  variant,
}: PictureOptions): string {
  const subject = SUBJECTS[sport];
  const scene: Scene = {
    camera: new Camera(getCyclicItem(subject.viewpoints, variant)),
    lighting: getCyclicItem(LIGHTINGS, variant),
    style: createVenueStyle(createRandom(venueName), hasPalms),
    random: createRandom(`${venueName} ${variant}`),
  };
  const {surfaces, sprites} = subject.drawLayers(scene);
  return drawElement(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      width: WIDTH,
      height: HEIGHT,
      'stroke-linecap': 'round',
      'stroke-linejoin': 'round',
    },
    [
      LIGHT_GRADIENTS,
      drawBackdrop(scene),
      surfaces,
      drawGroundLight(scene),
      scene.camera.drawSprites(sprites),
    ],
  );
}
