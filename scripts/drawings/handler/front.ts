import {
  addPoints,
  createTransform,
  flipX,
  mirrorOutlineX,
  mirrorPairX,
  type Point,
  type Transform,
} from '../graphics/geometry';
import { palette } from '../graphics/palette';
import { drawLines, drawSolid, type Shape } from '../graphics/shapes';
import { drawHandlerArm, drawHandlerFace, drawHandlerHeadgear } from './parts';

/** The handler faces the viewer and looks towards the horse's tail, which is at negative x. */
export interface HandlerFrontPose {
  position: Point;
  /** Sideways lean towards the tail, in degrees. */
  lean: number;
  /** The world position of the hand nearer to the tail. The other arm hangs. */
  treatHand: Point;
}

interface HandlerFront {
  figure: Shape[];
  treatArm: Shape[];
  ropeHand: Point;
}

// Outlines are one half, with x the distance from the midline.
const FRONT_JACKET: Point[] = [
  [0, 140, 'sharp'],
  [5, 145, 'sharp'],
  [16, 139],
  [15, 124],
  [12.4, 110],
  [15.6, 95, 'sharp'],
  [0, 93.5],
];
const FRONT_BREECHES: Point[] = [
  [0, 100],
  [14, 100, 'sharp'],
  [17, 84],
  [18, 52],
  [18.4, 38, 'sharp'],
  [8.6, 38, 'sharp'],
  [7, 52],
  [0, 82, 'sharp'],
];
const FRONT_BOOT: Point[] = [
  [8, 40, 'sharp'],
  [19, 41.5, 'sharp'],
  [20, 29],
  [19.6, 11],
  [26, 3.5],
  [26, 0, 'sharp'],
  [12, 0, 'sharp'],
  [12, 12],
  [9, 29],
];
const ZIP: Point[] = [
  [0, 140],
  [0, 94],
];
const WAIST: Point = [0, 96];

export function drawHandlerFront({ position, lean, treatHand }: HandlerFrontPose): HandlerFront {
  const mapToWorld = createTransform(position);
  const transformTrunk = createTransform(addPoints(position, WAIST), lean, WAIST);
  const transformHead: Transform = (point) =>
    createTransform(transformTrunk([0, 145]), 12)(flipX(point));
  // `mirrorArm` sets the side to which the elbow bends, so that both elbows point outwards.
  const drawArm = (
    shoulder: Point,
    hand: Point,
    mirrorArm: Transform = (point) => point,
  ): Shape[] =>
    drawHandlerArm(
      {
        shoulder: mirrorArm(transformTrunk(shoulder)),
        hand: mirrorArm(hand),
        sleeveFill: palette.jacket,
      },
      mirrorArm,
    );
  const ropeHand = addPoints(transformTrunk([14, 135]), [10, -56]);
  return {
    ropeHand,
    figure: [
      drawSolid(palette.breeches, mirrorOutlineX(FRONT_BREECHES).map(mapToWorld)),
      drawSolid(palette.leather, ...mirrorPairX(FRONT_BOOT).map((boot) => boot.map(mapToWorld))),
      drawHandlerFace(transformHead),
      drawSolid(palette.jacket, mirrorOutlineX(FRONT_JACKET).map(transformTrunk)),
      drawLines(palette.jacketFar, 0.9, ZIP.map(transformTrunk)),
      ...drawArm([14, 135], ropeHand, flipX),
      ...drawHandlerHeadgear(transformHead, palette.handlerHair),
    ],
    treatArm: drawArm([-14, 135], treatHand),
  };
}
