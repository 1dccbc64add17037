import { getDistance, type Curve, type Point, type Transform } from './geometry';
import { palette } from './palette';
import { OUTLINE_WIDTH, type Shape } from './shapes';

export interface Camera {
  center: Point;
  /** Centimetres across the picture. */
  width: number;
  mirrored?: boolean;
}

// Whole numbers on a fine grid take a third fewer bytes than decimals on a coarse one.
export const VIEW = { width: 1200, height: 900 };

const formatNumbers = (values: number[]): string => values.join(' ').replaceAll(' -', '-');

function formatPathData(curve: Curve, projectPoint: Transform): string {
  const [startX, startY] = projectPoint(curve[0][0]);
  let data = `M${formatNumbers([startX, startY])}`;
  let previous = '';
  for (const cubic of curve) {
    const [a, b, c, d] = cubic;
    const straight =
      getDistance(a, b) + getDistance(b, c) + getDistance(c, d) - getDistance(a, d) < 0.002;
    const [from, ...rest] = cubic.map(projectPoint);
    const offsets = rest.slice(straight ? 2 : 0).flatMap(([x, y]) => [x - from[0], y - from[1]]);
    const command = straight ? 'l' : 'c';
    data += (command !== previous ? command : offsets[0] < 0 ? '' : ' ') + formatNumbers(offsets);
    previous = command;
  }
  return data;
}

function formatElement(
  name: string,
  attributes: Record<string, string | number | undefined>,
): string {
  const definedAttributes = Object.entries(attributes).filter(([, value]) => value !== undefined);
  return `<${name} ${definedAttributes.map(([key, value]) => `${key}="${value}"`).join(' ')}/>`;
}

export function renderSvg(shapes: readonly Shape[], camera: Camera): string {
  const zoom = VIEW.width / camera.width;
  const scaleLength = (length: number): number => Math.round(length * zoom * 10) / 10;
  const projectPoint: Transform = ([x, y]) => [
    Math.round(VIEW.width / 2 + (x - camera.center[0]) * (camera.mirrored ? -zoom : zoom)),
    Math.round(VIEW.height / 2 - (y - camera.center[1]) * zoom),
  ];
  const formatShape = (shape: Shape): string => {
    const paint = {
      fill: shape.fill,
      stroke: shape.stroke === palette.outline ? undefined : (shape.stroke ?? 'none'),
      'stroke-width': shape.width && scaleLength(shape.width),
      'stroke-dasharray': shape.dash && `${scaleLength(shape.dash)} ${scaleLength(shape.dash)}`,
      'stroke-linecap': shape.lineCap,
      opacity: shape.opacity === 1 ? undefined : shape.opacity,
    };
    if ('curves' in shape) {
      return formatElement('path', {
        d: shape.curves.map((curve) => formatPathData(curve, projectPoint)).join(''),
        ...paint,
      });
    }
    const [cx, cy] = projectPoint(shape.center);
    const [rx, ry] = [scaleLength(shape.radii[0]), scaleLength(shape.radii[1])];
    return rx === ry
      ? formatElement('circle', { cx, cy, r: rx, ...paint })
      : formatElement('ellipse', { cx, cy, rx, ry, ...paint });
  };
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${VIEW.width} ${VIEW.height}">` +
    `<g fill="none" stroke="${palette.outline}" stroke-width="${scaleLength(OUTLINE_WIDTH)}" ` +
    `stroke-linecap="round" stroke-linejoin="round">${shapes.map(formatShape).join('')}</g></svg>`
  );
}
