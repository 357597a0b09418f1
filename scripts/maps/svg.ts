import sharp, { type Sharp } from 'sharp';

import type { Size } from './geometry';

/** Rasterizes SVG `elements`, given in `canvas` coordinates, to an image of `pixelSize`. */
export function rasterizeSvg(elements: string[], canvas: Size, pixelSize: Size): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg"
    width="${pixelSize.width}" height="${pixelSize.height}"
    viewBox="0 0 ${canvas.width} ${canvas.height}" preserveAspectRatio="none"
    fill="none" stroke-linejoin="round" stroke-linecap="round">${elements.join('\n')}</svg>`;
  return sharp(Buffer.from(svg));
}

export function drawBackground({ width, height }: Size, color: string): string {
  return `<rect width="${width}" height="${height}" fill="${color}"/>`;
}
