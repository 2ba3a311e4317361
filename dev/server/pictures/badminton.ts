import {
  interpolatePoint,
  listSegments,
  raisePoint,
  type Point,
  type Sprite,
} from './camera';
import {traceWall} from './enclosure';
import {drawMarking, SIGNS, traceBoundary, traceRectangle} from './ground';
import {drawPlayers, type Player} from './players';
import type {Scene, Size, Subject} from './scene';
import {
  drawCircle,
  fillPath,
  listSteps,
  mixColours,
  strokePath,
  type Markup,
} from './svg';
import {drawTrees} from './trees';

const HALL: Size = {halfLength: 9.5, halfWidth: 12};
const COURT: Size = {halfLength: 6.7, halfWidth: 3.05};
const COURT_CENTRES = [-7.6, 0, 7.6];
const SINGLES_HALF_WIDTH = 2.59;
const SHORT_SERVICE_X = 1.98;
const LONG_SERVICE_X = 5.94;
const NET_BOTTOM = 0.79;
const NET_TOP = 1.55;
const SILL_HEIGHT = 1.9;
const LINTEL_HEIGHT = 5.4;
const EAVES_HEIGHT = 6;
const RIDGE_HEIGHT = 8.4;
const FRAME = '#1d2833';

function drawFloor({camera, random}: Scene): Markup {
  const {halfLength, halfWidth} = HALL;
  return [
    camera.drawPolygon(traceBoundary(HALL), '#dca868'),
    listSteps(-halfWidth, halfWidth - 0.3, 0.3).map(y =>
      camera.drawPolygon(
        traceRectangle([-halfLength, y], [halfLength, y + 0.3]),
        '#8a5424',
        random.nextFloat(0, 0.22),
      ),
    ),
  ];
}

/** The walls leave a band of windows open, through which the backdrop shows. */
function drawWalls({camera, style}: Scene): Markup {
  return listSegments(traceBoundary(HALL)).map(([from, to], index) => {
    const wall = mixColours(style.badmintonMat, FRAME, index % 2 ? 0.62 : 0.74);
    const windows = traceWall(from, to, SILL_HEIGHT, LINTEL_HEIGHT);
    const mullions = listSteps(0, 1, 1 / 8).map(amount =>
      interpolatePoint(from, to, amount),
    );
    return [
      camera.drawPolygon(windows, '#ffffff', 0.06),
      camera.drawPolygon(traceWall(from, to, 0, SILL_HEIGHT), wall),
      camera.drawPolygon(traceWall(from, to, 1.35, 1.55), style.accent),
      camera.drawPolygon(
        traceWall(from, to, LINTEL_HEIGHT, RIDGE_HEIGHT),
        wall,
      ),
      camera.drawTube(
        [raisePoint(from, 4.3), raisePoint(to, 4.3)],
        FRAME,
        0.05,
      ),
      mullions.map(foot =>
        camera.drawTube([foot, raisePoint(foot, EAVES_HEIGHT)], FRAME, 0.14),
      ),
    ];
  });
}

function drawRoof({camera}: Scene): Markup {
  const {halfLength, halfWidth} = HALL;
  const lamp = [
    drawCircle(0, 0, 1.3, 'url(#glow)', 0.7),
    fillPath('M-.3 0L-.1 .22H.1L.3 0z', '#566573'),
    strokePath('M-.26 0H.26', '#ffffff', 0.09),
  ];
  return [
    SIGNS.map(side =>
      camera.drawPolygon(
        [
          [-halfLength, side * halfWidth, EAVES_HEIGHT],
          [halfLength, side * halfWidth, EAVES_HEIGHT],
          [halfLength, 0, RIDGE_HEIGHT],
          [-halfLength, 0, RIDGE_HEIGHT],
        ],
        side > 0 ? '#2b3947' : '#24303d',
      ),
    ),
    listSteps(halfLength, -halfLength, 3.2).map(x => {
      const webbing = listSteps(-halfWidth, halfWidth, 1.5).map(
        (y, index): Point => [
          x,
          y,
          index % 2
            ? RIDGE_HEIGHT -
              ((RIDGE_HEIGHT - EAVES_HEIGHT) * Math.abs(y)) / halfWidth
            : EAVES_HEIGHT,
        ],
      );
      return [
        camera.drawTube(
          [...webbing, [x, -halfWidth, EAVES_HEIGHT]],
          '#62758a',
          0.06,
        ),
        [-9, -3, 3, 9].map(y =>
          camera.drawBillboard([x, y, EAVES_HEIGHT - 0.25], lamp),
        ),
      ];
    }),
  ];
}

