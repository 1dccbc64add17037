import {
  addPoints,
  createTransform,
  getDistance,
  getHeading,
  interpolatePoint,
  mirrorOutline,
  movePoint,
  type Cubic,
  type Point,
  type Transform,
} from '../graphics/geometry';
import { palette } from '../graphics/palette';
import { drawLines, drawSolid, type Shape } from '../graphics/shapes';

const ROPE_WIDTH = 1.4;

export function drawRope(from: Point, to: Point, sag: number): Shape {
  const getHandle = (ratio: number): Point =>
    addPoints(interpolatePoint(from, to, ratio), [0, -sag]);
  return {
    curves: [[[from, getHandle(0.2), getHandle(0.7), to]]],
    stroke: palette.rope,
    width: ROPE_WIDTH,
  };
}

const ROPE_FOLD: Point[] = [
  [0, 0],
  [1.5, -14],
  [-2, -23],
  [-4.5, -14],
  [0, 0],
];
const ROPE_END: Point[] = [
  [0, 0],
  [-6, -12],
  [-9, -28],
];

/** Spare rope hangs in folds from the fist, never in a coil round it. */
export function drawRopeFolds(hand: Point): Shape {
  const moveToHand = createTransform(hand);
  return drawLines(palette.rope, ROPE_WIDTH, ROPE_FOLD.map(moveToHand), ROPE_END.map(moveToHand));
}

export function drawRopeOverNeck(halterRing: Point, mapNeckSurface: Transform): Shape {
  const crest = mapNeckSurface([0.46, -0.03]);
  const cubic: Cubic = [
    halterRing,
    addPoints(halterRing, [-14, -7]),
    addPoints(mapNeckSurface([0.4, 1]), [-2, -9]),
    crest,
  ];
  return { curves: [[cubic]], stroke: palette.rope, width: ROPE_WIDTH };
}

const CARROT_LEAVES: Point[] = [
  [-4, 0, 'sharp'],
  [-12, 4.5, 'sharp'],
  [-10.5, 1.6, 'sharp'],
  [-15, 0, 'sharp'],
];

export function drawCarrot(hand: Point, tip: Point): Shape[] {
  const transformCarrot = createTransform(hand, getHeading(hand, tip));
  const length = getDistance(hand, tip);
  const root: Point[] = [
    [-6, 0],
    [-4.5, 2.7],
    [0, 3.1],
    [length * 0.7, 2.2],
    [length + 1, 0, 'sharp'],
  ];
  return [
    drawSolid(palette.leaf, mirrorOutline(CARROT_LEAVES).map(transformCarrot)),
    drawSolid(palette.carrot, mirrorOutline(root).map(transformCarrot)),
  ];
}

/** The pale edge keeps the dark shaft visible on the coat and on a dark background. */
export function drawWhip(hand: Point, tip: Point): Shape[] {
  const heading = getHeading(hand, tip);
  const butt = movePoint(hand, heading, -9);
  return [
    drawLines(palette.arrowEdge, 2.4, [butt, tip]),
    drawLines(palette.whip, 1.2, [butt, tip]),
    drawLines(palette.leather, 2.8, [butt, movePoint(hand, heading, 12)]),
  ];
}
