/**
 * Renders species and stamp SVG files to a WebP file with the same base name.
 *
 * Usage: npx tsx scripts/renderArtwork.ts [svgPath...]
 * Without arguments, renders every SVG file in content/species and content/stamps.
 */
import { readdirSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

const ARTWORK_DIRECTORIES = ['species', 'stamps'].map((name) =>
  path.resolve(__dirname, '../content', name),
);
const OUTPUT_WIDTH = 1200;
const WEBP_QUALITY = 82;

/** 1.6 times sharp's default of 72 DPI, so that filters are supersampled before the resize. */
const RASTER_DENSITY = 115.2;

function listSvgPaths(directory: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => path.extname(fileName) === '.svg')
    .map((fileName) => path.join(directory, fileName));
}

async function renderWebp(svgPath: string): Promise<void> {
  if (path.extname(svgPath) !== '.svg') {
    throw new Error(`svgPath must have the extension .svg, received "${svgPath}"`);
  }
  const outputPath = svgPath.replace(/\.svg$/, '.webp');
  const { size } = await sharp(svgPath, { density: RASTER_DENSITY })
    .resize({ width: OUTPUT_WIDTH })
    .webp({ quality: WEBP_QUALITY })
    .toFile(outputPath);
  console.log(`Rendered ${path.relative('.', outputPath)} (${Math.round(size / 1000)} KB)`);
}

async function renderArtwork(requestedPaths: string[]): Promise<void> {
  const svgPaths =
    requestedPaths.length > 0 ? requestedPaths : ARTWORK_DIRECTORIES.flatMap(listSvgPaths);
  for (const svgPath of svgPaths) {
    await renderWebp(svgPath);
  }
}

void renderArtwork(process.argv.slice(2));
