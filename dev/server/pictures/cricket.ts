import {listSegments, type Point, type Sprite} from './camera';
import {drawBoard, drawCage, drawFloodlight, traceWall} from './enclosure';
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
import {getLitColour} from './lighting';
import {drawPlayers, type Player} from './players';
import type {Scene, Size, Subject} from './scene';
import {drawCircle, listSteps, mixColours, type Markup} from './svg';
import {drawTrees} from './trees';

const STUMP_HEIGHT = 0.74;
const CREASE_DEPTH = 1.22;
const GROUND_RADIUS = 36;
const GROUND_WICKET_X = 10.06;
const BOX: Size = {halfLength: 14, halfWidth: 8};
const BOX_HEIGHT = 5.5;
const BOX_WICKET_X = 7;

function drawStrip(scene: Scene, wicketX: number, colour: string): Markup {
  const creases = SIGNS.flatMap((end): Point[][] => {
    const poppingX = end * (wicketX - CREASE_DEPTH);
    return [
      traceRectangle([poppingX, -1.32], [end * wicketX, 1.32]),
      [
        [poppingX, -1.6],
        [poppingX, 1.6],
      ],
      ...SIGNS.map((side): Point[] => [
        [poppingX, side * 1.32],
        [end * (wicketX + 1), side * 1.32],
      ]),
    ];
  });
  return [
    drawSurface(
      scene,
      traceBoundary({halfLength: wicketX + 1.5, halfWidth: 1.65}),
      colour,
    ),
    drawSurface(
      scene,
      traceBoundary({halfLength: wicketX - CREASE_DEPTH, halfWidth: 0.6}),
      mixColours(colour, '#ffffff', 0.12),
    ),
    creases.map(crease => drawMarking(scene, crease, 0.06)),
  ];
}

function drawWicket(scene: Scene, x: number, colour: string): Sprite {
  const stumps = [-0.13, 0, 0.13].map((y): Point[] => [
    [x, y],
    [x, y, STUMP_HEIGHT],
  ]);
  return {
    anchor: [x, 0],
    markup: [
      stumps.map(stump => drawShadow(scene, stump, 0.05)),
      stumps.map(stump => [
        scene.camera.drawTube(stump, '#5a3d1e', 0.058),
        scene.camera.drawTube(stump, colour, 0.044),
      ]),
      scene.camera.drawTube(
        [
          [x, -0.13, STUMP_HEIGHT + 0.03],
          [x, 0.13, STUMP_HEIGHT + 0.03],
        ],
        '#e8445a',
        0.028,
      ),
    ],
  };
}

/** Draws a delivery to the batter at the near end, where every viewpoint is. */
function drawMatch(
  scene: Scene,
  wicketX: number,
  stumpColour: string,
): Sprite[] {
  const {camera, random} = scene;
  // The batter stands on the camera's side of the stumps, so that neither hides the other.
  const batter: Point = [
    CREASE_DEPTH - wicketX,
    0.5 * Math.sign(camera.viewpoint.position[1]),
  ];
  const ball: Point = [
    3 - wicketX,
    batter[1] * random.nextFloat(2, 3.5),
    random.nextFloat(1.6, 2.6),
  ];
  const fielders = [
    [0, 6],
    [-1, -5.5],
    [9, -5],
    [10, 5],
  ].map(([x = 0, y = 0]): Player => ({
    anchor: [x + random.nextFloat(-1.5, 1.5), y + random.nextFloat(-1, 1)],
    pose: random.pickItem(['crouch', 'stand', 'run'] as const),
    isHomeTeam: false,
  }));
  const others: Player[] = [
    {anchor: [wicketX - 2, -0.9], pose: 'bowl', isHomeTeam: false},
    {anchor: [wicketX - 1, 1.9], pose: 'stand', isHomeTeam: true},
    ...fielders,
  ];
  return [
    ...SIGNS.map(end => drawWicket(scene, end * wicketX, stumpColour)),
    ...drawPlayers(
      scene,
      [{anchor: batter, pose: 'bat', isHomeTeam: true}],
      ball,
    ),
    ...drawPlayers(scene, others, batter),
    {
      anchor: ball,
      markup: camera.drawBillboard(ball, [
        drawCircle(0, 0, 0.075, '#ffffff'),
        drawCircle(0, 0, 0.06, '#e0303f'),
      ]),
    },
  ];
}

