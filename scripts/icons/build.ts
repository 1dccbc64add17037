import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { type Background, drawIcon } from '@/scripts/icons/artwork';

interface IconSpec {
  fileName: string;
  sizePx: number;
  background: Background;
  hoofRatio: number;
}

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/icons');

/** Keeps the hoof inside an adaptive icon's safe zone: a 66 dp circle on a 108 dp layer. */
const ADAPTIVE_LAYER = { sizePx: 1024, background: 'transparent', hoofRatio: 0.43 } as const;

const ICON_SPECS: readonly IconSpec[] = [
  { fileName: 'icon.png', sizePx: 1024, background: 'square', hoofRatio: 0.66 },
  { fileName: 'adaptive-foreground.png', ...ADAPTIVE_LAYER },
  { fileName: 'adaptive-monochrome.png', ...ADAPTIVE_LAYER },
  { fileName: 'notification.png', sizePx: 96, background: 'transparent', hoofRatio: 0.92 },
  { fileName: 'splash.png', sizePx: 1024, background: 'rounded', hoofRatio: 0.66 },
  { fileName: 'favicon.png', sizePx: 48, background: 'rounded', hoofRatio: 0.78 },
  { fileName: 'logo.png', sizePx: 216, background: 'rounded', hoofRatio: 0.66 },
];

function renderPng({ sizePx, background, hoofRatio }: IconSpec): Buffer {
  const renderer = new Resvg(drawIcon(background, hoofRatio), {
    fitTo: { mode: 'width', value: sizePx },
    font: { loadSystemFonts: false },
  });
  return renderer.render().asPng();
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const spec of ICON_SPECS) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, spec.fileName), renderPng(spec));
}
console.log(`Wrote ${ICON_SPECS.length} icons to ${OUTPUT_DIRECTORY}`);
