/**
 * Renders the launcher, notification and splash images from assets/app-icon.svg.
 *
 * Usage: npx tsx scripts/renderAppImages.ts
 */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

const ASSET_DIRECTORY = path.resolve(__dirname, '../assets');
const ICON_SIZE = 1024;

/** Circle that encloses the `#salmon` group, in the user units of app-icon.svg. */
const SALMON_CIRCLE = { x: 500, y: 482, diameter: 880 };

/** Android guarantees a visible circle of 66 dp on the 108 dp adaptive icon canvas. */
const ADAPTIVE_SAFE_ZONE_RATIO = 66 / 108;

const SALMON_ONLY_STYLE = '#background, #tide { display: none }';
const LUMINANCE_MASK_STYLE = `${SALMON_ONLY_STYLE}
  #fins, #body, #belly { fill: white }
  #spots, #head * { fill: black }`;

const iconSvg = readFileSync(path.join(ASSET_DIRECTORY, 'app-icon.svg'), 'utf8');

/** Renders the icon with `style` applied and SALMON_CIRCLE scaled to `diameterRatio` of the canvas. */
function renderSalmon(style: string, diameterRatio: number): Sharp {
  const size = SALMON_CIRCLE.diameter / diameterRatio;
  const viewBox = [SALMON_CIRCLE.x - size / 2, SALMON_CIRCLE.y - size / 2, size, size].join(' ');
  const svg = iconSvg
    .replace(/viewBox="[^"]+"/, `viewBox="${viewBox}"`)
    .replace('<defs>', `<defs><style>${style}</style>`);
  return sharp(Buffer.from(svg));
}

/** Android reads only the alpha channel of themed and notification icons. */
async function renderMonochromeIcon(): Promise<Sharp> {
  const alphaChannel = await renderSalmon(LUMINANCE_MASK_STYLE, ADAPTIVE_SAFE_ZONE_RATIO)
    .flatten({ background: 'black' })
    .extractChannel('red')
    .png()
    .toBuffer();
  return sharp({
    create: { width: ICON_SIZE, height: ICON_SIZE, channels: 3, background: 'white' },
  }).joinChannel(alphaChannel);
}

async function renderAppImages(): Promise<void> {
  const imagesByFileName = {
    'icon.png': sharp(Buffer.from(iconSvg)).removeAlpha(),
    'adaptive-icon.png': renderSalmon(SALMON_ONLY_STYLE, ADAPTIVE_SAFE_ZONE_RATIO),
    'monochrome-icon.png': await renderMonochromeIcon(),
    'splash-icon.png': renderSalmon(SALMON_ONLY_STYLE, 0.9),
  };
  for (const [fileName, image] of Object.entries(imagesByFileName)) {
    await image.png({ compressionLevel: 9 }).toFile(path.join(ASSET_DIRECTORY, fileName));
    console.log(`Rendered assets/${fileName}`);
  }
}

void renderAppImages();
