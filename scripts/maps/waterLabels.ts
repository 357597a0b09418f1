import { padBox, translatePoint } from './geometry';
import {
  createCenteredLabel,
  selectAnchors,
  sortByCost,
  TEXT_ANGLES,
  type LabelContext,
  type MapLabel,
  type MapLabelRequest,
} from './labelCandidates';
import { waterBodies, type WaterBody } from './mapData';
import { COLORS } from './style';
import { outlineText, type TextOutline } from './textOutline';
import { LAND_ID, type Anchor, type ZoneRaster } from './zoneRaster';

const INLINE_FONT_SIZES = [10, 8, 6];
const SHORE_FONT_SIZE = 6;
const MAX_PREFERRED_ANGLE = 45;
const MIN_SHORE_LAND_COVERAGE = 0.92;

/** The minimum length of a channel, relative to its name, for a label on the shore. */
const MIN_CHANNEL_COVERAGE = 0.6;

function outlineName(name: string, fontSize: number): TextOutline {
  return outlineText(name, {
    font: 'italic',
    fontSize,
    color: COLORS.waterText,
    letterSpacing: 0.07,
  });
}

/** Candidates on the water. Those inside a single subarea cross no line and come first. */
function createInlineLabels(
  raster: ZoneRaster,
  { name, subareaIds }: WaterBody,
  anchors: Anchor[],
): MapLabel[] {
  const labels = INLINE_FONT_SIZES.flatMap((fontSize) => {
    const text = outlineName(name, fontSize);
    const wideAnchors = anchors.filter(({ clearance }) => clearance > text.height / 2);
    return TEXT_ANGLES.flatMap((angle) =>
      wideAnchors.map(({ point }) => createCenteredLabel(text, point, angle)),
    );
  });
  const isInside = ({ box }: MapLabel, ids: string[]) =>
    raster.getCoverage(padBox(box, 1.5), ids) === 1;
  const getCost = (label: MapLabel) =>
    (subareaIds.some((id) => isInside(label, [id])) ? 0 : 2) +
    (Math.abs(label.box.angle) > MAX_PREFERRED_ANGLE ? 1 : 0);
  const validLabels = labels.filter((label) => isInside(label, subareaIds));

  // The padding prevents a name from reading as one line with an adjacent subarea number.
  return sortByCost(validLabels, getCost).map((label) => ({
    ...label,
    box: padBox(label.box, label.box.height / 3),
  }));
}

/** Candidates on land, parallel to a channel that is too narrow for its name. */
function createShoreLabels(
  raster: ZoneRaster,
  { name, subareaIds }: WaterBody,
  anchors: Anchor[],
): MapLabel[] {
  const text = outlineName(name, SHORE_FONT_SIZE);
  return anchors
    .flatMap(({ point, clearance }) => {
      const getChannelCoverage = (angle: number) =>
        raster.getCoverage(
          { center: point, width: text.width, height: clearance, angle },
          subareaIds,
        );
      const [channelAngle = 0] = sortByCost(TEXT_ANGLES, (angle) => -getChannelCoverage(angle));
      if (getChannelCoverage(channelAngle) < MIN_CHANNEL_COVERAGE) return [];
      return [-90, 90].map((side) => {
        const center = translatePoint(point, channelAngle + side, clearance + text.height * 0.8);
        return createCenteredLabel(text, center, channelAngle);
      });
    })
    .filter(({ box }) => raster.getCoverage(box, [LAND_ID]) >= MIN_SHORE_LAND_COVERAGE);
}

/** The largest water bodies come first. */
export function createWaterRequests({ raster, subareaIds }: LabelContext): MapLabelRequest[] {
  const getAnchors = (body: WaterBody) => body.subareaIds.flatMap((id) => raster.getAnchors(id));
  const bodies = waterBodies.filter((body) =>
    body.subareaIds.some((id) => subareaIds.includes(id)),
  );
  return sortByCost(bodies, (body) => -getAnchors(body).length).map((body) => {
    const sortedAnchors = sortByCost(getAnchors(body), ({ clearance }) => -clearance);
    const minSpacing = 3 + (sortedAnchors[0]?.clearance ?? 0) / 4;
    const anchors = selectAnchors(sortedAnchors, { maxCount: 100, minSpacing });
    return {
      id: body.name,
      candidates: [
        ...createInlineLabels(raster, body, anchors),
        ...createShoreLabels(raster, body, anchors),
      ],
    };
  });
}
