import {
  addPoints,
  clampValue,
  createSpline,
  createTransform,
  getCubicHeading,
  getCubicPoint,
  interpolatePoint,
  interpolateValue,
  markCorner,
  mirrorOutlineX,
  movePoint,
  rotatePoint,
  scalePoint,
  type Cubic,
  type Point,
  type Transform,
} from '../graphics/geometry';
import { palette } from '../graphics/palette';
import {
  applyOpacity,
  drawFill,
  drawLines,
  drawOpenShape,
  drawSolid,
  type Shape,
} from '../graphics/shapes';
import {
  AXIAL_BARREL,
  AXIAL_FORELEG,
  AXIAL_HIND_LEG,
  AXIAL_HOOF,
  FOREHAND,
  HOOF_OFFSET,
  type AxialLegShape,
} from './axial-shapes';
import { drawFrontHead } from './front-head';
import { drawHead, HALTER_RING } from './head';
import { paintLeg } from './legs';
import { drawMuscles } from './muscles';

export interface AxialHoof {
  x: number;
  /** Height above the ground. A negative value brings the hoof nearer to the viewer. */
  lift?: number;
}

type Side = 'left' | 'right';

/** The horse from the front (its left at positive x) or from behind (its left at negative x). */
export interface HorseAxialPose {
  /** A difference between `shoulderX` and `hipX` angles the body to the viewer. */
  shoulderX: number;
  hipX: number;
  poll: Point;
  /** How far the nose turns to the horse's left, from 0 to 1. */
  headTurn: number;
  leftFore: AxialHoof;
  rightFore: AxialHoof;
  leftHind: AxialHoof;
  rightHind: AxialHoof;
  /** The midline of the tail after the dock: two control points and the tip. */
  tail?: readonly [Point, Point, Point];
  /** The shoulders from the front, the hindquarters from behind. */
  muscles: readonly Side[];
}

export interface HorseAxial {
  shapes: Shape[];
  halterRing: Point;
}

/** The ground level of the pair of legs that is further from the viewer. */
const FAR_GROUND_Y = 12;
const SOCK_SEGMENT_COUNT = 3;
const DOCK_HEIGHT = 150;
/** [position from dock to tip, half width] */
const TAIL_PROFILE = [
  [0.02, 3.4],
  [0.25, 5.6],
  [0.55, 7],
  [0.85, 7.5],
];

/** `sign` is the side of the midline on which the leg is attached. */
function createLegTransform(
  leg: AxialLegShape,
  bodyX: number,
  sign: number,
  hoof: AxialHoof,
  groundY = 0,
): Transform {
  const offset: Point = [hoof.x - bodyX - sign * HOOF_OFFSET, groundY + (hoof.lift ?? 0)];
  return ([x, y, corner]) =>
    addPoints(
      [bodyX + sign * x, y, corner],
      scalePoint(offset, clampValue((leg.pivotHeight - y) / (leg.pivotHeight - 9), 0, 1)),
    );
}

function drawAxialLeg(leg: AxialLegShape, transformLeg: Transform, depth: 'near' | 'far'): Shape[] {
  const outline = createSpline([...leg.outer, ...[...leg.inner].reverse()].map(transformLeg));
  const sock = outline.slice(
    leg.outer.length - 1 - SOCK_SEGMENT_COUNT,
    leg.outer.length + SOCK_SEGMENT_COUNT,
  );
  return paintLeg(outline, sock, AXIAL_HOOF.map(transformLeg), depth);
}

const drawFarLeg = (leg: AxialLegShape, bodyX: number, sign: number, hoof: AxialHoof): Shape[] =>
  drawAxialLeg(leg, createLegTransform(leg, bodyX, sign, hoof, FAR_GROUND_Y), 'far');

function drawBarrel({ shoulderX, hipX }: HorseAxialPose): Shape {
  return drawSolid(
    palette.coatShade,
    mirrorOutlineX(AXIAL_BARREL).map(createTransform([(shoulderX + hipX) / 2, 0])),
  );
}

function drawNeck({ shoulderX, poll }: HorseAxialPose): Shape {
  const getEdge = (sign: number): Point[] => [
    [shoulderX + sign * 11, 120],
    [interpolateValue(shoulderX, poll[0], 0.2) + sign * 15.5, 140],
    [interpolateValue(shoulderX, poll[0], 0.5) + sign * 13, interpolateValue(140, poll[1], 0.55)],
    [poll[0] + sign * 6.5, poll[1] - 2],
  ];
  return drawOpenShape(palette.coat, createSpline([...getEdge(-1), ...getEdge(1).reverse()]));
}

/** Hangs from the crest between `base` and `top`, on the side of x given by `sign`. */
function drawAxialMane(base: Point, top: Point, sign: number): Shape {
  const getPoint = (ratio: number, offset: number): Point =>
    addPoints(interpolatePoint(base, top, ratio), [sign * offset, 0]);
  const locks = [0.72, 0.46, 0.2].flatMap((ratio) => [
    getPoint(ratio + 0.1, 9),
    markCorner(getPoint(ratio - 0.1, 10.5)),
    markCorner(getPoint(ratio - 0.05, 7)),
  ]);
  return drawSolid(palette.hair, [markCorner(base), getPoint(0.55, 1), markCorner(top), ...locks]);
}

