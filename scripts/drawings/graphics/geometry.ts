/** World units are centimetres: x runs the way a side-on horse faces, y runs up, angles are degrees. */
export type Point = readonly [x: number, y: number, corner?: 'sharp'];
export type Cubic = readonly [Point, Point, Point, Point];
export type Curve = readonly Cubic[];
export type Transform = (point: Point) => Point;

const RADIANS = Math.PI / 180;

export const addPoints = (a: Point, b: Point): Point => [a[0] + b[0], a[1] + b[1], a[2]];
export const subtractPoints = (a: Point, b: Point): Point => [a[0] - b[0], a[1] - b[1], a[2]];
export const scalePoint = (a: Point, factor: number): Point => [a[0] * factor, a[1] * factor, a[2]];
export const markCorner = ([x, y]: Point): Point => [x, y, 'sharp'];
export const flipY: Transform = ([x, y, corner]) => [x, -y, corner];
export const getDistance = (a: Point, b: Point): number => Math.hypot(b[0] - a[0], b[1] - a[1]);
export const getHeading = (a: Point, b: Point): number =>
  Math.atan2(b[1] - a[1], b[0] - a[0]) / RADIANS;
export const wrapAngle = (angle: number): number => angle - 360 * Math.round(angle / 360);
export const clampValue = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));
export const interpolateValue = (a: number, b: number, ratio: number): number =>
  a + (b - a) * ratio;
export const interpolatePoint = (a: Point, b: Point, ratio: number): Point => [
  interpolateValue(a[0], b[0], ratio),
  interpolateValue(a[1], b[1], ratio),
];

export function movePoint(from: Point, angle: number, length: number): Point {
  return [
    from[0] + Math.cos(angle * RADIANS) * length,
    from[1] + Math.sin(angle * RADIANS) * length,
  ];
}

export function rotatePoint([x, y, corner]: Point, angle: number): Point {
  const cos = Math.cos(angle * RADIANS);
  const sin = Math.sin(angle * RADIANS);
  return [x * cos - y * sin, x * sin + y * cos, corner];
}

/** Turns a rigid shape about `pivot` and puts that pivot on `target`. */
export function createTransform(target: Point, angle = 0, pivot: Point = [0, 0]): Transform {
  return (point) => addPoints(rotatePoint(subtractPoints(point, pivot), angle), target);
}

/** Completes a half outline whose first and last points lie on the x axis. */
export function mirrorOutline(half: readonly Point[]): Point[] {
  return [...half, ...half.slice(1, -1).reverse().map(flipY)];
}

export function getCubicPoint([a, b, c, d]: Cubic, t: number): Point {
  const middle = interpolatePoint(b, c, t);
  return interpolatePoint(
    interpolatePoint(interpolatePoint(a, b, t), middle, t),
    interpolatePoint(middle, interpolatePoint(c, d, t), t),
    t,
  );
}

export const getCubicHeading = (cubic: Cubic, t: number): number =>
  getHeading(getCubicPoint(cubic, t - 0.01), getCubicPoint(cubic, t + 0.01));

/** Two-bone IK. Returns the middle joint; `side` 1 puts it anticlockwise of the root-to-tip line. */
export function solveMiddleJoint(
  root: Point,
  tip: Point,
  upper: number,
  lower: number,
  side: 1 | -1,
): Point {
  const span = getDistance(root, tip);
  if (span >= upper + lower) return interpolatePoint(root, tip, upper / (upper + lower));
  const cosine = (upper ** 2 + span ** 2 - lower ** 2) / (2 * upper * span);
  return movePoint(
    root,
    getHeading(root, tip) + (side * Math.acos(clampValue(cosine, -1, 1))) / RADIANS,
    upper,
  );
}

/** A smooth curve through every point, with a corner at each one marked 'sharp'. */
export function createSpline(points: readonly Point[], closed = false): Curve {
  const count = points.length;
  const getPoint = (index: number): Point => points[(index + count) % count];
  const getTangent = (index: number): number | undefined => {
    if (getPoint(index)[2] || (!closed && (index === 0 || index === count - 1))) return undefined;
    const incoming = getHeading(getPoint(index - 1), getPoint(index));
    return incoming + wrapAngle(getHeading(getPoint(index), getPoint(index + 1)) - incoming) / 2;
  };
  return Array.from({ length: closed ? count : count - 1 }, (_, index): Cubic => {
    const [from, to] = [getPoint(index), getPoint(index + 1)];
    const chord = getHeading(from, to);
    const [start, end] = [getTangent(index), getTangent(index + 1)];
    const startAngle = wrapAngle((start ?? 2 * chord - (end ?? chord)) - chord);
    const endAngle = wrapAngle((end ?? 2 * chord - (start ?? chord)) - chord);
    // This handle length makes evenly spaced points on a circle give a circle.
    const getHandleLength = (angle: number): number =>
      getDistance(from, to) / 3 / Math.cos((angle * RADIANS) / 2) ** 2;
    return [
      from,
      movePoint(from, chord + startAngle, getHandleLength(startAngle)),
      movePoint(to, chord + endAngle, -getHandleLength(endAngle)),
      to,
    ];
  });
}

/** Points on an ellipse, from `startAngle` to `endAngle` and at most 45 degrees apart. */
export function sampleArc(
  center: Point,
  radii: Point,
  startAngle: number,
  endAngle: number,
): Point[] {
  const segmentCount = Math.max(2, Math.ceil(Math.abs(endAngle - startAngle) / 45));
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const [x, y] = movePoint(
      [0, 0],
      interpolateValue(startAngle, endAngle, index / segmentCount),
      1,
    );
    return [center[0] + x * radii[0], center[1] + y * radii[1]];
  });
}

export const flipX: Transform = ([x, y, corner]) => [-x, y, corner];

/** Completes a half outline whose first and last points lie on the y axis. */
export function mirrorOutlineX(half: readonly Point[]): Point[] {
  return [...half, ...half.slice(1, -1).reverse().map(flipX)];
}

export const mirrorPairX = (points: readonly Point[]): (readonly Point[])[] => [
  points,
  points.map(flipX),
];
