import { groupBy } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import { z } from 'zod';

import { isoInstantSchema, polygonGeometrySchema, type IsoInstant } from '../common';
import {
  aggregateLimitSchema,
  areaSchema,
  closureSchema,
  contentSourceSchema,
  placeSchema,
  regulationSchema,
  speciesSchema,
  stampArtworkSchema,
  type Area,
  type Closure,
  type Content,
  type Regulation,
} from './schemas';

/** The first 16 hexadecimal digits of the SHA-256 of a section's JSON text. */
export const sectionHashSchema = z.string().regex(/^[0-9a-f]{16}$/);

export const contentManifestSchema = z.object({
  updatedAt: isoInstantSchema,
  sectionHashes: z.array(sectionHashSchema).min(1),
});
export type ContentManifest = z.infer<typeof contentManifestSchema>;

export const contentSectionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('shared'),
    source: contentSourceSchema,
    places: z.array(placeSchema),
    species: z.array(speciesSchema),
    stamps: z.array(stampArtworkSchema),
    aggregateLimits: z.array(aggregateLimitSchema),
  }),
  z.object({ type: z.literal('area'), area: areaSchema }),
  z.object({
    type: z.literal('rules'),
    areaId: z.string(),
    regulations: z.array(regulationSchema),
    closures: z.array(closureSchema),
  }),
  z.object({
    type: z.literal('closurePolygons'),
    areaId: z.string(),
    polygonByClosureId: z.record(z.string(), polygonGeometrySchema),
  }),
]);
export type ContentSection = z.infer<typeof contentSectionSchema>;

function splitArea(area: Area, regulations: Regulation[], closures: Closure[]): ContentSection[] {
  const sections: ContentSection[] = [
    { type: 'area', area: omit(area, ['updatedAt']) },
    {
      type: 'rules',
      areaId: area.id,
      regulations,
      closures: closures.map((closure) => omit(closure, ['polygon'])),
    },
  ];
  const polygonEntries = closures.flatMap(({ id, polygon }) =>
    polygon ? [[id, polygon] as const] : [],
  );
  if (polygonEntries.length > 0) {
    const polygonByClosureId = Object.fromEntries(polygonEntries);
    sections.push({ type: 'closurePolygons', areaId: area.id, polygonByClosureId });
  }
  return sections;
}

/** Splits a release so that a changed rule invalidates no polygon and no other area. */
export function splitContent(content: Content): ContentSection[] {
  const { source, places, species, stamps, aggregateLimits } = content;
  const regulationsByAreaId = groupBy(content.regulations, (regulation) => regulation.areaId);
  const closuresByAreaId = groupBy(content.closures, (closure) => closure.areaId);
  return [
    { type: 'shared', source, places, species, stamps, aggregateLimits },
    ...content.areas.flatMap((area) =>
      splitArea(area, regulationsByAreaId[area.id] ?? [], closuresByAreaId[area.id] ?? []),
    ),
  ];
}

/** The inverse of `splitContent`. */
export function assembleContent(sections: ContentSection[], updatedAt: IsoInstant): Content {
  const sharedSection = sections.find((section) => section.type === 'shared');
  if (!sharedSection) throw new Error(`Release ${updatedAt} has no section of type "shared"`);

  const areaSections = sections.filter((section) => section.type === 'area');
  const rulesSections = sections.filter((section) => section.type === 'rules');
  const polygonsByAreaId = new Map(
    sections
      .filter((section) => section.type === 'closurePolygons')
      .map((section) => [section.areaId, section.polygonByClosureId]),
  );
  const attachPolygon = (closure: Closure): Closure => {
    const polygon = polygonsByAreaId.get(closure.areaId)?.[closure.id];
    return polygon ? { ...closure, polygon } : closure;
  };

  return {
    ...omit(sharedSection, ['type']),
    updatedAt,
    areas: areaSections.map((section) => ({ ...section.area, updatedAt })),
    regulations: rulesSections.flatMap((section) => section.regulations),
    closures: rulesSections.flatMap((section) => section.closures.map(attachPolygon)),
  };
}
