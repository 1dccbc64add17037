import type { Point } from '../graphics/geometry';
import type { SkinPoint } from '../graphics/skin';

/** A leg of the square-standing horse, 160 cm at the withers. Both edges run top to bottom. */
export interface LegShape {
  joints: readonly Point[];
  back: readonly SkinPoint[];
  front: readonly SkinPoint[];
  hoof: readonly SkinPoint[];
  /** How many outline segments the white marking climbs from the coronet. */
  sock: number;
  creases: readonly (readonly SkinPoint[])[];
  shadows: readonly (readonly SkinPoint[])[];
  sheen: readonly SkinPoint[];
  stretchAnchors?: readonly [SkinPoint, SkinPoint];
}

/** Bones: 1 scapula, 2 humerus, 3 forearm, 4 cannon, 5 pastern, 6 hoof. */
export const FORELEG: LegShape = {
  joints: [
    [42, 148],
    [73, 116],
    [52, 92],
    [53, 47],
    [53, 17],
    [58.5, 7],
    [68.5, 0],
  ],
  back: [
    [38.5, 104, 2],
    [39.5, 94, 2.2], // point of elbow
    [42.5, 85, 2.8],
    [44.3, 73, 3],
    [46.8, 60, 3],
    [46.3, 49, 3.5], // accessory carpal bone
    [48.5, 39.5, 4],
    [48.7, 32, 4],
    [48.4, 23, 4],
    [47.2, 15.3, 4.4], // ergot
    [51.3, 9.6, 5],
    [51.6, 5, 6, 'sharp'],
  ],
  front: [
    [67.5, 98, 0.6],
    [65.8, 88, 2.55],
    [64.8, 79, 3],
    [60.3, 62, 3],
    [59.2, 53.5, 3],
    [59.8, 47.5, 3.5], // knee
    [57.6, 40.5, 4],
    [56.9, 34, 4],
    [57, 23, 4],
    [58.4, 17.3, 4.5], // fetlock
    [60.3, 12.6, 5],
    [63.6, 8.2, 6, 'sharp'],
  ],
  sock: 3,
  hoof: [
    [51.4, 5, 6, 'sharp'],
    [57.5, 7.2, 6],
    [63.8, 8.3, 6, 'sharp'],
    [68.5, 0, 6, 'sharp'],
    [53.5, 0, 6, 'sharp'],
  ],
  creases: [
    [
      [41, 136, 1],
      [36.5, 120, 1],
      [38.5, 104, 2],
    ],
    [
      [54, 147, 1],
      [66, 133, 1],
      [76, 120, 1],
    ],
    [
      [62, 112, 1.8],
      [55, 102, 2],
      [45, 99, 2],
    ],
    [
      [53, 86, 3],
      [52, 72, 3],
      [52.5, 58, 3],
    ],
    [
      [51.7, 39, 4],
      [51.5, 25, 4],
    ],
  ],
  shadows: [
    [
      [41, 136, 1, 'sharp'],
      [32.5, 117, 1],
      [38.6, 98, 2, 'sharp'],
      [36.5, 120, 1],
    ],
    [
      [62, 112, 1.8, 'sharp'],
      [55, 102, 2],
      [39, 99, 2, 'sharp'],
      [42.5, 85, 2.8],
      [44.3, 73, 3],
      [47.2, 57, 3, 'sharp'],
      [49, 76, 3],
      [50, 91, 2.6],
      [58, 100, 2],
    ],
  ],
  sheen: [
    [46, 148, 1, 'sharp'],
    [61, 132, 1],
    [72, 113, 1.3, 'sharp'],
    [54, 127, 1],
  ],
};

/** Bones: 1 femur, 2 gaskin, 3 cannon, 4 pastern, 5 hoof. The back edge starts on the croup. */
export const HIND_LEG: LegShape = {
  joints: [
    [-58, 132],
    [-43, 98],
    [-74, 56],
    [-75.5, 17.5],
    [-70.5, 7],
    [-60.5, 0],
  ],
  back: [
    [-45, 158, 0],
    [-62, 154.3, 0],
    [-76, 145, 0],
    [-83.5, 128, 0.1], // point of buttock
    [-81.5, 110, 'stretch'],
    [-75, 93, 'stretch'],
    [-74.5, 78, 'stretch'],
    [-79, 66.5, 2.3],
    [-82.8, 61.5, 2.6], // point of hock
    [-82.2, 54, 3],
    [-80.4, 44, 3],
    [-80.1, 34, 3],
    [-80.3, 23.5, 3],
    [-81.4, 15.8, 3.4], // ergot
    [-77.6, 9.8, 4],
    [-77.3, 5, 5, 'sharp'],
  ],
  front: [
    [-33, 111, 1],
    [-37.5, 96, 1.6], // stifle
    [-48, 83, 2],
    [-59, 69, 2],
    [-65.3, 61, 2],
    [-68, 54.5, 2.5], // front of hock
    [-70.3, 46, 3],
    [-71.1, 36, 3],
    [-71.3, 23.5, 3],
    [-70.1, 17.6, 3.5], // fetlock
    [-68.4, 12.8, 4],
    [-65.3, 8.2, 5, 'sharp'],
  ],
  sock: 4,
  hoof: [
    [-77.5, 5, 5, 'sharp'],
    [-71.4, 7.2, 5],
    [-65.1, 8.3, 5, 'sharp'],
    [-60.4, 0, 5, 'sharp'],
    [-75.4, 0, 5, 'sharp'],
  ],
  creases: [
    [
      [-37, 142, 0.2],
      [-33, 127, 0.65],
      [-33, 111, 1],
    ],
    [
      [-72, 132, 0.1],
      [-72, 115, 'stretch'],
      [-65, 98, 'stretch'],
    ],
    [
      [-69.5, 80, 'stretch'],
      [-72.5, 70, 'stretch'],
      [-77, 61.5, 2.4],
    ],
    [
      [-77, 43, 3],
      [-77.2, 23, 3],
    ],
  ],
  shadows: [
    [
      [-83.5, 128, 0.1, 'sharp'],
      [-81.5, 110, 'stretch'],
      [-75, 93, 'stretch'],
      [-74.5, 78, 'stretch'],
      [-78, 63, 2.3, 'sharp'],
      [-68, 75, 'stretch'],
      [-63, 90, 'stretch'],
      [-50, 98, 'stretch', 'sharp'],
      [-66, 100, 'stretch'],
      [-77, 112, 'stretch'],
    ],
  ],
  stretchAnchors: [
    [-83.5, 128, 0.1],
    [-79, 66.5, 2.3],
  ],
  sheen: [
    [-37, 150, 0, 'sharp'],
    [-60, 149, 0],
    [-75, 133, 0, 'sharp'],
    [-58, 141, 0],
  ],
};
