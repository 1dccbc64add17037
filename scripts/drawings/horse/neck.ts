import {
  clampValue,
  getCubicHeading,
  getCubicPoint,
  getDistance,
  getHeading,
  interpolatePoint,
  interpolateValue,
  markCorner,
  movePoint,
  type Cubic,
  type Point,
  type Transform,
} from '../graphics/geometry';
import { palette } from '../graphics/palette';
import { drawLines, drawSolid, type Shape } from '../graphics/shapes';

export interface Neck {
  crest: Cubic;
  /** 0 with the head up, 1 with it at the knees or lower. */
  droop: number;
  /** Maps [0 at the body to 1 at the head, 0 on the crest to 1 on the throat] to the world. */
  mapSurface: Transform;
}

const NECK_BASE_PATH: Cubic = [
  [82.5, 115],
  [87, 107],
  [85, 105],
  [80, 100],
];
const WITHERS: Point = [34, 161.5];

interface NeckEnd {
  poll: Point;
  throatlatch: Point;
  /** Direction from poll to nose. */
  face: number;
}

export function poseNeck(transformBody: Transform, { poll, throatlatch, face }: NeckEnd): Neck {
  const withers = transformBody(WITHERS);
  const rise = getHeading(withers, poll);
  const length = getDistance(withers, poll);
  // As the head drops, the crest arches more and the neck leaves the chest lower down.
  const droop = clampValue((15 - rise) / 55, 0, 1);
  // The limit keeps the crest convex, and the neck deep, when the nose pokes forward.
  const intoPoll = Math.min(
    interpolateValue(face + 42 - droop * 22, rise - 25, 0.25),
    rise - 10 - droop * 8,
  );
  const crest: Cubic = [
    withers,
    movePoint(withers, 4 + Math.max(0, rise - 15) * 0.5, length * (0.4 + droop * 0.06)),
    movePoint(poll, intoPoll, -length * (0.34 + droop * 0.1)),
    poll,
  ];
  const lowered = Math.min(1, droop * 2);
  const base = transformBody(getCubicPoint(NECK_BASE_PATH, droop));

  const chord = getHeading(base, throatlatch);
  const handle = getDistance(base, throatlatch) / 3;
  const throat: Cubic = [
    base,
    movePoint(base, chord + interpolateValue(42, 14, lowered) - droop * 8, handle),
    movePoint(throatlatch, chord - 18 + droop * 8, -handle),
    throatlatch,
  ];

  const mapSurface: Transform = ([along, across, corner]) => {
    const [x, y] = interpolatePoint(
      getCubicPoint(crest, along),
      getCubicPoint(throat, along),
      across,
    );
    return [x, y, corner];
  };
  return { crest, droop, mapSurface };
}

/** [where a lock starts, where it ends, its length]; irregular values avoid a sawtooth edge. */
const LOCKS = [
  [0.97, 0.82, 10],
  [0.82, 0.72, 12.5],
  [0.72, 0.53, 14],
  [0.53, 0.45, 13],
  [0.45, 0.29, 13],
  [0.29, 0.17, 9.5],
];

export function drawMane({ crest }: Neck): Shape[] {
  const getManePoint = (along: number, depth: number): Point =>
    movePoint(
      getCubicPoint(crest, along),
      interpolateValue(getCubicHeading(crest, along) - 90, -90, 0.5),
      depth,
    );
  const top = [
    markCorner(getManePoint(0.04, 0)),
    getManePoint(0.25, -1),
    getManePoint(0.5, -1.8),
    getManePoint(0.75, -1.8),
    markCorner(getManePoint(1, -1)),
    markCorner(getManePoint(0.99, 4)),
  ];
  const lowerEdge = LOCKS.flatMap(([from, to, length]) => [
    getManePoint(interpolateValue(from, to, 0.4), length * 0.88),
    markCorner(getManePoint(to - 0.012, length)),
    markCorner(getManePoint(to + 0.008, length * 0.55)),
  ]);
  const strands = LOCKS.map(([from, to, length]) => {
    const along = interpolateValue(from, to, 0.5);
    return [
      getManePoint(along + 0.04, 0.5),
      getManePoint(along + 0.028, length * 0.36),
      getManePoint(along, length * 0.68),
    ];
  });
  return [
    drawSolid(palette.hair, [...top, ...lowerEdge, getManePoint(0.1, 4.5)]),
    drawLines(palette.hairLight, 0.7, ...strands),
  ];
}
