import { bbox } from '@turf/bbox';

import { drawCentrelines } from './centrelineLayer';
import { land, type Zone } from './mapData';
import { COLORS } from './style';
import { drawBackground } from './svg';
import { getBounds, type Viewport } from './viewport';

const COASTLINE_WIDTH = 0.4;

const landPolygons = land.coordinates.map((coordinates) => ({
  coordinates,
  extent: bbox({ type: 'Polygon', coordinates }),
}));

function getLandPathData(viewport: Viewport): string {
  const bounds = getBounds(viewport);
  const coordinates = landPolygons
    .filter(
      ({ extent: [west, south, east, north] }) =>
        west < bounds.east && east > bounds.west && south < bounds.north && north > bounds.south,
    )
    .map((polygon) => polygon.coordinates);
  return viewport.getPathData({ type: 'MultiPolygon', coordinates });
}

/** Draws the land with the centrelines masked out, so that lower layers show through as water. */
export function drawLand(viewport: Viewport, color: string): string {
  return `<defs><path id="land" d="${getLandPathData(viewport)}" fill-rule="evenodd"/></defs>
    <mask id="land-mask">
      ${drawBackground(viewport, 'white')}${drawCentrelines(viewport, 'black')}
    </mask>
    <use href="#land" fill="${color}" mask="url(#land-mask)"/>`;
}

/** Draws the coastline, highlighted inside `area`. References the definitions of `drawLand`. */
export function drawCoastline(viewport: Viewport, area: Zone): string {
  const strokeCoastline = (color: string) =>
    `<use href="#land" stroke="${color}" stroke-width="${COASTLINE_WIDTH}"/>
    <g clip-path="url(#land-clip)">${drawCentrelines(viewport, color, 2 * COASTLINE_WIDTH)}</g>`;
  return `<clipPath id="land-clip"><use href="#land"/></clipPath>
    <clipPath id="area-clip"><path d="${viewport.getPathData(area)}"/></clipPath>
    <g mask="url(#land-mask)">
      ${strokeCoastline(COLORS.coastline)}
      <g clip-path="url(#area-clip)">${strokeCoastline(COLORS.areaCoastline)}</g>
    </g>`;
}
