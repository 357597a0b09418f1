import { createSquareBox, getCentroid, getDistance, padBox } from './geometry';
import {
  createCenteredLabel,
  createLeaderLabels,
  selectAnchors,
  sortByCost,
  TEXT_ANGLES,
  type LabelContext,
  type MapLabel,
  type MapLabelRequest,
} from './labelCandidates';
import { getOtherAreas, type Zone } from './mapData';
import { COLORS } from './style';
import { outlineText, type TextOutline } from './textOutline';
import { LAND_ID, type Anchor, type ZoneRaster } from './zoneRaster';

const DENSE_SUBAREA_COUNT = 40;
const SUBAREA_FONT_SIZES = { inline: [11.5, 9.5, 8], leader: 8.5 };
const DENSE_SUBAREA_FONT_SIZES = { inline: [9.5, 8, 6.5], leader: 6.5 };
const NEIGHBOUR_FONT_SIZES = [10.5, 8.5, 7];
const LEADER_LENGTHS = [5, 9, 14, 20, 28, 38, 50];
const MAX_NEIGHBOUR_LEADER_LENGTH = 15;
const MIN_INLINE_COVERAGE = 0.9;
const MAX_NUMBER_ANGLE = 60;

/** Placement costs of a callout, in points of leader line length. */
const ANY_WATER_COST = 8;
const AREA_WATER_COST = 40;
const BOUNDARY_CROSSING_COST = 25;

/** Neighbouring areas with fewer anchors have too little visible water for a label. */
const MIN_NEIGHBOUR_ANCHOR_COUNT = 90;

/** Candidates that lie mostly on the water of `zoneId` and touch no other zone. */
function createInlineLabels(
  raster: ZoneRaster,
  zoneId: string,
  text: TextOutline,
  angles: number[],
): MapLabel[] {
  const anchors = raster.getAnchors(zoneId);
  const minSpacing = (anchors[0]?.clearance ?? 0) / 3;
  return selectAnchors(anchors, { maxCount: 60, minSpacing })
    .flatMap(({ point }) => angles.map((angle) => createCenteredLabel(text, point, angle)))
    .filter(({ box }) => {
      const paddedBox = padBox(box, text.height / 4);
      return (
        raster.getCoverage(paddedBox, [zoneId]) >= MIN_INLINE_COVERAGE &&
        raster.getCoverage(paddedBox, [zoneId, LAND_ID]) === 1
      );
    });
}

function getLeaderLength({ leaderLine }: MapLabel): number {
  return leaderLine ? getDistance(...leaderLine) : 0;
}

/** Leader line origins: on wide water, and central so that they are far from adjacent zones. */
function selectCalloutAnchors(raster: ZoneRaster, zoneId: string): Anchor[] {
  const anchors = raster.getAnchors(zoneId);
  const minClearance = (anchors[0]?.clearance ?? 0) * 0.65;
  const centroid = getCentroid(anchors.map(({ point }) => point));
  const wideAnchors = anchors.filter(({ clearance }) => clearance >= minClearance);
  const sortedAnchors = sortByCost(wideAnchors, ({ point }) => getDistance(point, centroid));
  return selectAnchors(sortedAnchors, { maxCount: 3, minSpacing: 3 });
}

function createCalloutLabels(
  { raster, subareaIds }: LabelContext,
  zoneId: string,
  text: TextOutline,
): MapLabel[] {
  const labels = selectCalloutAnchors(raster, zoneId).flatMap(({ point }) =>
    LEADER_LENGTHS.flatMap((length) => createLeaderLabels(text, point, length)),
  );
  return sortByCost(labels, (label) => {
    const paddedBox = padBox(label.box, 1.5);
    return (
      getLeaderLength(label) +
      (raster.crossesBoundary(paddedBox) ? BOUNDARY_CROSSING_COST : 0) +
      ANY_WATER_COST * (1 - raster.getCoverage(paddedBox, [LAND_ID])) +
      AREA_WATER_COST * raster.getCoverage(paddedBox, subareaIds)
    );
  });
}

function createSubareaRequest(context: LabelContext, id: string): MapLabelRequest {
  const { area, raster, subareaIds } = context;
  const fontSizes =
    subareaIds.length < DENSE_SUBAREA_COUNT ? SUBAREA_FONT_SIZES : DENSE_SUBAREA_FONT_SIZES;
  const name = id === area.properties.id ? `Area ${id}` : id;
  const outlineName = (fontSize: number) =>
    outlineText(name, { font: 'semibold', fontSize, color: COLORS.subareaText });
  const inlineTexts = fontSizes.inline.map(outlineName);
  const angles = TEXT_ANGLES.filter((angle) => Math.abs(angle) <= MAX_NUMBER_ANGLE);
  const [anchor] = selectCalloutAnchors(raster, id);
  const inlineLabels = [
    ...inlineTexts.flatMap((text) => createInlineLabels(raster, id, text, [0])),
    ...inlineTexts.slice(1).flatMap((text) => createInlineLabels(raster, id, text, angles)),
  ];
  return {
    id,
    isRequired: true,
    candidates: [
      ...inlineLabels,
      ...createCalloutLabels(context, id, outlineName(fontSizes.leader)),
    ],
    reservedBox: inlineLabels[0]
      ? padBox(inlineLabels[0].box, 1.5)
      : anchor && createSquareBox(anchor.point, 2),
  };
}

/** The narrowest subareas come first, because they have the fewest valid candidates. */
export function createSubareaRequests(context: LabelContext): MapLabelRequest[] {
  const getClearance = (id: string) => context.raster.getAnchors(id)[0]?.clearance ?? 0;
  return sortByCost(context.subareaIds, getClearance).map((id) =>
    createSubareaRequest(context, id),
  );
}

function hasSharedVertex(first: Zone, second: Zone): boolean {
  const vertexKeys = new Set(first.geometry.coordinates.flat(2).map(String));
  return second.geometry.coordinates.flat(2).some((vertex) => vertexKeys.has(String(vertex)));
}

/** Only an adjacent area gets a callout, and never on the water of another area. */
function createNeighbourRequest(context: LabelContext, neighbour: Zone): MapLabelRequest {
  const { area, raster } = context;
  const { id } = neighbour.properties;
  const name = `Area ${id}`;
  const outlineName = (fontSize: number) =>
    outlineText(name, { font: 'semibold', fontSize, color: COLORS.neighbourText });
  const createLabelsAtAngle = (angle: number) =>
    NEIGHBOUR_FONT_SIZES.flatMap((size) =>
      createInlineLabels(raster, id, outlineName(size), [angle]),
    );
  const calloutLabels = hasSharedVertex(area, neighbour)
    ? createCalloutLabels(context, id, outlineName(SUBAREA_FONT_SIZES.leader))
    : [];
  const isUnambiguous = (label: MapLabel) =>
    getLeaderLength(label) <= MAX_NEIGHBOUR_LEADER_LENGTH &&
    raster.getCoverage(label.box, [id, LAND_ID]) === 1;
  return {
    id: name,
    candidates: [
      ...createLabelsAtAngle(0),
      ...calloutLabels.filter(isUnambiguous),
      ...createLabelsAtAngle(-90),
    ],
  };
}

export function createNeighbourRequests(context: LabelContext): MapLabelRequest[] {
  const { area, raster } = context;
  return getOtherAreas(area)
    .filter(
      ({ properties }) => raster.getAnchors(properties.id).length >= MIN_NEIGHBOUR_ANCHOR_COUNT,
    )
    .map((neighbour) => createNeighbourRequest(context, neighbour));
}
