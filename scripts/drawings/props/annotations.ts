import {
  createSpline,
  createTransform,
  getHeading,
  scalePoint,
  type Point,
} from '../graphics/geometry';
import { palette } from '../graphics/palette';
import { drawFill, drawLines, type Shape } from '../graphics/shapes';

const ARROW_HEAD: Point[] = [
  [11, 0, 'sharp'],
  [-2, 7.5, 'sharp'],
  [-2, -7.5, 'sharp'],
];

/** The head that continues `route` past its last point. */
function drawArrowHead(route: readonly Point[], scale = 1): Shape {
  const [, , handle, end] = createSpline(route)[route.length - 2];
  const outline = ARROW_HEAD.map((point) => scalePoint(point, scale)).map(
    createTransform(end, getHeading(handle, end)),
  );
  return { ...drawFill(palette.arrow, 1, outline), stroke: palette.arrowEdge, width: 0.7 * scale };
}

/** The pale edge separates the blue from the coat and from a dark background. */
function drawShaft(route: readonly Point[], heads: readonly Shape[], scale = 1): Shape[] {
  return [
    drawLines(palette.arrowEdge, 5.8 * scale, route),
    ...heads,
    drawLines(palette.arrow, 4.6 * scale, route),
  ];
}

const LARGE_ARROW_SCALE = 1.4;

/** For diagrams and wide cameras, where a normal arrow is too thin. */
export const drawLargeArrow = (...route: Point[]): Shape[] =>
  drawShaft(route, [drawArrowHead(route, LARGE_ARROW_SCALE)], LARGE_ARROW_SCALE);

export const drawArrow = (...route: Point[]): Shape[] => drawShaft(route, [drawArrowHead(route)]);

export function drawDoubleArrow(...route: Point[]): Shape[] {
  const heads = [route, [...route].reverse()].map((points) =>
    drawArrowHead(points, LARGE_ARROW_SCALE),
  );
  return drawShaft(route, heads, LARGE_ARROW_SCALE);
}

export const drawStopBar = ([x, y]: Point): Shape[] =>
  drawShaft(
    [
      [x, y - 11],
      [x, y + 11],
    ],
    [],
  );

export function drawDashedLine(width: number, ...route: Point[]): Shape {
  return { ...drawLines(palette.guide, width, route), dash: width * 2.6 };
}

export function drawRing(center: Point, radii: Point, width = 2): Shape {
  return { center, radii, stroke: palette.guide, width };
}

export function drawSpeedLines([x, y]: Point): Shape {
  return drawLines(
    palette.guide,
    2,
    [
      [x - 12, y + 7],
      [x + 16, y + 7],
    ],
    [
      [x - 18, y - 7],
      [x + 10, y - 7],
    ],
  );
}

const HOOFPRINT: Point[] = [
  [-6, 4],
  [1, 6],
  [6.5, 0],
  [1, -6],
  [-6, -4],
];

export function drawHoofprint(position: Point, heading: number): Shape[] {
  const outline = HOOFPRINT.map(createTransform(position, heading));
  return [drawLines(palette.arrowEdge, 7, outline), drawLines(palette.arrow, 4, outline)];
}
