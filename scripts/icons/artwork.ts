const BLUE = '#2563EB';
const WHITE = '#FFFFFF';

/** Side of the square, centred on the origin, that bounds the hoof's paths. */
const HOOF_SIZE = 520;
const CORNER_RADIUS_RATIO = 0.225;

const SHOE_PATH =
  'M0 -246 C136 -246 234 -136 234 4 C234 96 204 176 152 236 L100 198 C136 146 158 80 158 4 ' +
  'C158 -92 94 -166 0 -166 C-94 -166 -158 -92 -158 4 C-158 80 -136 146 -100 198 L-152 236 ' +
  'C-204 176 -234 96 -234 4 C-234 -136 -136 -246 0 -246 Z';

/** The sole; the notch at the heel is the frog. */
const SOLE_PATH =
  'M0 -114 C64 -114 106 -62 106 4 C106 58 94 106 72 146 Q46 66 0 -8 Q-46 66 -72 146 ' +
  'C-94 106 -106 58 -106 4 C-106 -62 -64 -114 0 -114 Z';

/** The right branch of the shoe; the left branch mirrors it. */
const NAIL_HOLES = [
  { x: 122, y: -163, angleDegrees: -50 },
  { x: 184, y: -70, angleDegrees: -19 },
  { x: 194, y: 42, angleDegrees: 6 },
];

export type Background = 'square' | 'rounded' | 'transparent';

/** The underside of a shod hoof as a luminance mask, so that its gaps are transparent. */
function drawHoofMask(): string {
  const nailHoles = NAIL_HOLES.map(
    ({ x, y, angleDegrees }) =>
      `<rect x="-13" y="-25" width="26" height="50" rx="10"
        transform="translate(${x} ${y}) rotate(${angleDegrees})"/>`,
  ).join('');

  return `<mask id="hoof">
    <path d="${SHOE_PATH} ${SOLE_PATH}" fill="white" stroke="white" stroke-width="26"
      stroke-linejoin="round"/>
    <g fill="black">${nailHoles}</g>
    <g fill="black" transform="scale(-1 1)">${nailHoles}</g>
  </mask>`;
}

/** Returns a square SVG in which the hoof spans `hoofRatio` (0 to 1) of the side. */
export function drawIcon(background: Background, hoofRatio: number): string {
  const side = HOOF_SIZE / hoofRatio;
  const origin = -side / 2;
  const bounds = `x="${origin}" y="${origin}" width="${side}" height="${side}"`;
  const cornerRadius = background === 'rounded' ? side * CORNER_RADIUS_RATIO : 0;
  const backgroundFill = background === 'transparent' ? 'none' : BLUE;

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${side} ${side}">
    ${drawHoofMask()}
    <rect ${bounds} rx="${cornerRadius}" fill="${backgroundFill}"/>
    <rect ${bounds} fill="${WHITE}" mask="url(#hoof)"/>
  </svg>`;
}
