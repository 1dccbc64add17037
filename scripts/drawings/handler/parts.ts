import {
  createSpline,
  createTransform,
  solveMiddleJoint,
  type Point,
  type Transform,
} from '../graphics/geometry';
import { palette } from '../graphics/palette';
import { drawCircle, drawLines, drawOpenShape, drawSolid, type Shape } from '../graphics/shapes';
import { bindSkin, getBoneLengths, skinEdge } from '../graphics/skin';
import {
  ARM,
  CHIN_STRAP,
  CLOSED_FINGERS,
  FACE,
  FIST,
  HAIR,
  HELMET,
  OPEN_FINGERS,
  OPEN_HAND,
  SLEEVE_BACK,
  SLEEVE_FRONT,
} from './side-shapes';

interface ArmPose {
  shoulder: Point;
  hand: Point;
  sleeveFill: string;
  isHandOpen?: boolean;
}

/** `pose` is in the handler's space, where the elbow bends towards negative x. */
export function drawHandlerArm(pose: ArmPose, mapToWorld: Transform): Shape[] {
  const { shoulder, hand, sleeveFill, isHandOpen } = pose;
  const [upper, lower] = getBoneLengths(ARM);
  const joints = [shoulder, solveMiddleJoint(shoulder, hand, upper, lower, -1), hand];
  const skinPoint = bindSkin(
    "the handler's arm",
    ARM,
    joints,
    createTransform(shoulder, 0, ARM[0]),
  );
  const sleeve = [
    ...skinEdge(skinPoint, SLEEVE_BACK),
    ...skinEdge(skinPoint, SLEEVE_FRONT).reverse(),
  ];
  return [
    drawSolid(palette.glove, (isHandOpen ? OPEN_HAND : FIST).map(skinPoint).map(mapToWorld)),
    drawLines(
      palette.outline,
      0.4,
      ...(isHandOpen ? OPEN_FINGERS : CLOSED_FINGERS).map((finger) =>
        finger.map(skinPoint).map(mapToWorld),
      ),
    ),
    drawOpenShape(sleeveFill, createSpline(sleeve.map(mapToWorld))),
  ];
}

/** Drawn before the jacket, whose collar covers the neck. */
export const drawHandlerFace = (transformHead: Transform): Shape =>
  drawSolid(palette.skin, FACE.map(transformHead));

export function drawHandlerHeadgear(transformHead: Transform, hairFill: string): Shape[] {
  return [
    drawSolid(hairFill, HAIR.map(transformHead)),
    drawLines(palette.outline, 0.7, CHIN_STRAP.map(transformHead)),
    drawSolid(palette.leather, HELMET.map(transformHead)),
    drawCircle(palette.outline, transformHead([7.6, 12.2]), 0.75),
  ];
}
