import { createSpline, type Point, type Transform } from '../graphics/geometry';
import { palette } from '../graphics/palette';
import {
  addOutline,
  applyOpacity,
  drawCircle,
  drawFill,
  drawLines,
  drawOpenShape,
  drawSolid,
  type Shape,
} from '../graphics/shapes';

// Head space: the poll is the origin, x runs down the face and y out of the forehead.
export const THROATLATCH: Point = [14, -26.4];
export const HALTER_RING: Point = [38.8, -22];
export const LIPS: Point = [60, -14];

const OUTLINE: Point[] = [
  [-1, -0.8],
  [7, 3],
  [17, 4.2], // brow
  [31, 2.4],
  [46, 1],
  [55, -0.3],
  [60.3, -4.3],
  [62.3, -10.5], // upper lip
  [59.4, -14.2, 'sharp'],
  [57.8, -16.8],
  [52.5, -18.8], // chin
  [47, -17.6],
  [33, -21.8],
  [24, -27], // jowl
  [14, -26.6],
  [8.5, -21.5],
];
const NEAR_EAR: Point[] = [
  [2, -7],
  [-5, -6],
  [-10.5, -0.5],
  [-12.5, 5.5, 'sharp'],
  [-5, 3.6],
  [1, 0.2],
  [4.5, -2],
];
const EAR_HOLLOW: Point[] = [
  [1.5, -2.6, 'sharp'],
  [-5.5, -1.8],
  [-10.6, 4, 'sharp'],
  [-4, 1.6],
];
const FAR_EAR: Point[] = [
  [1, -2],
  [-5, 3],
  [-7.5, 10.5, 'sharp'],
  [0, 7.5],
  [6, 1],
];
const FORELOCK: Point[] = [
  [-2, 0, 'sharp'],
  [4, 4.6],
  [12, 5.8],
  [20, 5, 'sharp'],
  [14, 3, 'sharp'],
  [17, 0.8, 'sharp'],
  [9, -0.3],
  [3, -2, 'sharp'],
];
const BLAZE: Point[] = [
  [14, 3.5, 'sharp'],
  [31, 2],
  [46, 0.6],
  [55, -0.7, 'sharp'],
  [45, -1.6],
  [30, -0.2],
  [20, 0.4],
];
const MUZZLE: Point[] = [
  [55, -0.3, 'sharp'],
  [60.3, -4.3],
  [62.3, -10.5],
  [57.8, -16.8],
  [52.5, -18.8],
  [48, -17.7, 'sharp'],
  [49.5, -8],
];
const EYE: Point[] = [
  [16.3, -6.2, 'sharp'],
  [18.6, -3.3],
  [22.6, -3.4, 'sharp'],
  [20.4, -6.6],
];
const NOSTRIL: Point[] = [
  [52.3, -5, 'sharp'],
  [55.5, -3.4],
  [58.3, -5.8],
  [57, -8.2],
  [55.2, -6.2],
];
const MOUTH: Point[] = [
  [59.4, -14.2],
  [55, -13.4],
  [50.5, -13.3],
];
const BROW: Point[] = [
  [14, -5.5],
  [16.5, -1.8],
  [21, -1.3],
];
const CHEEK: Point[] = [
  [21, -11],
  [31, -9],
];
const JOWL: Point[] = [
  [29, -24],
  [31.5, -19.5],
  [31.5, -15],
];
const JAW_SHADOW: Point[] = [
  [47, -17.6, 'sharp'],
  [33, -21.8],
  [24, -27],
  [14, -26.6],
  [7.5, -20, 'sharp'],
  [19, -22.5],
  [31, -16.5],
];
const HALTER: Point[][] = [
  [
    [-3, -1],
    [1.5, -9.5],
    [12, -14.5, 'sharp'],
    [38, -10.5],
  ],
  [
    [37.5, 1.3],
    [38, -10.5],
    [38.5, -20],
  ],
  [
    [12, -14.5],
    [12.5, -21],
    [15, -27],
  ],
];

export function drawHead(transformHead: Transform): Shape[] {
  const mapPoints = (points: Point[]): Point[] => points.map(transformHead);
  return [
    drawSolid(palette.coatFar, mapPoints(FAR_EAR)),
    drawOpenShape(palette.coat, createSpline(mapPoints(OUTLINE))),
    drawFill(palette.outline, 0.14, mapPoints(JAW_SHADOW)),
    drawFill(palette.muzzle, 0.45, mapPoints(MUZZLE)),
    drawFill(palette.marking, 1, mapPoints(BLAZE)),
    applyOpacity(
      0.4,
      drawLines(palette.outline, 0.6, mapPoints(BROW), mapPoints(CHEEK), mapPoints(JOWL)),
    ),
    drawSolid(palette.hair, mapPoints(FORELOCK)),
    drawLines(palette.halter, 1.8, ...HALTER.map(mapPoints)),
    drawOpenShape(palette.coat, createSpline(mapPoints(NEAR_EAR))),
    drawFill(palette.hair, 1, mapPoints(EAR_HOLLOW)),
    drawFill(palette.outline, 1, mapPoints(EYE), mapPoints(NOSTRIL)),
    drawLines(palette.outline, 0.7, mapPoints(MOUTH)),
    drawCircle(palette.marking, transformHead([19.2, -4.3]), 0.5),
    addOutline(drawCircle(palette.metal, transformHead(HALTER_RING), 1.5)),
    drawCircle(palette.metal, transformHead([38, -10.5]), 1.2),
    drawCircle(palette.metal, transformHead([12, -14.5]), 1.2),
  ];
}
