import {
  clampValue,
  createTransform,
  flipY,
  mirrorOutline,
  movePoint,
  type Point,
  type Transform,
} from '../graphics/geometry';
import { palette } from '../graphics/palette';
import { drawLines, drawSolid, type Shape } from '../graphics/shapes';

/** The croup is at the origin. Positive angles and bends turn to the horse's left. */
export interface HorseOverheadPose {
  /** Direction of the hindquarters: 90 is up the page. */
  heading: number;
  bodyBend?: number;
  neckBend?: number;
  pollBend?: number;
  /** A lowered neck is longer from above than a raised one, which is 1. */
  neckScale?: number;
  tailSwing?: number;
}

// Spine space: x is the distance along the spine from the croup, y the distance to its left.
const NECK_BASE_X = 104;
const POLL_X = 172;
const SPINE_STEP_COUNT = 100;
const DOCK_POSITION: Point = [-26, 0];
const OVERHEAD_BODY: Point[] = [
  [-34, 0],
  [-23, 21],
  [2, 29],
  [25, 26.5],
  [52, 30],
  [86, 22],
  [110, 22.5],
  [126, 14.5],
  [148, 11],
  [POLL_X, 8.5],
  [POLL_X + 4, 0],
];
const OVERHEAD_MANE: Point[] = [
  [88, 0, 'sharp'],
  [116, 2.5],
  [144, 3],
  [POLL_X, 2.6],
  [POLL_X + 6, 0, 'sharp'],
  [158, -12, 'sharp'],
  [158, -7, 'sharp'],
  [141, -14, 'sharp'],
  [141, -8, 'sharp'],
  [123, -14, 'sharp'],
  [123, -8, 'sharp'],
  [106, -7],
];
/** Relative to DOCK_POSITION. */
const OVERHEAD_TAIL: Point[] = [
  [2, 0],
  [-8, 4.5],
  [-28, 10],
  [-52, 10, 'sharp'],
  [-44, 4, 'sharp'],
  [-58, 0, 'sharp'],
  [-44, -3, 'sharp'],
  [-50, -8, 'sharp'],
  [-26, -7],
  [-8, -4],
];

// Head space: the poll is the origin and x runs down the face.
const OVERHEAD_HEAD: Point[] = [
  [-3, 0],
  [1, 9],
  [16, 12],
  [36, 7.4],
  [47, 7.4],
  [52, 0],
];
const OVERHEAD_EAR: Point[] = [
  [-4, 4, 'sharp'],
  [-1, 13],
  [13, 18, 'sharp'],
  [7, 8],
];
const OVERHEAD_BLAZE: Point[] = [
  [16, 0],
  [43, 0],
];

export function drawHorseOverhead(pose: HorseOverheadPose): Shape[] {
  const { heading, bodyBend = 0, neckBend = 0, pollBend = 0, neckScale = 1, tailSwing = 0 } = pose;
  const getSpineHeading = (along: number): number =>
    heading +
    bodyBend * clampValue(along / NECK_BASE_X, 0, 1) +
    neckBend * clampValue((along - NECK_BASE_X) / (POLL_X - NECK_BASE_X), 0, 1);
  const mapSpine: Transform = ([along, across, corner]) => {
    const stepLength = along / SPINE_STEP_COUNT;
    let center: Point = [0, 0];
    for (let index = 0; index < SPINE_STEP_COUNT; index++) {
      const position = stepLength * (index + 0.5);
      center = movePoint(
        center,
        getSpineHeading(position),
        stepLength * (position > NECK_BASE_X ? neckScale : 1),
      );
    }
    const [x, y] = movePoint(center, getSpineHeading(along) + 90, across);
    return [x, y, corner];
  };
  const transformHead = createTransform(mapSpine([POLL_X, 0]), getSpineHeading(POLL_X) + pollBend);
  return [
    drawSolid(palette.coat, mirrorOutline(OVERHEAD_BODY).map(mapSpine)),
    drawSolid(palette.coat, mirrorOutline(OVERHEAD_HEAD).map(transformHead)),
    drawSolid(
      palette.coat,
      OVERHEAD_EAR.map(transformHead),
      OVERHEAD_EAR.map(flipY).map(transformHead),
    ),
    drawLines(palette.marking, 4.5, OVERHEAD_BLAZE.map(transformHead)),
    drawSolid(
      palette.hair,
      OVERHEAD_MANE.map(mapSpine),
      OVERHEAD_TAIL.map(createTransform(DOCK_POSITION, -tailSwing)).map(mapSpine),
    ),
  ];
}
