import type { Point } from '../graphics/geometry';
import type { SkinPoint } from '../graphics/skin';

// Body space: the square-standing horse, seen from the side.
export const CENTER_OF_MASS: Point = [10, 120];
export const TOPLINE: Point[] = [
  [-70, 125, 'sharp'], // under the near thigh
  [-62, 154.3, 'sharp'],
  [-45, 158], // croup
  [-22, 153.6],
  [0, 151.6],
  [17, 155],
];
export const BREAST: SkinPoint = [77, 102, 0.3];
export const BREAST_DROP: Point = [-3, -5];
export const UNDERLINE: Point[] = [
  [66, 91.5],
  [38, 85.5], // girth
  [8, 86.5],
  [-18, 94],
  [-42, 105, 'sharp'], // flank
];
export const BELLY_SHADOW: Point[] = [
  [60, 90, 'sharp'],
  [38, 85.5],
  [8, 86.5],
  [-18, 94],
  [-42, 105, 'sharp'],
  [-33, 120, 'sharp'],
  [-21, 108],
  [2, 99],
  [34, 97],
];
export const BARREL_SHEEN: Point[] = [
  [28, 143, 'sharp'],
  [2, 142],
  [-24, 144, 'sharp'],
  [2, 134],
];

// Neck space: see Neck.mapSurface.
export const NECK_OUTLINE: Point[] = [
  [0, 0],
  [0.25, 0],
  [0.5, 0],
  [0.75, 0],
  [1, 0, 'sharp'],
  [1, 1, 'sharp'],
  [0.62, 1],
  [0.26, 1],
  [0, 1],
];
export const THROAT_SHADOW: Point[] = [
  [0.2, 1, 'sharp'],
  [0.45, 1],
  [0.72, 1],
  [1, 1, 'sharp'],
  [1, 0.35, 'sharp'],
  [0.86, 0.66],
  [0.52, 0.8],
];
export const JUGULAR_GROOVE: Point[] = [
  [0.26, 0.92],
  [0.52, 0.8],
  [0.82, 0.69],
];
export const NECK_SHEEN: Point[] = [
  [0.26, 0.42, 'sharp'],
  [0.55, 0.42],
  [0.85, 0.47, 'sharp'],
  [0.55, 0.57],
];

export const DOCK: Point = [-70, 149];
export const TAIL: Point[] = [
  [-62, 154.3, 'sharp'],
  [-78, 151],
  [-91, 138],
  [-98, 114],
  [-102, 88],
  [-101, 64, 'sharp'],
  [-98.5, 72, 'sharp'],
  [-97, 61],
  [-93, 51, 'sharp'],
  [-92, 62, 'sharp'],
  [-87.5, 55, 'sharp'],
  [-85, 82],
  [-85.5, 110],
  [-82, 130],
  [-70, 143],
];
export const TAIL_STRANDS: Point[][] = [
  [
    [-82, 143],
    [-91, 120],
    [-95, 84],
  ],
  [
    [-88, 116],
    [-89.5, 95],
    [-89, 72],
  ],
];
