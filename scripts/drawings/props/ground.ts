import {
  addPoints,
  createTransform,
  interpolatePoint,
  interpolateValue,
  markCorner,
  type Point,
} from '../graphics/geometry';
import { palette } from '../graphics/palette';
import {
  addOutline,
  drawCircle,
  drawFill,
  drawLines,
  drawSolid,
  OUTLINE_WIDTH,
  type Shape,
} from '../graphics/shapes';

export function drawGround(center: Point, radii: Point): Shape {
  return { center, radii, fill: palette.ground, opacity: 0.22 };
}

const POLE_RADIUS = 4.6;
const POLE_BAND_COUNT = 5;

/** A striped pole whose `nearEnd` faces the viewer. */
export function drawPole(nearEnd: Point, farEnd: Point): Shape[] {
  const getBand = (index: number): Point[] =>
    [index, index + 1].map((edge) => interpolatePoint(nearEnd, farEnd, edge / POLE_BAND_COUNT));
  return [
    drawLines(palette.outline, 2 * POLE_RADIUS + OUTLINE_WIDTH, [nearEnd, farEnd]),
    drawLines(palette.poleBand, 2 * POLE_RADIUS - OUTLINE_WIDTH, [nearEnd, farEnd]),
    {
      ...drawLines(palette.pole, 2 * POLE_RADIUS - OUTLINE_WIDTH, getBand(1), getBand(3)),
      lineCap: 'butt',
    },
    addOutline(drawCircle(palette.pole, nearEnd, POLE_RADIUS)),
  ];
}

/** Lies across the horse's path at `x`, seen nearly end on. */
export const drawGroundPole = (x: number): Shape[] => drawPole([x - 15, -25], [x + 9, 16]);

const BLOCK: Point[] = [
  [-11, 0],
  [-9, 17],
  [-4, 17],
  [0, 13],
  [4, 17],
  [9, 17],
  [11, 0],
];
const BLOCK_LIFT = 15;

/** Lies across the horse's path at `x`, with `raisedEnd` on a block. */
export function drawRaisedPole(x: number, raisedEnd: 'near' | 'far'): Shape[] {
  const nearEnd: Point = [x - 17, -28];
  const farEnd: Point = [x + 10, 16];
  const base = addPoints(raisedEnd === 'near' ? nearEnd : farEnd, [0, -POLE_RADIUS]);
  const liftEnd = createTransform([0, BLOCK_LIFT]);
  return [
    drawSolid(palette.block, BLOCK.map(markCorner).map(createTransform(base))),
    ...(raisedEnd === 'near'
      ? drawPole(liftEnd(nearEnd), farEnd)
      : drawPole(nearEnd, liftEnd(farEnd))),
  ];
}

const CONE_BASE: Point[] = [
  [-18, -3],
  [-14, 4],
  [14, 4],
  [18, -3],
];
const CONE_BODY: Point[] = [
  [-12, 1],
  [-2.5, 42],
  [2.5, 42],
  [12, 1],
];
const CONE_BAND: Point[] = [
  [-8.3, 17],
  [-6, 27],
  [6, 27],
  [8.3, 17],
];

export function drawCone(position: Point): Shape[] {
  const mapPoints = (points: Point[]): Point[] =>
    points.map(markCorner).map(createTransform(position));
  return [
    drawSolid(palette.cone, mapPoints(CONE_BASE)),
    drawSolid(palette.cone, mapPoints(CONE_BODY)),
    drawSolid(palette.pole, mapPoints(CONE_BAND)),
  ];
}

/** A grass wedge whose surface runs from `bottom` to `top`. */
export function drawSlope(bottom: Point, top: Point): Shape[] {
  const baseY = bottom[1] - 22;
  const wedge: Point[] = [bottom, top, [top[0], baseY], [bottom[0], baseY]];
  return [
    drawFill(palette.grass, 0.4, wedge.map(markCorner)),
    drawLines(palette.grass, 1.6, [bottom, top]),
  ];
}

const FENCE_HEIGHT = 118;
const FENCE_FAR_SCALE = 0.72;

/** A post-and-rail fence that runs away from the viewer. */
export function drawFence(nearEnd: Point, farEnd: Point): Shape[] {
  const getPoint = (along: number, heightRatio: number): Point =>
    addPoints(interpolatePoint(nearEnd, farEnd, along), [
      0,
      FENCE_HEIGHT * heightRatio * interpolateValue(1, FENCE_FAR_SCALE, along),
    ]);
  const posts = [0, 0.56, 1].map((along) => [getPoint(along, 0), getPoint(along, 1)]);
  const rails = [0.5, 0.9].map((heightRatio) => [
    getPoint(0, heightRatio),
    getPoint(1, heightRatio),
  ]);
  return [drawLines(palette.ground, 4, ...posts, ...rails)];
}
