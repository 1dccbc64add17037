import {
  createSpline,
  scalePoint,
  type Cubic,
  type Curve,
  type Point,
  type Transform,
} from './geometry';
import { palette } from './palette';

export interface Paint {
  fill?: string;
  stroke?: string;
  width?: number;
  opacity?: number;
  /** Length of one dash and of one gap. */
  dash?: number;
  lineCap?: 'butt';
}
export type Shape = Paint & ({ curves: readonly Curve[] } | { center: Point; radii: Point });
type Points = readonly Point[];

export const OUTLINE_WIDTH = 0.8;

export const drawSolid = (fill: string, ...outlines: Points[]): Shape => ({
  curves: outlines.map((points) => createSpline(points, true)),
  fill,
  stroke: palette.outline,
});

/** Filled, but with no line across the open end, so that it merges into the shape below. */
export const drawOpenShape = (fill: string, curve: Curve): Shape => ({
  curves: [curve],
  fill,
  stroke: palette.outline,
});

export const drawFill = (fill: string, opacity: number, ...outlines: Points[]): Shape => ({
  curves: outlines.map((points) => createSpline(points, true)),
  fill,
  opacity,
});

export const drawLines = (stroke: string, width: number, ...strokes: Points[]): Shape => ({
  curves: strokes.map((points) => createSpline(points)),
  stroke,
  width,
});

export const drawCircle = (fill: string, center: Point, radius: number): Shape => ({
  center,
  radii: [radius, radius],
  fill,
});

export const applyOpacity = (opacity: number, shape: Shape): Shape => ({ ...shape, opacity });
export const addOutline = (shape: Shape): Shape => ({ ...shape, stroke: palette.outline });

/** Maps the points of `shapes` with `mapPoint` and multiplies radii and strokes by `factor`. */
export function transformShapes(
  shapes: readonly Shape[],
  mapPoint: Transform,
  factor: number,
): Shape[] {
  const mapCubic = ([a, b, c, d]: Cubic): Cubic => [
    mapPoint(a),
    mapPoint(b),
    mapPoint(c),
    mapPoint(d),
  ];
  return shapes.map((shape) => {
    const stroke = {
      width: shape.width && shape.width * factor,
      dash: shape.dash && shape.dash * factor,
    };
    return 'curves' in shape
      ? { ...shape, ...stroke, curves: shape.curves.map((curve) => curve.map(mapCubic)) }
      : {
          ...shape,
          ...stroke,
          center: mapPoint(shape.center),
          radii: scalePoint(shape.radii, factor),
        };
  });
}
