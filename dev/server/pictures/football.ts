import type {Point, Sprite, Viewpoint} from './camera';
import {drawCage} from './enclosure';
import {
  drawGrass,
  drawMarking,
  drawShadow,
  drawSurface,
  SIGNS,
  traceArc,
  traceBoundary,
  traceRectangle,
} from './ground';
import {drawContactShadow, drawPlayers, type Player} from './players';
import type {Layers, Scene, Size, Subject} from './scene';
import {
  drawCircle,
  drawElement,
  fillPath,
  strokePath,
  type Markup,
} from './svg';

const PITCH: Size = {halfLength: 17, halfWidth: 10};
const CAGE: Size = {halfLength: 19.5, halfWidth: 11.5};
const CAGE_HEIGHT = 4.6;
const GOAL_HEIGHT = 2;
const LINE_WIDTH = 0.13;

const VIEWPOINTS: Viewpoint[] = [
  {
    position: [2.5, -7, 2.3],
    target: [17, 1.5],
    focalLength: 820,
    horizonY: 340,
  },
  {position: [-7.5, 0, 3.8], target: [17, 0], focalLength: 900, horizonY: 290},
  {position: [-5, -15, 6.5], target: [10, 1], focalLength: 860, horizonY: 225},
  {position: [3.5, 6, 1.5], target: [17, -2], focalLength: 760, horizonY: 380},
  {position: [-3, 9.5, 4.4], target: [13, -1], focalLength: 880, horizonY: 275},
];

function drawGoal(scene: Scene, end: number, halfWidth: number): Sprite {
  const {camera} = scene;
  const getCorner = (setback: number, side: number, z: number): Point => [
    end * (PITCH.halfLength + setback),
    side * halfWidth,
    z,
  ];
  const traceSide = (side: number): [Point, Point, Point, Point] => [
    getCorner(0, side, GOAL_HEIGHT),
    getCorner(0.7, side, GOAL_HEIGHT),
    getCorner(1.5, side, 0),
    getCorner(0, side, 0),
  ];
  const [left, right] = [traceSide(-1), traceSide(1)];
  const panels: [Point, Point, Point, Point][] = [
    left,
    right,
    [left[1], right[1], right[2], left[2]],
    [left[0], right[0], right[1], left[1]],
  ];
  const frame = [left[3], left[0], right[0], right[3]];
  return {
    anchor: getCorner(1, 0, 0),
    markup: [
      drawShadow(scene, frame, 0.14),
      panels.map(panel => [
        camera.drawPolygon(panel, '#ffffff', 0.12),
        camera.drawNet(panel, '#ffffff', 0.2, 0.5),
      ]),
      [left, right].map(side => camera.drawTube(side, '#dfe7e6', 0.04)),
      camera.drawTube(frame, '#ffffff', 0.13),
    ],
  };
}

function drawBall(scene: Scene, anchor: Point): Sprite {
  const patches = [0, 72, 144, 216, 288].map(degrees =>
    drawElement('g', {transform: `rotate(${degrees})`}, [
      fillPath('M0 0L0 .4L.38 .12zM0 .7L.3 .95H-.3z', '#1b2433'),
      strokePath('M0 0V.8', '#1b2433', 0.05),
    ]),
  );
  const ball = drawElement('g', {transform: 'translate(0 .16) scale(.16)'}, [
    drawCircle(0, 0, 1, '#ffffff'),
    patches,
  ]);
  return {
    anchor,
    markup: scene.camera.drawBillboard(anchor, [
      drawContactShadow(scene, 0.22),
      ball,
    ]),
  };
}

/** Draws an attack on the goal that every viewpoint faces. */
function drawMatch(scene: Scene): Sprite[] {
  const {camera, random} = scene;
  const side = random.pickItem(SIGNS);
  const scatterPoint = (x: number, y: number): Point => [
    x + random.nextFloat(-0.8, 0.8),
    side * y + random.nextFloat(-0.8, 0.8),
  ];
  const striker = scatterPoint(9, 1.6);
  // The ball is beside the striker's boot, on the side of the picture where the goal is.
  const strikerOffset = camera.getRightOffset(striker);
  const goalDirection = Math.sign(
    camera.getRightOffset([PITCH.halfLength, 0]) - strikerOffset,
  );
  const ball = camera.getGroundPoint(
    camera.getDepth(striker) + 0.4,
    strikerOffset + 1.4 * goalDirection,
  );
  const players: Player[] = [
    {anchor: striker, pose: 'kick', isHomeTeam: true},
    {anchor: scatterPoint(11, -4.5), pose: 'run', isHomeTeam: true},
    {anchor: scatterPoint(3.5, -3), pose: 'run', isHomeTeam: true},
    {anchor: scatterPoint(13, 4.5), pose: 'run', isHomeTeam: false},
    {anchor: scatterPoint(5.5, 5.5), pose: 'run', isHomeTeam: false},
    {anchor: scatterPoint(14.5, -6.5), pose: 'stand', isHomeTeam: false},
    {anchor: [16.2, side * 0.3], pose: 'crouch', isHomeTeam: false},
  ];
  return [drawBall(scene, ball), ...drawPlayers(scene, players, ball)];
}

function mirrorOutline(outline: Point[]): Point[][] {
  return SIGNS.map(end => outline.map(([x, y]): Point => [end * x, y]));
}

function drawPitch(
  scene: Scene,
  surface: Markup,
  endMarkings: Point[][],
  goalHalfWidth: number,
): Layers {
  const {halfWidth} = PITCH;
  const lines: Point[][] = [
    traceBoundary(PITCH),
    [
      [0, -halfWidth],
      [0, halfWidth],
    ],
    traceArc([0, 0], 3),
    ...endMarkings.flatMap(mirrorOutline),
  ];
  const cage = drawCage(scene, CAGE, CAGE_HEIGHT, [
    surface,
    lines.map(line => drawMarking(scene, line, LINE_WIDTH)),
    [-12.5, 0, 12.5].map(x =>
      scene.camera.drawPolygon(traceArc([x, 0], 0.16), '#f4faf0'),
    ),
  ]);
  const goals = SIGNS.map(end => drawGoal(scene, end, goalHalfWidth));
  return {...cage, sprites: [...cage.sprites, ...goals, ...drawMatch(scene)]};
}

export const footballPitch: Subject = {
  viewpoints: VIEWPOINTS,
  drawLayers(scene) {
    const penaltyArea = traceRectangle([11, -6.5], [PITCH.halfLength, 6.5]);
    const goalArea = traceRectangle([14.8, -3.8], [PITCH.halfLength, 3.8]);
    const penaltyArc = traceArc([12.5, 0], 3, 120, 240);
    return drawPitch(
      scene,
      drawGrass(scene, CAGE, 1.95),
      [penaltyArea, goalArea, penaltyArc],
      2.5,
    );
  },
};

export const futsalCourt: Subject = {
  viewpoints: VIEWPOINTS,
  drawLayers(scene) {
    const [court, surround] = scene.style.court;
    // Two quarter circles centred on the posts, joined by a straight line.
    const penaltyArea = [
      ...traceArc([PITCH.halfLength, 1.5], 4.5, 90, 180),
      ...traceArc([PITCH.halfLength, -1.5], 4.5, 180, 270),
    ];
    const surface = [
      drawSurface(scene, traceBoundary(CAGE), surround),
      drawSurface(scene, traceBoundary(PITCH), court),
      mirrorOutline(penaltyArea).map(area =>
        drawSurface(scene, area, surround),
      ),
    ];
    return drawPitch(scene, surface, [penaltyArea], 1.5);
  },
};
