import { interpolatePoint, markCorner, type Point, type Transform } from '../graphics/geometry';
import { palette } from '../graphics/palette';
import { applyOpacity, drawFill, drawLines, type Shape } from '../graphics/shapes';
import type { Skin, SkinPoint } from '../graphics/skin';
import type { Neck } from './neck';

/**
 * A muscle is a spindle: one end, the points of one edge, the other end, then as many points back.
 * Fibres run from end to end, which keeps the tint from reading as a patch in the coat.
 */
export function drawMuscles(spindles: readonly Point[][]): Shape[] {
  if (spindles.length === 0) return [];
  const outlines = spindles.map((spindle) =>
    spindle.map((point, index) => (index % (spindle.length / 2) === 0 ? markCorner(point) : point)),
  );
  const fibers = spindles.flatMap((spindle) =>
    [0.25, 0.5, 0.75].map((ratio) => getFiber(spindle, ratio)),
  );
  return [
    drawFill(palette.muscle, 0.55, ...outlines),
    applyOpacity(0.55, drawLines(palette.coat, 0.6, ...fibers)),
  ];
}

function getFiber(spindle: readonly Point[], ratio: number): Point[] {
  return spindle
    .slice(0, spindle.length / 2 + 1)
    .map((point, index) =>
      interpolatePoint(point, spindle[(spindle.length - index) % spindle.length], ratio),
    );
}

const BACK: Point[] = [
  [34, 150],
  [10, 149.3],
  [-18, 150],
  [-46, 153],
  [-20, 139],
  [10, 137],
];
const FRONT_BACK: Point[] = [
  [42, 152],
  [22, 152],
  [2, 148.5],
  [-16, 148],
  [2, 138],
  [24, 139],
];
const LOIN: Point[] = [
  [8, 147],
  [-8, 148.5],
  [-24, 150.5],
  [-43, 153],
  [-27, 140],
  [-9, 139],
];
const ABDOMINALS: Point[] = [
  [35, 91],
  [12, 88.5],
  [-12, 94.5],
  [-30, 111],
  [-10, 110],
  [14, 104],
];
const RIBS: Point[] = [
  [30, 132],
  [12, 140],
  [-10, 138],
  [-28, 124],
  [-10, 114],
  [12, 116],
];
const UPPER_NECK: Point[] = [
  [0.08, 0.22],
  [0.35, 0.26],
  [0.65, 0.33],
  [0.95, 0.4],
  [0.65, 0.64],
  [0.35, 0.56],
];
const POLL_MUSCLES: Point[] = [
  [0.14, 0.34],
  [0.45, 0.24],
  [0.75, 0.26],
  [0.98, 0.36],
  [0.76, 0.72],
  [0.42, 0.6],
];
const SHOULDER: SkinPoint[] = [
  [44, 149, 1],
  [60, 133, 1],
  [67, 115, 1.4],
  [50, 99, 2],
  [39, 113, 1.3],
  [37, 131, 1],
];
const TRICEPS: SkinPoint[] = [
  [38, 143, 1],
  [52, 126, 1],
  [58, 106, 1.8],
  [50, 78, 3],
  [40, 101, 2],
  [33, 123, 1],
];
const PECTORALS: SkinPoint[] = [
  [72, 133, 0],
  [80, 120, 0],
  [78, 107, 0.2],
  [66, 96, 0.6],
  [63, 108, 0.4],
  [65, 121, 0],
];
const HINDQUARTERS: SkinPoint[] = [
  [-46, 154, 0],
  [-71, 144, 0],
  [-78, 116, 'stretch'],
  [-62, 88, 'stretch'],
  [-47, 111, 0.8],
  [-43, 133, 0.4],
];
const HAMSTRINGS: SkinPoint[] = [
  [-68, 147, 0],
  [-81, 128, 0.1],
  [-77, 104, 'stretch'],
  [-71, 76, 'stretch'],
  [-61, 102, 'stretch'],
  [-63, 127, 0.1],
];

export function poseMuscles(
  transformTrunk: Transform,
  neck: Neck,
  skinForeleg: Skin,
  skinHindLeg: Skin,
): Record<Muscle, Point[]> {
  return {
    back: BACK.map(transformTrunk),
    frontBack: FRONT_BACK.map(transformTrunk),
    loin: LOIN.map(transformTrunk),
    abdominals: ABDOMINALS.map(transformTrunk),
    ribs: RIBS.map(transformTrunk),
    upperNeck: UPPER_NECK.map(neck.mapSurface),
    poll: POLL_MUSCLES.map(neck.mapSurface),
    shoulder: SHOULDER.map(skinForeleg),
    triceps: TRICEPS.map(skinForeleg),
    pectorals: PECTORALS.map(skinForeleg),
    hindquarters: HINDQUARTERS.map(skinHindLeg),
    hamstrings: HAMSTRINGS.map(skinHindLeg),
  };
}

export type Muscle =
  | 'back'
  | 'frontBack'
  | 'loin'
  | 'abdominals'
  | 'ribs'
  | 'upperNeck'
  | 'poll'
  | 'shoulder'
  | 'triceps'
  | 'pectorals'
  | 'hindquarters'
  | 'hamstrings';

export const NECK_MUSCLES: readonly Muscle[] = ['upperNeck', 'poll'];
