import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { parseArgs } from 'node:util';
import { Resvg, type RenderedImage } from '@resvg/resvg-js';
import {
  generateDrawingsModule,
  generateThumbnailsModule,
  getThumbnailPath,
  type Drawing,
} from './asset-modules';
import { renderContactSheet } from './contact-sheet';
import { encodeIndexedPng } from './graphics/indexed-png';
import { backgrounds } from './graphics/palette';
import { VIEW } from './graphics/svg';
import { SCENES } from './scenes';
import { renderScene } from './views/render-scene';

const OUTPUT_DIRECTORY = 'assets/drawings';
const MAX_SVG_BYTES = 16_000;
const THUMBNAIL_WIDTH = 216;
const LIST_IMAGE_WIDTH = 72;
const SHEET_COLUMN_COUNT = 5;
const SHEET_CELL_WIDTH = 350;

function writeFile(directory: string, relativePath: string, content: string | Buffer): void {
  const path = join(directory, relativePath);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}

function rasterizeSvg(svg: string, width: number, background?: string): RenderedImage {
  return new Resvg(svg, {
    background,
    fitTo: { mode: 'width', value: width },
    font: { loadSystemFonts: false },
  }).render();
}

function renderThumbnail(svg: string): Buffer {
  const { pixels, width, height } = rasterizeSvg(svg, THUMBNAIL_WIDTH);
  return encodeIndexedPng(pixels, width, height);
}

function renderDrawings(): Drawing[] {
  return Object.entries(SCENES).map(([id, scene]) => {
    // The id comes first, so that the rig's warnings appear under the scene that causes them.
    console.log(id);
    const svg = renderScene(scene);
    if (svg.length > MAX_SVG_BYTES) {
      throw new Error(`${id}.svg has ${svg.length} bytes; MAX_SVG_BYTES is ${MAX_SVG_BYTES}`);
    }
    return { id, svg };
  });
}

function writeAssets(drawings: readonly Drawing[]): void {
  for (const { id, svg } of drawings) {
    writeFile(OUTPUT_DIRECTORY, `${id}.svg`, svg);
    writeFile(OUTPUT_DIRECTORY, getThumbnailPath(id), renderThumbnail(svg));
  }
  writeFile(OUTPUT_DIRECTORY, 'drawings.ts', generateDrawingsModule(drawings));
  writeFile(OUTPUT_DIRECTORY, 'thumbnails.ts', generateThumbnailsModule(drawings));
}

function writePreviews(drawings: readonly Drawing[], directory: string): void {
  for (const { id, svg } of drawings) {
    writeFile(directory, `${id}.png`, rasterizeSvg(svg, VIEW.width, backgrounds.light).asPng());
  }
  const sheet = renderContactSheet(
    drawings.map(({ svg }) => svg),
    SHEET_COLUMN_COUNT,
  );
  for (const [theme, background] of Object.entries(backgrounds)) {
    const renderSheet = (cellWidth: number): Buffer =>
      rasterizeSvg(sheet, SHEET_COLUMN_COUNT * cellWidth, background).asPng();
    writeFile(directory, `sheet-${theme}.png`, renderSheet(SHEET_CELL_WIDTH));
    writeFile(directory, `thumbnails-${theme}.png`, renderSheet(LIST_IMAGE_WIDTH));
  }
}

const { values: options } = parseArgs({ options: { previews: { type: 'string' } } });
const drawings = renderDrawings();
writeAssets(drawings);
if (options.previews) writePreviews(drawings, options.previews);
