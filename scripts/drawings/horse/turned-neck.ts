import {
  addPoints,
  createTransform,
  interpolatePoint,
  markCorner,
  type Point,
  type Transform,
} from '../graphics/geometry';
import { palette } from '../graphics/palette';
import { drawFill, drawSolid, type Shape } from '../graphics/shapes';
import { THROATLATCH } from './head';
import { drawMuscles } from './muscles';
import { poseNeck, type Neck } from './neck';

// A neck that bends towards the viewer and back, so that the head points at the tail.
// Its apex is the point of the crest that is furthest forward.

/** From the crest to the throat where the neck turns. */
const APEX_DEPTH: Point = [-3, -40];

/** The part of the neck from the body to `apex`. */
export function poseNeckToApex(transformBody: Transform, apex: Point): Neck {
  return poseNeck(transformBody, {
    poll: apex,
    throatlatch: addPoints(apex, APEX_DEPTH),
    face: -80,
  });
}

/** The part of the neck from `apex` back to the head, with its outer side to the viewer. */
export function drawTurnedNeck(apex: Point, transformHead: Transform): Shape[] {
  const poll = transformHead([0, 0]);
  const throatlatch = transformHead(THROATLATCH);
  const moveToApex = createTransform(apex);
  const crestMiddle = addPoints(interpolatePoint(apex, poll, 0.45), [2, -1]);
  const bottom = addPoints(interpolatePoint(moveToApex([4, -44]), throatlatch, 0.5), [1, -2]);
  const outline = [
    transformHead([14, -10]),
    markCorner(poll),
    crestMiddle,
    markCorner(moveToApex([-3, 3])),
    moveToApex([8, -12]),
    moveToApex([8, -33]),
    bottom,
    markCorner(throatlatch),
  ];
  const getManePoint = (ratio: number, depth: number): Point =>
    addPoints(interpolatePoint(apex, poll, ratio), [depth * 0.5, -depth]);
  const locks = [0.98, 0.74, 0.5].flatMap((ratio) => [
    getManePoint(ratio - 0.06, 8),
    markCorner(getManePoint(ratio - 0.22, 11)),
    markCorner(getManePoint(ratio - 0.19, 6)),
  ]);
  const mane = [
    markCorner(moveToApex([-10, 8])),
    getManePoint(0.14, 1),
    getManePoint(0.55, 0),
    markCorner(getManePoint(1, -1)),
    ...locks,
    moveToApex([3.5, -7]),
  ];
  const muscle = [
    moveToApex([6, -13]),
    moveToApex([4, -31]),
    addPoints(bottom, [0, 6]),
    interpolatePoint(poll, throatlatch, 0.6),
    interpolatePoint(crestMiddle, bottom, 0.42),
    moveToApex([-2, -18]),
  ];
  const innerShadow = [
    markCorner(moveToApex([-4, -6])),
    moveToApex([-26, -6]),
    markCorner(transformHead([14, 0])),
    markCorner(bottom),
  ];
  return [
    drawFill(palette.outline, 0.2, innerShadow),
    drawSolid(palette.coat, outline),
    ...drawMuscles([muscle]),
    drawSolid(palette.hair, mane),
  ];
}
