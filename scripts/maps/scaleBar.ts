import { padBox, type Box } from './geometry';
import { COLORS } from './style';
import { outlineText } from './textOutline';
import type { Viewport } from './viewport';

const DISTANCES_KILOMETRES = [100, 50, 20, 10, 5, 2];
const MAX_WIDTH = 90;
const HEIGHT = 16;
const TICK_HEIGHT = 4;
const MARGIN = 16;
const PANEL_PADDING = 5;

export interface ScaleBar {
  box: Box;
  svg: string;
}

/** Creates the scale bar in the bottom left corner of `viewport`. */
export function createScaleBar(viewport: Viewport): ScaleBar {
  const getWidth = (kilometres: number) => (kilometres * 1000) / viewport.metresPerPoint;
  const kilometres = DISTANCES_KILOMETRES.find((distance) => getWidth(distance) <= MAX_WIDTH) ?? 1;
  const width = getWidth(kilometres);
  const bottom = viewport.height - MARGIN;
  const text = outlineText(`${kilometres} km`, {
    font: 'medium',
    fontSize: 10,
    color: COLORS.primaryText,
  });
  const box = padBox(
    { center: [MARGIN + width / 2, bottom - HEIGHT / 2], width, height: HEIGHT, angle: 0 },
    PANEL_PADDING,
  );
  return {
    box,
    svg: `<rect x="${MARGIN - PANEL_PADDING}" y="${bottom - HEIGHT - PANEL_PADDING}" rx="${PANEL_PADDING}"
        width="${box.width}" height="${box.height}" fill="${COLORS.water}" opacity="0.75"/>
      <path d="M${MARGIN} ${bottom - TICK_HEIGHT}V${bottom}h${width}v${-TICK_HEIGHT}"
        stroke="${text.color}" stroke-width="0.9"/>
      <path d="${text.pathData}" fill="${text.color}"
        transform="translate(${MARGIN + text.width / 2} ${bottom - HEIGHT + text.height / 2})"/>`,
  };
}
