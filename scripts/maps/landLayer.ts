import { bbox } from '@turf/bbox';

import { centrelines, land } from './mapData';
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

function drawCentrelines(viewport: Viewport, color: string, extraWidth: number): string {
  return centrelines
    .map(({ positions, widthMetres }) => {
      const pathData = viewport.getPathData({ type: 'LineString', coordinates: positions });
      const width = widthMetres / viewport.metresPerPoint + extraWidth;
      return `<path d="${pathData}" stroke="${color}" stroke-width="${width}"/>`;
    })
    .join('');
}

/** Draws the land with the centrelines masked out, so that lower layers show through as water. */
export function drawLand(viewport: Viewport, fillColor: string, coastlineColor = 'none'): string {
  return `<mask id="land-mask">
      ${drawBackground(viewport, 'white')}${drawCentrelines(viewport, 'black', 0)}
    </mask>
    <clipPath id="land-clip"><use href="#land"/></clipPath>
    <g mask="url(#land-mask)">
      <path id="land" d="${getLandPathData(viewport)}" fill="${fillColor}" fill-rule="evenodd"
        stroke="${coastlineColor}" stroke-width="${COASTLINE_WIDTH}"/>
      <g clip-path="url(#land-clip)">
        ${drawCentrelines(viewport, coastlineColor, 2 * COASTLINE_WIDTH)}
      </g>
    </g>`;
}