function drawCourt(scene: Scene, centreY: number): Markup {
  const traceBox = (halfLength: number, halfWidth: number): Point[] =>
    traceRectangle(
      [-halfLength, centreY - halfWidth],
      [halfLength, centreY + halfWidth],
    );
  const {halfLength, halfWidth} = COURT;
  const lines = [
    traceBox(halfLength, halfWidth),
    traceBox(halfLength, SINGLES_HALF_WIDTH),
    traceBox(LONG_SERVICE_X, halfWidth),
    traceBox(SHORT_SERVICE_X, halfWidth),
    ...SIGNS.map((end): Point[] => [
      [end * SHORT_SERVICE_X, centreY],
      [end * halfLength, centreY],
    ]),
  ];
  return [
    scene.camera.drawPolygon(
      traceBox(halfLength + 0.7, halfWidth + 0.45),
      scene.style.badmintonMat,
    ),
    lines.map(line => drawMarking(scene, line, 0.055)),
  ];
}

function drawCourtNet({camera}: Scene, centreY: number): Sprite {
  const posts: [Point, Point] = [
    [0, centreY - COURT.halfWidth],
    [0, centreY + COURT.halfWidth],
  ];
  const mesh = traceWall(...posts, NET_BOTTOM, NET_TOP);
  return {
    anchor: [0, centreY],
    markup: [
      camera.drawPolygon(mesh, FRAME, 0.3),
      camera.drawNet(mesh, '#ffffff', 0.09, 0.35),
      camera.drawPolygon(
        traceWall(...posts, NET_TOP - 0.07, NET_TOP),
        '#ffffff',
      ),
      posts.map(post =>
        camera.drawTube([post, raisePoint(post, NET_TOP)], '#ffc933', 0.07),
      ),
    ],
  };
}

function drawRally(scene: Scene, centreY: number): Sprite[] {
  const {camera, random} = scene;
  const side = random.pickItem(SIGNS);
  const players = SIGNS.map((end): Player => ({
    anchor: [
      end * random.nextFloat(2.4, 3.4),
      centreY + end * side * random.nextFloat(0.8, 1.8),
    ],
    pose: end === side ? 'smash' : 'lunge',
    isHomeTeam: end < 0,
  }));
  const anchor: Point = [0, centreY, random.nextFloat(2.5, 3)];
  const shuttlecock = [
    fillPath('M0 0L.2 .04L.12 .17z', '#ffffff'),
    drawCircle(0, 0, 0.035, '#ffffff'),
  ];
  return [
    ...drawPlayers(scene, players, anchor),
    {anchor, markup: camera.drawBillboard(anchor, shuttlecock)},
  ];
}

export const badmintonHall: Subject = {
  viewpoints: [
    {position: [-9.4, 0, 2.7], target: [0, 0], focalLength: 660, horizonY: 270},
    {
      position: [-9, -5.2, 2.9],
      target: [0, 0.3],
      focalLength: 720,
      horizonY: 275,
    },
    {
      position: [-8.6, 4.4, 2.2],
      target: [0, -0.2],
      focalLength: 700,
      horizonY: 315,
    },
  ],
  drawLayers: scene => ({
    surfaces: [
      scene.camera.drawSprites(
        drawTrees(scene, {halfLength: 30, halfWidth: 30}),
      ),
      drawFloor(scene),
      COURT_CENTRES.map(centreY => drawCourt(scene, centreY)),
      drawWalls(scene),
      drawRoof(scene),
    ],
    sprites: COURT_CENTRES.flatMap(centreY => [
      drawCourtNet(scene, centreY),
      ...drawRally(scene, centreY),
    ]),
  }),
};
