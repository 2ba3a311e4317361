import type {Point, Sprite} from './camera';
import type {Scene} from './scene';
import {drawCircle, drawElement, HEIGHT, strokePath, type Markup} from './svg';

type Joint = `${number} ${number}`;
type Limb = [middle: Joint, end: Joint];

/** Joints in metres, for a figure that faces right. The far limb of each pair comes first. */
interface Pose {
  head: [x: number, y: number];
  shoulder: Joint;
  hip: Joint;
  arms: [Limb, Limb];
  legs: [Limb, Limb];
  equipment?: Markup;
}

const FOREGROUND_METRES = 1.5;
const SKIN_COLOURS = ['#c68a5e', '#a96c43', '#8a5535', '#d9a273'];
const BAT = [
  strokePath('M.3 1.42L.4 1.62', '#20262e', 0.04),
  strokePath('M.42 1.66L.64 2.1', '#f2d7a0', 0.11),
];
const RACKET = [
  strokePath('M0 0V.36', '#20262e', 0.02),
  drawElement('ellipse', {
    cy: 0.5,
    rx: 0.11,
    ry: 0.15,
    fill: '#ffffff',
    'fill-opacity': 0.35,
    stroke: '#ffffff',
    'stroke-width': 0.022,
  }),
];

const POSES = {
  run: {
    head: [0.2, 1.62],
    shoulder: '.13 1.34',
    hip: '0 .92',
    arms: [
      ['.32 1.13', '.55 1.28'],
      ['-.17 1.22', '-.2 .98'],
    ],
    legs: [
      ['-.16 .52', '-.56 .42'],
      ['.3 .58', '.18 .08'],
    ],
  },
  kick: {
    head: [-0.1, 1.64],
    shoulder: '-.1 1.36',
    hip: '0 .92',
    arms: [
      ['.2 1.34', '.46 1.44'],
      ['-.38 1.24', '-.56 1.04'],
    ],
    legs: [
      ['.02 .5', '-.1 .06'],
      ['.38 .7', '.76 .5'],
    ],
  },
  stand: {
    head: [0.03, 1.68],
    shoulder: '0 1.4',
    hip: '0 .95',
    arms: [
      ['.19 1.14', '.26 .9'],
      ['-.19 1.14', '-.17 .88'],
    ],
    legs: [
      ['.13 .52', '.15 .06'],
      ['-.07 .52', '-.16 .06'],
    ],
  },
  crouch: {
    head: [0.14, 1.44],
    shoulder: '.08 1.17',
    hip: '-.04 .78',
    arms: [
      ['.36 1.02', '.58 1.08'],
      ['-.24 .98', '-.44 .96'],
    ],
    legs: [
      ['.3 .5', '.34 .06'],
      ['-.26 .46', '-.42 .06'],
    ],
  },
  bowl: {
    head: [0.16, 1.66],
    shoulder: '.06 1.39',
    hip: '0 .95',
    arms: [
      ['.36 1.3', '.44 1.06'],
      ['-.08 1.7', '-.14 2'],
    ],
    legs: [
      ['-.26 .58', '-.6 .3'],
      ['.27 .54', '.46 .06'],
    ],
  },
  bat: {
    head: [0.02, 1.56],
    shoulder: '.02 1.28',
    hip: '-.04 .84',
    arms: [
      ['.3 1.2', '.32 1.46'],
      ['.18 1.1', '.3 1.4'],
    ],
    legs: [
      ['.32 .54', '.36 .06'],
      ['-.22 .44', '-.54 .08'],
    ],
    equipment: BAT,
  },
  smash: {
    head: [-0.04, 2],
    shoulder: '-.08 1.72',
    hip: '0 1.28',
    arms: [
      ['.22 1.84', '.42 2.06'],
      ['-.32 1.94', '-.28 2.24'],
    ],
    legs: [
      ['.16 .88', '-.06 .48'],
      ['-.06 .84', '-.46 .62'],
    ],
    equipment: drawElement(
      'g',
      {transform: 'translate(-.28 2.24) rotate(28)'},
      RACKET,
    ),
  },
  lunge: {
    head: [0.24, 1.4],
    shoulder: '.15 1.14',
    hip: '0 .72',
    arms: [
      ['-.14 1.08', '-.42 1.14'],
      ['.42 1.02', '.68 1.08'],
    ],
    legs: [
      ['-.32 .38', '-.72 .08'],
      ['.44 .54', '.5 .06'],
    ],
    equipment: drawElement(
      'g',
      {transform: 'translate(.68 1.08) rotate(-48)'},
      RACKET,
    ),
  },
} satisfies Record<string, Pose>;

export interface Player {
  anchor: Point;
  pose: keyof typeof POSES;
  isHomeTeam: boolean;
}

/** Draws the first `length` metres of a limb, as a sleeve or a leg of the shorts covers it. */
function drawCuff(
  from: Joint,
  to: Joint,
  colour: string,
  width: number,
  length: number,
): string {
  return drawElement(
    'g',
    {'stroke-dasharray': `${length} 9`},
    strokePath(`M${from}L${to}`, colour, width),
  );
}

function drawFigure(
  {head, shoulder, hip, arms, legs, equipment = ''}: Pose,
  skin: string,
  shirt: string,
): Markup {
  const drawArm = ([elbow, hand]: Limb): Markup => [
    strokePath(`M${shoulder}L${elbow}L${hand}`, skin, 0.085),
    drawCuff(shoulder, elbow, shirt, 0.125, 0.16),
  ];
  const drawLeg = ([knee, foot]: Limb): Markup => [
    strokePath(`M${hip}L${knee}L${foot}`, skin, 0.12),
    drawCuff(foot, knee, shirt, 0.125, 0.24),
    drawCuff(hip, knee, '#1b2433', 0.19, 0.24),
    strokePath(`M${foot}l.13 -.02`, '#151a20', 0.1),
  ];
  return [
    drawArm(arms[0]),
    legs.map(drawLeg),
    drawCuff(shoulder, hip, shirt, 0.3, 0.34),
    drawCircle(head[0] - 0.015, head[1] + 0.025, 0.12, '#1c1512'),
    drawCircle(head[0] + 0.015, head[1] - 0.015, 0.1, skin),
    equipment,
    drawArm(arms[1]),
  ];
}

export function drawContactShadow({lighting}: Scene, radius: number): string {
  return drawElement('ellipse', {
    rx: radius,
    ry: radius * 0.2,
    fill: lighting.ambient,
    'fill-opacity': 0.28,
  });
}

/** Draws `players` facing `focus`, leaving out any whom the bottom edge would cut. */
export function drawPlayers(
  scene: Scene,
  players: Player[],
  focus: Point,
): Sprite[] {
  const {camera, random, style} = scene;
  const {position, focalLength, horizonY} = camera.viewpoint;
  const bottomEdgeDepth = (position[2] * focalLength) / (HEIGHT - horizonY);
  return players
    .filter(
      ({anchor}) =>
        camera.getDepth(anchor) > bottomEdgeDepth + FOREGROUND_METRES,
    )
    .map(({anchor, pose, isHomeTeam}) => {
      const figure = drawFigure(
        POSES[pose],
        random.pickItem(SKIN_COLOURS),
        isHomeTeam ? style.accent : '#f6f7f2',
      );
      const isFacingLeft =
        camera.getRightOffset(anchor) > camera.getRightOffset(focus);
      return {
        anchor,
        markup: camera.drawBillboard(
          anchor,
          [drawContactShadow(scene, 0.55), figure],
          isFacingLeft,
        ),
      };
    });
}
