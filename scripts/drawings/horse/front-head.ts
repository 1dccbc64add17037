import {
  addPoints,
  createTransform,
  mirrorOutlineX,
  mirrorPairX,
  type Point,
  type Transform,
} from '../graphics/geometry';
import { palette } from '../graphics/palette';
import { drawFill, drawLines, drawSolid, type Shape } from '../graphics/shapes';

// Head space: the poll is the origin and y runs up. Outlines are one half.
const FRONT_FACE: Point[] = [
  [0, 1],
  [7.5, -2],
  [10.6, -10],
  [12.4, -17],
  [10.6, -27],
  [7.4, -41],
  [8.2, -50],
  [6, -56.5],
  [0, -58.5],
];
const FRONT_JAW: Point[] = [
  [0, -8],
  [10, -14],
  [11.6, -29],
  [6.5, -45],
  [0, -52],
];
const FRONT_EAR: Point[] = [
  [3, -1],
  [4, 8],
  [9.5, 16, 'sharp'],
  [11.6, 7],
  [8.6, -4],
];
const FRONT_EAR_HOLLOW: Point[] = [
  [6.4, 0, 'sharp'],
  [6.3, 7],
  [9.2, 12.5, 'sharp'],
  [9.6, 6],
];
const FRONT_EYE: Point[] = [
  [11.8, -15.5, 'sharp'],
  [9, -17.5],
  [9.2, -21.5, 'sharp'],
  [12, -19.6],
];
const FRONT_NOSTRIL: Point[] = [
  [6.6, -47.5, 'sharp'],
  [3.4, -50],
  [3.6, -53.6],
  [6, -52],
];
const FRONT_MUZZLE: Point[] = [
  [0, -47],
  [7.5, -44, 'sharp'],
  [8.2, -50],
  [6, -56.5],
  [0, -58.5],
];
const FRONT_BLAZE: Point[] = [
  [0, -10],
  [3.6, -17],
  [2, -27],
  [2.4, -42],
  [0, -48],
];
const FRONT_FORELOCK: Point[] = [
  [0, 3],
  [5, -2],
  [5, -12, 'sharp'],
  [2, -9, 'sharp'],
  [-1.5, -16, 'sharp'],
  [-5, -4],
];
const NOSEBAND: Point[] = [
  [-8.4, -35.5],
  [0, -37],
  [8.4, -35.5],
];
const CHEEK_STRAP: Point[] = [
  [8.4, -35.5],
  [11.8, -24],
];

/** `turn` is from -1 to 1; it shifts the nearer parts of the head further towards positive x. */
export function drawFrontHead(poll: Point, turn: number): { shapes: Shape[]; halterRing: Point } {
  const transformFace: Transform = ([x, y, corner]) => [
    poll[0] + x - Math.min(0, y) * turn * 0.3,
    poll[1] + y,
    corner,
  ];
  const transformJaw: Transform = (point) => addPoints(transformFace(point), [-turn * 7, 0]);
  const mapOutline = (half: Point[]): Point[] => mirrorOutlineX(half).map(transformFace);
  const mapPair = (points: Point[]): Point[][] =>
    mirrorPairX(points).map((side) => side.map(transformFace));
  const moveToRidge = createTransform([turn * 2.5, 0]);
  return {
    shapes: [
      drawSolid(palette.coatFar, mirrorOutlineX(FRONT_JAW).map(transformJaw)),
      drawSolid(palette.coat, ...mapPair(FRONT_EAR)),
      drawFill(palette.hair, 1, ...mapPair(FRONT_EAR_HOLLOW)),
      drawSolid(palette.coat, mapOutline(FRONT_FACE)),
      drawFill(palette.muzzle, 0.45, mapOutline(FRONT_MUZZLE)),
      drawFill(palette.marking, 1, mapOutline(FRONT_BLAZE).map(moveToRidge)),
      drawFill(palette.outline, 1, ...mapPair(FRONT_EYE), ...mapPair(FRONT_NOSTRIL)),
      drawSolid(palette.hair, FRONT_FORELOCK.map(transformFace)),
      drawLines(palette.halter, 1.8, NOSEBAND.map(transformFace), ...mapPair(CHEEK_STRAP)),
    ],
    halterRing: transformFace([8, -38]),
  };
}
