import { crc32, deflateSync } from 'node:zlib';

/** Red, green, blue and alpha from 0 to 255, with the colour premultiplied by the alpha. */
type Color = readonly number[];

const CHANNELS = [0, 1, 2, 3];
const PALETTE_SIZE = 128;
const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
const BIT_DEPTH = 8;
const INDEXED_COLOR_TYPE = 3;
const NO_FILTER = 0;

const getSquaredError = (a: Color, b: Color): number =>
  CHANNELS.reduce((sum, channel) => sum + (a[channel] - b[channel]) ** 2, 0);

/** Starts from transparent, then repeatedly adds the colour whose pixels have the largest total error. */
function quantizePixels(pixels: Buffer): { colors: Color[]; indices: number[] } {
  const histogram = new Map<
    number,
    { color: Color; pixelCount: number; error: number; index: number }
  >();
  const pixelEntries = [];
  for (let offset = 0; offset < pixels.length; offset += CHANNELS.length) {
    const key = pixels.readUInt32BE(offset);
    const color = CHANNELS.map((channel) => pixels[offset + channel]);
    const entry = histogram.get(key) ?? { color, pixelCount: 0, error: Infinity, index: 0 };
    entry.pixelCount++;
    histogram.set(key, entry);
    pixelEntries.push(entry);
  }

  const entries = [...histogram.values()];
  const colors: Color[] = [];
  let nextColor: Color = [0, 0, 0, 0];
  while (colors.length < PALETTE_SIZE) {
    for (const entry of entries) {
      const error = getSquaredError(entry.color, nextColor);
      if (error < entry.error) Object.assign(entry, { error, index: colors.length });
    }
    colors.push(nextColor);
    nextColor = entries.reduce((a, b) =>
      b.error * b.pixelCount > a.error * a.pixelCount ? b : a,
    ).color;
  }
  return { colors, indices: pixelEntries.map(({ index }) => index) };
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Iterable<number>): Buffer {
  const payload = Buffer.from([...Buffer.from(type), ...data]);
  return Buffer.concat([
    encodeUint32(payload.length - type.length),
    payload,
    encodeUint32(crc32(payload)),
  ]);
}

const unpremultiplyColor = ([red, green, blue, alpha]: Color): number[] =>
  [red, green, blue].map((value) => (alpha === 0 ? 0 : Math.round((value * 255) / alpha)));

/** Encodes resvg's premultiplied RGBA `pixels` as a palette PNG. resvg itself only writes 32-bit PNGs. */
export function encodeIndexedPng(pixels: Buffer, width: number, height: number): Buffer {
  const { colors, indices } = quantizePixels(pixels);
  const scanlines = Array.from({ length: height }, (_, row) => [
    NO_FILTER,
    ...indices.slice(row * width, (row + 1) * width),
  ]);
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', [
      ...encodeUint32(width),
      ...encodeUint32(height),
      BIT_DEPTH,
      INDEXED_COLOR_TYPE,
      0,
      0,
      0,
    ]),
    encodeChunk('PLTE', colors.flatMap(unpremultiplyColor)),
    encodeChunk(
      'tRNS',
      colors.map(([, , , alpha]) => alpha),
    ),
    encodeChunk('IDAT', deflateSync(Buffer.from(scanlines.flat()), { level: 9 })),
    encodeChunk('IEND', []),
  ]);
}
