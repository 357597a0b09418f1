import { readFileSync } from 'node:fs';

import { parse, Path, type Font } from 'opentype.js';

import type { Size } from './geometry';

function loadFont(variant: string): Font {
  const fontPath = require.resolve(`@expo-google-fonts/inter/${variant}/Inter_${variant}.ttf`);
  return parse(new Uint8Array(readFileSync(fontPath)).buffer);
}

const FONTS = {
  regular: loadFont('400Regular'),
  italic: loadFont('400Regular_Italic'),
  medium: loadFont('500Medium'),
  semibold: loadFont('600SemiBold'),
};

export interface TextStyle {
  font: keyof typeof FONTS;
  fontSize: number;
  color: string;
  /** In em. */
  letterSpacing?: number;
}

/** Glyph outlines whose bounding box is centred on the origin. */
export interface TextOutline extends Size {
  pathData: string;
  color: string;
}

function layOutGlyphs(text: string, style: TextStyle, startX: number, baselineY: number): Path {
  const { fontSize, letterSpacing = 0 } = style;
  const font = FONTS[style.font];
  const outline = new Path();
  let x = startX;
  for (const character of text) {
    const glyph = font.charToGlyph(character);
    outline.extend(glyph.getPath(x, baselineY, fontSize));
    x += ((glyph.advanceWidth ?? 0) / font.unitsPerEm + letterSpacing) * fontSize;
  }
  return outline;
}

export function outlineText(text: string, style: TextStyle): TextOutline {
  const { x1, y1, x2, y2 } = layOutGlyphs(text, style, 0, 0).getBoundingBox();
  return {
    pathData: layOutGlyphs(text, style, -(x1 + x2) / 2, -(y1 + y2) / 2).toPathData(2),
    width: x2 - x1,
    height: y2 - y1,
    color: style.color,
  };
}
