import { createTransform, mirrorOutline, type Point } from '../graphics/geometry';
import { palette } from '../graphics/palette';
import { drawSolid, type Shape } from '../graphics/shapes';

const SHOULDERS_AND_ARMS: Point[] = [
  [-11, 0],
  [-6, 19],
  [10, 21],
  [22, 14, 'sharp'],
  [9, 12],
  [8, 0],
];
const OVERHEAD_HELMET: Point[] = [
  [-9, 0],
  [1, 9],
  [14, 0],
];

export function drawHandlerOverhead(
  position: Point,
  heading: number,
  jacketFill = palette.jacket,
): Shape[] {
  const transformBody = createTransform(position, heading);
  return [
    drawSolid(jacketFill, mirrorOutline(SHOULDERS_AND_ARMS).map(transformBody)),
    drawSolid(palette.leather, mirrorOutline(OVERHEAD_HELMET).map(transformBody)),
  ];
}
