import {
  addPoints,
  createTransform,
  flipX,
  interpolatePoint,
  movePoint,
  scalePoint,
  subtractPoints,
  type Cubic,
  type Point,
  type Transform,
} from '../graphics/geometry';
import { palette } from '../graphics/palette';
import { transformShapes, type Shape } from '../graphics/shapes';
import type { Camera } from '../graphics/svg';

/** An overhead diagram on a panel beside the main drawing. It is never mirrored. */
export interface Diagram {
  /** The panel, in the scene's world space. */
  panel: { center: Point; size: Point };
  /** The diagram point that appears in the middle of the panel. */
  focus: Point;
  scale: number;
  shapes: readonly Shape[];
}

const CORNER_RADIUS = 10;

function drawPanel({ center, size }: Diagram['panel']): Shape {
  const [x, y] = scalePoint(size, 0.5);
  const corners = (
    [
      [x, y],
      [-x, y],
      [-x, -y],
      [x, -y],
    ] satisfies Point[]
  ).map(createTransform(center));
  const outline = corners.flatMap((corner, index): Cubic[] => {
    const heading = 180 + index * 90;
    const start = movePoint(corner, heading + 90, CORNER_RADIUS);
    const end = movePoint(corner, heading, CORNER_RADIUS);
    const nextStart = movePoint(corners[(index + 1) % corners.length], heading, -CORNER_RADIUS);
    return [
      [start, interpolatePoint(start, corner, 0.55), interpolatePoint(end, corner, 0.55), end],
      [end, end, nextStart, nextStart],
    ];
  });
  return { curves: [outline], fill: palette.ground, opacity: 0.22 };
}

export function drawDiagram({ panel, focus, scale, shapes }: Diagram, camera: Camera): Shape[] {
  const mapToPanel: Transform = (point) => {
    const offset = scalePoint(subtractPoints(point, focus), scale);
    return addPoints(camera.mirrored ? flipX(offset) : offset, panel.center);
  };
  return [drawPanel(panel), ...transformShapes(shapes, mapToPanel, scale)];
}