function drawOutfield(scene: Scene): Markup {
  const {grass} = scene.style;
  const sightScreen = traceWall(
    [GROUND_RADIUS, -5],
    [GROUND_RADIUS, 5],
    0.4,
    5,
  );
  return [
    listSteps(GROUND_RADIUS, 3, 3).map((radius, index) =>
      drawSurface(
        scene,
        traceArc([0, 0], radius),
        index % 2 ? grass : mixColours(grass, '#053b1e', 0.15),
      ),
    ),
    drawMarking(scene, traceArc([0, 0], GROUND_RADIUS - 3), 0.35),
    drawSurface(scene, sightScreen, '#f4f6f0'),
    scene.camera.drawNet(sightScreen, '#33454e', 1.2, 0.2),
    listSegments(traceArc([0, 0], GROUND_RADIUS)).map(([from, to], index) =>
      drawBoard(scene, from, to, index),
    ),
  ];
}

function drawRoofNet({camera, lighting}: Scene): Markup {
  const {halfLength, halfWidth} = BOX;
  const colour = getLitColour(
    lighting,
    lighting.timeOfDay === 'night' ? '#7f98a6' : '#33454e',
  );
  const traceBeam = (x: number): [Point, Point] => [
    [x, -halfWidth, BOX_HEIGHT],
    [x, halfWidth, BOX_HEIGHT],
  ];
  const [near, far] = [traceBeam(-halfLength), traceBeam(halfLength)];
  return [
    camera.drawNet([near[0], near[1], far[1], far[0]], colour, 0.6, 0.2),
    listSteps(-halfLength, halfLength, 4).map(x =>
      camera.drawTube(traceBeam(x), colour, 0.05),
    ),
  ];
}

export const cricketGround: Subject = {
  viewpoints: [
    {
      position: [-16.5, -2.6, 1.9],
      target: [0, 0.6],
      focalLength: 900,
      horizonY: 340,
    },
    {
      position: [-17, -8, 4],
      target: [-3, 0.5],
      focalLength: 920,
      horizonY: 275,
    },
    {
      position: [-16, 4.2, 2.3],
      target: [-2, -1],
      focalLength: 880,
      horizonY: 325,
    },
  ],
  drawLayers(scene) {
    const masts = traceArc([0, 0], GROUND_RADIUS + 1).filter(
      (_, index) => index % 6 === 3,
    );
    return {
      surfaces: [
        scene.camera.drawSprites(
          drawTrees(scene, {
            halfLength: GROUND_RADIUS,
            halfWidth: GROUND_RADIUS,
          }),
        ),
        drawOutfield(scene),
        drawStrip(scene, GROUND_WICKET_X, '#dcc088'),
      ],
      sprites: [
        ...masts.map(mast => drawFloodlight(scene, mast, 14.5)),
        ...drawMatch(scene, GROUND_WICKET_X, '#fff6df'),
      ],
    };
  },
};

export const boxCricketCage: Subject = {
  viewpoints: [
    {
      position: [-13.5, -1.4, 2.1],
      target: [7, 0],
      focalLength: 820,
      horizonY: 335,
    },
    {position: [-13, -6, 3], target: [0, 1.2], focalLength: 800, horizonY: 305},
    {
      position: [-13, 4.4, 2.4],
      target: [0, -1.2],
      focalLength: 800,
      horizonY: 325,
    },
  ],
  drawLayers(scene) {
    const cage = drawCage(scene, BOX, BOX_HEIGHT, [
      drawGrass(scene, BOX, 2),
      drawMarking(scene, traceBoundary(BOX, -0.8), 0.1),
      drawStrip(scene, BOX_WICKET_X, scene.style.court[1]),
    ]);
    return {
      surfaces: [cage.surfaces, drawRoofNet(scene)],
      sprites: [...cage.sprites, ...drawMatch(scene, BOX_WICKET_X, '#ffd93d')],
    };
  },
};
