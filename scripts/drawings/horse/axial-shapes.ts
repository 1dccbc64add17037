import type { Point } from '../graphics/geometry';

// The horse seen along its length. x is the distance from the midline; outlines are one half.

/** Both edges run top to bottom. */
export interface AxialLegShape {
  outer: readonly Point[];
  inner: readonly Point[];
  /** The height at which the leg starts to swing sideways. */
  pivotHeight: number;
  creases: readonly (readonly Point[])[];
  shadow: readonly Point[];
  muscle: readonly Point[];
}

/** The distance from the midline to the middle of a hoof when standing square. */
export const HOOF_OFFSET = 13;
export const AXIAL_HOOF: Point[] = [
  [7.5, 7, 'sharp'],
  [13, 8.2],
  [18.5, 7, 'sharp'],
  [20.2, 0, 'sharp'],
  [13, -1],
  [5.8, 0, 'sharp'],
];

export const AXIAL_FORELEG: AxialLegShape = {
  outer: [
    [26, 113],
    [24.6, 99],
    [24, 85],
    [21, 69],
    [18.6, 56],
    [19.4, 48],
    [17.2, 39],
    [16.6, 26],
    [18.2, 17],
    [17.2, 11.5],
    [18.3, 7, 'sharp'],
  ],
  inner: [
    [4.5, 93],
    [6, 80],
    [8, 61],
    [6.8, 49],
    [8.8, 39],
    [9.4, 26],
    [7.8, 17],
    [8.8, 11.5],
    [7.7, 7, 'sharp'],
  ],
  pivotHeight: 104,
  creases: [
    [
      [0, 116],
      [0, 94],
    ],
    [
      [22, 112],
      [18, 99],
      [6, 92],
    ],
    [
      [9.5, 47],
      [13, 44.5],
      [16.5, 47],
    ],
  ],
  shadow: [
    [22, 112, 'sharp'],
    [18, 99],
    [5, 92, 'sharp'],
    [8, 64, 'sharp'],
    [13, 84],
    [21, 95],
  ],
  muscle: [
    [14, 146],
    [21.5, 129],
    [25, 112],
    [21, 92],
    [13, 108],
    [12, 127],
  ],
};

/** Includes its half of the hindquarters. */
export const AXIAL_HIND_LEG: AxialLegShape = {
  outer: [
    [0, 158],
    [12, 156.5],
    [23, 150],
    [29.5, 138],
    [29.8, 123],
    [31, 108],
    [27, 92],
    [23, 78],
    [18.8, 65],
    [19.8, 56],
    [17.3, 45],
    [16.7, 27],
    [18.2, 17],
    [17.2, 11.5],
    [18.3, 7, 'sharp'],
  ],
  inner: [
    [0, 140],
    [0, 116],
    [2.5, 100],
    [5.5, 85],
    [8.6, 68],
    [7, 56],
    [8.9, 45],
    [9.3, 27],
    [7.8, 17],
    [8.8, 11.5],
    [7.7, 7, 'sharp'],
  ],
  pivotHeight: 118,
  creases: [
    [
      [17, 138],
      [18, 116],
      [12, 94],
    ],
    [
      [12, 82],
      [11, 62],
      [13, 57],
      [15, 62],
      [15.5, 76],
    ],
  ],
  shadow: [
    [0, 128, 'sharp'],
    [2.5, 100],
    [5.5, 85],
    [8.6, 68, 'sharp'],
    [14, 87],
    [26, 95, 'sharp'],
    [10, 102],
  ],
  muscle: [
    [14, 154],
    [27, 138],
    [29, 112],
    [21, 84],
    [13, 108],
    [10, 134],
  ],
};

export const AXIAL_BARREL: Point[] = [
  [0, 157],
  [18, 150],
  [31, 133],
  [34.5, 114],
  [25, 95],
  [0, 87],
];
export const FOREHAND: Point[] = [
  [0, 164],
  [9, 157],
  [18, 141],
  [24, 124],
  [26, 113],
  [22, 98],
  [8, 90],
  [0, 93, 'sharp'],
];
