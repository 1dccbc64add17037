import type { Point } from '../graphics/geometry';
import type { SkinPoint } from '../graphics/skin';

// Leg bones: 1 thigh, 2 shin, 3 foot.
export const LEG: Point[] = [
  [0, 90],
  [0, 49],
  [0, 8],
  [18, 0],
];
export const [HIP, , ANKLE, TOE] = LEG;
export const THIGH_BACK: SkinPoint[] = [
  [-8, 101, 0],
  [-11.3, 89, 0.15],
  [-8.2, 73, 1],
  [-5.2, 49, 1.5],
  [-5.4, 37, 2, 'sharp'],
];
export const THIGH_FRONT: SkinPoint[] = [
  [7, 101, 0],
  [8.8, 78, 1],
  [6, 56, 1],
  [5.4, 49, 1.5],
  [4.7, 43, 2],
  [4.2, 37, 2, 'sharp'],
];
export const BOOT: SkinPoint[] = [
  [-5.6, 39, 2, 'sharp'],
  [-6.2, 31, 2],
  [-4.2, 17, 2],
  [-4, 9, 2.4],
  [-5, 0, 3, 'sharp'],
  [1, 0, 3, 'sharp'],
  [1.6, 1.2, 3, 'sharp'],
  [9, 0, 3, 'sharp'],
  [18, 0.4, 3, 'sharp'],
  [16, 3.8, 3],
  [9, 6.2, 3],
  [4.2, 11.5, 2.3],
  [3.9, 19, 2],
  [5, 41.5, 2, 'sharp'],
];

// Arm bones: 1 upper arm, 2 forearm and hand.
export const ARM: Point[] = [
  [-1, 136],
  [-1, 108],
  [-1, 77],
];
export const SLEEVE_BACK: SkinPoint[] = [
  [-3.4, 140.5, 1],
  [-6.2, 132, 1],
  [-5, 113, 1],
  [-4.8, 108, 1.5],
  [-4.9, 101, 2],
  [-3.6, 83, 2, 'sharp'],
];
export const SLEEVE_FRONT: SkinPoint[] = [
  [4, 135, 1],
  [3.7, 124, 1],
  [3, 108, 1.5],
  [2.8, 98, 2],
  [1.6, 83, 2, 'sharp'],
];
export const FIST: SkinPoint[] = [
  [-3.2, 83.5, 2, 'sharp'],
  [-4.2, 76.5, 2],
  [-2.2, 72.4, 2],
  [1.2, 73, 2],
  [1.7, 76.4, 2, 'sharp'],
  [3.6, 76.8, 2],
  [1.2, 83.5, 2, 'sharp'],
];

export const OPEN_HAND: SkinPoint[] = [
  [-3.2, 83.5, 2, 'sharp'],
  [-4.4, 76, 2],
  [-3.6, 68, 2],
  [-1.2, 65.5, 2],
  [0.8, 68.5, 2],
  [1.6, 76, 2, 'sharp'],
  [5.4, 73, 2, 'sharp'],
  [4.6, 78, 2],
  [1.2, 83.5, 2, 'sharp'],
];

const createFingerLines = (startY: number, endY: number): SkinPoint[][] =>
  [-2.4, -0.6].map((x): SkinPoint[] => [
    [x, startY, 2],
    [x, endY, 2],
  ]);
export const OPEN_FINGERS = createFingerLines(73.5, 66.6);
export const CLOSED_FINGERS = createFingerLines(76, 72.6);

export const VEST_BAND: Point[] = [
  [-6.4, 113],
  [7, 113],
];
export const JACKET: Point[] = [
  [-11, 95, 'sharp'],
  [-7.6, 109],
  [-10, 131],
  [-4.6, 146, 'sharp'],
  [4.4, 143, 'sharp'],
  [11.2, 128],
  [8.2, 112],
  [9.6, 96, 'sharp'],
  [0, 94],
];
export const NECK: Point = [0.5, 144];

// Head space: the origin is the middle of the neck.
export const FACE: Point[] = [
  [-4.2, -6, 'sharp'],
  [-4, 16, 'sharp'],
  [10, 16, 'sharp'],
  [10.2, 12.4],
  [11.8, 9, 'sharp'],
  [10.3, 7.8, 'sharp'],
  [8.6, 2.8],
  [3.8, 2.4, 'sharp'],
  [2.6, -6, 'sharp'],
];
export const HAIR: Point[] = [
  [3, 16, 'sharp'],
  [-2.5, 7],
  [-7, 8, 'sharp'],
  [-10.5, 1],
  [-16, -4, 'sharp'],
  [-13.6, 6],
  [-8, 13, 'sharp'],
];
export const HELMET: Point[] = [
  [-9, 11, 'sharp'],
  [-7.8, 20.5],
  [1.5, 25],
  [10.8, 18.6, 'sharp'],
  [15.8, 15.2, 'sharp'],
  [3, 14.8],
];
export const CHIN_STRAP: Point[] = [
  [-2.5, 13],
  [2.8, 7.5, 'sharp'],
  [3, 14.5, 'sharp'],
  [2.8, 7.5, 'sharp'],
  [6, 2.6],
];
