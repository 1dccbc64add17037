import { VIEW } from './graphics/svg';

/** Lays out `svgs` in a grid of `columnCount` columns, as one SVG. */
export function renderContactSheet(svgs: readonly string[], columnCount: number): string {
  const cells = svgs.map((svg, index) => {
    const x = (index % columnCount) * VIEW.width;
    const y = Math.floor(index / columnCount) * VIEW.height;
    return svg.replace(
      '<svg ',
      `<svg x="${x}" y="${y}" width="${VIEW.width}" height="${VIEW.height}" `,
    );
  });
  const width = columnCount * VIEW.width;
  const height = Math.ceil(svgs.length / columnCount) * VIEW.height;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${cells.join('')}</svg>`;
}
