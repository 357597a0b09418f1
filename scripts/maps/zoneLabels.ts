import { createSquareBox, getDistance, padBox } from './geometry';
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
import { getOtherAreas } from './mapData';
import { COLORS } from './style';
import { outlineText, type TextOutline } from './textOutline';
import { LAND_ID, type ZoneRaster } from './zoneRaster';

const DENSE_SUBAREA_COUNT = 40;
const SUBAREA_FONT_SIZES = { inline: [11.5, 9.5, 8], leader: 8.5 };
const DENSE_SUBAREA_FONT_SIZES = { inline: [9.5, 8, 6.5], leader: 7 };
const NEIGHBOUR_FONT_SIZES = [11.5, 9, 7];
const LEADER_LENGTHS = [5, 9, 14, 20, 28, 38, 50];
const MIN_INLINE_COVERAGE = 0.9;
const MAX_NUMBER_ANGLE = 60;

/** Costs of a leader label that lies entirely on water, in points of leader length. */
const ANY_WATER_COST = 8;
const AREA_WATER_COST = 40;

/** Candidates that lie mostly on the water of `zoneId` and touch no other zone. */
function createInlineLabels(
  raster: ZoneRaster,
  zoneId: string,
  text: TextOutline,
  angles: number[],
): MapLabel[] {
  const anchors = raster.getAnchors(zoneId);
  const minSpacing = (anchors[0]?.clearance ?? 0) / 3;
  return selectAnchors(anchors, 60, minSpacing)
    .flatMap(({ point }) => angles.map((angle) => createCenteredLabel(text, point, angle)))
    .filter(({ box }) => {
      const paddedBox = padBox(box, text.height / 4);
      return (
        raster.getCoverage(paddedBox, [zoneId]) >= MIN_INLINE_COVERAGE &&
        raster.getCoverage(paddedBox, [zoneId, LAND_ID]) === 1
      );
    });
}

function createCalloutLabels(
  { raster, subareaIds }: LabelContext,
  zoneId: string,
  text: TextOutline,
): MapLabel[] {
  const anchors = selectAnchors(raster.getAnchors(zoneId), 4, 5);
  const minClearance = (anchors[0]?.clearance ?? 0) * 0.7;
  const labels = anchors
    .filter(({ clearance }) => clearance >= minClearance)
    .flatMap(({ point }) => LEADER_LENGTHS.flatMap((length) => createLeaderLabels(text, point, length)));
  return sortByCost(labels, ({ box, leaderLine }) => {
    const paddedBox = padBox(box, 1);
    return (
      (leaderLine ? getDistance(...leaderLine) : 0) +
      ANY_WATER_COST * (1 - raster.getCoverage(paddedBox, [LAND_ID])) +
      AREA_WATER_COST * raster.getCoverage(paddedBox, subareaIds)
    );
  });
}

function createSubareaRequest(context: LabelContext, id: string): MapLabelRequest {
  const { area, raster, subareaIds } = context;
  const fontSizes = subareaIds.length < DENSE_SUBAREA_COUNT ? SUBAREA_FONT_SIZES : DENSE_SUBAREA_FONT_SIZES;
  const name = id === area.properties.id ? `Area ${id}` : id;
  const outlineName = (fontSize: number) =>
    outlineText(name, { font: 'semibold', fontSize, color: COLORS.subareaText });
  const inlineTexts = fontSizes.inline.map(outlineName);
  const angles = TEXT_ANGLES.filter((angle) => Math.abs(angle) <= MAX_NUMBER_ANGLE);
  const [anchor] = raster.getAnchors(id);
  const inlineLabels = [
    ...inlineTexts.flatMap((text) => createInlineLabels(raster, id, text, [0])),
    ...inlineTexts.slice(1).flatMap((text) => createInlineLabels(raster, id, text, angles)),
  ];
  return {
    id,
    candidates: [...inlineLabels, ...createCalloutLabels(context, id, outlineName(fontSizes.leader))],
    reservedBox: inlineLabels[0] ? padBox(inlineLabels[0].box, 1.5) : anchor && createSquareBox(anchor.point, 2),
  };
}

/** The narrowest subareas come first, because they have the fewest valid candidates. */
export function createSubareaRequests(context: LabelContext): MapLabelRequest[] {
  const getClearance = (id: string) => context.raster.getAnchors(id)[0]?.clearance ?? 0;
  return sortByCost(context.subareaIds, getClearance).map((id) => createSubareaRequest(context, id));
}

/** Neighbouring areas with fewer anchors have too little visible water for a label. */
const MIN_NEIGHBOUR_ANCHOR_COUNT = 90;

export function createNeighbourRequests(context: LabelContext): MapLabelRequest[] {
  const { area, raster } = context;
  return getOtherAreas(area)
    .map(({ properties }) => properties.id)
    .filter((id) => raster.getAnchors(id).length >= MIN_NEIGHBOUR_ANCHOR_COUNT)
    .map((id) => {
      const name = `Area ${id}`;
      const outlineName = (fontSize: number) =>
        outlineText(name, { font: 'semibold', fontSize, color: COLORS.neighbourText });
      const candidates = [
        ...NEIGHBOUR_FONT_SIZES.flatMap((size) => createInlineLabels(raster, id, outlineName(size), [0])),
        ...createCalloutLabels(context, id, outlineName(SUBAREA_FONT_SIZES.leader)),
      ];
      return { id: name, candidates };
    });
}