function drawAxialTail({ hipX, tail }: HorseAxialPose): Shape[] {
  const [first, second, tip] = tail ?? [
    [hipX, 125],
    [hipX + 2, 100],
    [hipX + 1, 66],
  ];
  const midline: Cubic = [[hipX, DOCK_HEIGHT], first, second, tip];
  const getPoint = (along: number, across: number): Point =>
    movePoint(getCubicPoint(midline, along), getCubicHeading(midline, along) + 90, across);
  const getEdge = (sign: number): Point[] =>
    TAIL_PROFILE.map(([along, halfWidth]) => getPoint(along, sign * halfWidth));
  const locks = [
    getPoint(0.98, 5.5),
    getPoint(0.94, 2.5),
    getPoint(1.02, 0),
    getPoint(0.94, -2.5),
    getPoint(0.99, -6),
  ].map(markCorner);
  const strands = [-1, 1].map((sign) =>
    TAIL_PROFILE.map(([along, halfWidth]) => getPoint(along + 0.03, sign * halfWidth * 0.4)),
  );
  return [
    drawSolid(palette.hair, [
      getPoint(-0.02, 0),
      ...getEdge(1),
      ...locks,
      ...getEdge(-1).reverse(),
    ]),
    drawLines(palette.hairLight, 0.7, ...strands),
  ];
}

/** The pair of legs nearest to the viewer, with their shading and muscles. */
function drawNearLegs(
  leg: AxialLegShape,
  transforms: Record<Side, Transform>,
  drawOrder: readonly Side[],
  muscles: readonly Side[],
): Shape[] {
  return drawOrder.flatMap((side) => {
    const mapPoints = (points: readonly Point[]): Point[] => points.map(transforms[side]);
    return [
      ...drawAxialLeg(leg, transforms[side], 'near'),
      drawFill(palette.outline, 0.14, mapPoints(leg.shadow)),
      applyOpacity(0.4, drawLines(palette.outline, 0.6, ...leg.creases.map(mapPoints))),
      ...drawMuscles(muscles.includes(side) ? [mapPoints(leg.muscle)] : []),
    ];
  });
}

export function drawHorseFront(pose: HorseAxialPose): HorseAxial {
  const { shoulderX, hipX, poll } = pose;
  const { shapes: headShapes, halterRing } = drawFrontHead(poll, pose.headTurn);
  const transforms = {
    left: createLegTransform(AXIAL_FORELEG, shoulderX, 1, pose.leftFore),
    right: createLegTransform(AXIAL_FORELEG, shoulderX, -1, pose.rightFore),
  };
  const shapes = [
    ...drawAxialTail(pose),
    ...drawFarLeg(AXIAL_HIND_LEG, hipX, -1, pose.rightHind),
    ...drawFarLeg(AXIAL_HIND_LEG, hipX, 1, pose.leftHind),
    drawBarrel(pose),
    drawSolid(palette.coat, mirrorOutlineX(FOREHAND).map(createTransform([shoulderX, 0]))),
    ...drawNearLegs(AXIAL_FORELEG, transforms, ['right', 'left'], pose.muscles),
    drawNeck(pose),
    drawAxialMane(
      [interpolateValue(shoulderX, poll[0], 0.2) - 12, 148],
      addPoints(poll, [-2, 1]),
      -1,
    ),
    ...headShapes,
  ];
  return { shapes, halterRing };
}

export function drawHorseRear(pose: HorseAxialPose): HorseAxial {
  const { shoulderX, hipX, poll } = pose;
  // The profile head, narrowed, reads as a head that is turned away from the viewer.
  const transformHead: Transform = (point) => {
    const [x, y, corner] = rotatePoint(point, -48);
    return [poll[0] - x * interpolateValue(0.55, 0.85, pose.headTurn), poll[1] + y * 0.88, corner];
  };
  const transforms = {
    left: createLegTransform(AXIAL_HIND_LEG, hipX, -1, pose.leftHind),
    right: createLegTransform(AXIAL_HIND_LEG, hipX, 1, pose.rightHind),
  };
  const shapes = [
    ...drawFarLeg(AXIAL_FORELEG, shoulderX, -1, pose.leftFore),
    ...drawFarLeg(AXIAL_FORELEG, shoulderX, 1, pose.rightFore),
    drawSolid(palette.coatFar, mirrorOutlineX(FOREHAND).map(createTransform([shoulderX, 0]))),
    drawNeck(pose),
    drawAxialMane([shoulderX + 2, 154], addPoints(poll, [1, 1]), 1),
    ...drawHead(transformHead),
    drawBarrel(pose),
    ...drawNearLegs(AXIAL_HIND_LEG, transforms, ['left', 'right'], pose.muscles),
    ...drawAxialTail(pose),
  ];
  return { shapes, halterRing: transformHead(HALTER_RING) };
}
