import {
  findSpecies,
  SPECIES_GROUPS,
  type Content,
  type IsoDate,
  type Regulation,
} from '@saltchuck/domain';
import { groupBy, uniqBy } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import { isEqual, isPrimitive } from 'es-toolkit/predicate';
import { snakeCase } from 'es-toolkit/string';

const MAX_PRINTED_VALUE_LENGTH = 100;

/** Anything in a release that can be added, changed or removed. */
interface ContentRecord {
  key: string;
  title: string;
  /** Area and subarea ids. */
  locationIds?: string[];
  fields: Record<string, unknown>;
}

function describeDates(start?: IsoDate, end?: IsoDate): string {
  if (start && end) return `${start} to ${end}`;
  if (start) return `from ${start}`;
  return end ? `until ${end}` : 'all year';
}

function describeSpecies({ species }: Content, speciesIds: string[]): string {
  if (speciesIds.length === species.length) return 'all species';
  return SPECIES_GROUPS.flatMap((name) => {
    const groupIds = species.filter(({ group }) => group === name).map(({ id }) => id);
    const selectedIds = groupIds.filter((id) => speciesIds.includes(id));
    return selectedIds.length > 1 && selectedIds.length === groupIds.length ? name : selectedIds;
  }).join(', ');
}

function describeRegulation(content: Content, regulation: Regulation): string {
  const { speciesId, status, dailyLimit, limitUnit, openFrom, openTo } = regulation;
  const rule = {
    open: `${dailyLimit}${limitUnit === 'kg' ? ' kg' : ''} a day`,
    nonRetention: 'non-retention',
    closed: 'closed',
  }[status];
  return `regulation for ${findSpecies(content, speciesId)?.shortName} (${rule}; ${describeDates(openFrom, openTo)})`;
}

function listRecords(content: Content): ContentRecord[] {
  const createRecord = (title: string, fields: Record<string, unknown>): ContentRecord => ({
    key: title,
    title,
    fields,
  });
  return [
    ...content.closures.map((closure) => ({
      key: `closure ${closure.areaId} ${closure.id}`,
      title: `${closure.type} "${closure.name}" (${describeSpecies(content, closure.speciesIds)}; ${describeDates(closure.start, closure.end)})`,
      locationIds: closure.subareaIds ?? [closure.areaId],
      fields: closure,
    })),
    ...content.regulations.map((regulation) => ({
      key: `regulation ${regulation.id}`,
      title: describeRegulation(content, regulation),
      locationIds: regulation.subareaIds ?? [regulation.areaId],
      fields: regulation,
    })),
    ...content.aggregateLimits.map((limit) => ({
      key: JSON.stringify(omit(limit, ['maxCount'])),
      title: `aggregate limit "${limit.label}" (${describeSpecies(content, limit.speciesIds)}; ${limit.maxCount} a ${limit.period})`,
      locationIds: [...limit.areaIds, ...limit.subareaIds],
      fields: limit,
    })),
    ...content.areas.map((area) =>
      createRecord(`Area ${area.id}`, omit(area, ['updatedAt', 'mapByteCount'])),
    ),
    ...content.species.map((species) => createRecord(`species page ${species.id}`, species)),
    ...content.stamps.map((stamp) => createRecord(`stamp ${stamp.season}`, stamp)),
    ...content.places.map((place) => createRecord(`place "${place.name}"`, place)),
    createRecord('source', content.source),
    createRecord('display order', {
      areas: content.areas.map(({ id }) => id),
      species: content.species.map(({ id }) => id),
    }),
  ];
}

/** Returns `undefined` for a value that is too long or too nested to read on one line. */
function formatValue(value: unknown): string | undefined {
  const items = [value].flat();
  const text = items.join(', ');
  return items.every(isPrimitive) && text.length <= MAX_PRINTED_VALUE_LENGTH
    ? `"${text}"`
    : undefined;
}

function describeFieldChanges(previous: ContentRecord, current: ContentRecord): string[] {
  return Object.keys({ ...previous.fields, ...current.fields })
    .filter((name) => !isEqual(previous.fields[name], current.fields[name]))
    .map((name) => {
      const [previousText, currentText] = [previous, current].map(({ fields }) =>
        formatValue(fields[name]),
      );
      return previousText && currentText
        ? `${snakeCase(name)} ${previousText} → ${currentText}`
        : snakeCase(name);
    });
}

function describeLocations({ areas }: Content, locationIds: string[]): string {
  if (locationIds.length === 0) return '';
  if (areas.every(({ id }) => locationIds.includes(id))) return ' in all areas';
  return ` in ${locationIds.toSorted(new Intl.Collator('en', { numeric: true }).compare).join(', ')}`;
}

/** Returns one line for each difference. The same change in several areas is one line. */
export function describeChanges(publishedContent: Content | undefined, content: Content): string[] {
  if (!publishedContent) {
    const closureCount = uniqBy(content.closures, ({ id }) => id).length;
    return [
      `First release. Areas: ${content.areas.length}, species: ${content.species.length}, closures: ${closureCount}.`,
    ];
  }

  const previousByKey = new Map(
    listRecords(publishedContent).map((record) => [record.key, record]),
  );
  const currentByKey = new Map(listRecords(content).map((record) => [record.key, record]));
  const changes = [...new Map([...previousByKey, ...currentByKey]).values()].flatMap((record) => {
    const { key, title, locationIds = [] } = record;
    const previous = previousByKey.get(key);
    if (!previous) return { summary: `Added ${title}`, locationIds, details: '' };
    if (!currentByKey.has(key)) return { summary: `Removed ${title}`, locationIds, details: '' };
    const fieldChanges = describeFieldChanges(previous, record);
    if (fieldChanges.length === 0) return [];
    return { summary: `Changed ${title}`, locationIds, details: `: ${fieldChanges.join('; ')}` };
  });

  const groups = groupBy(changes, ({ summary, details }) => summary + details);
  return Object.values(groups)
    .map((group) => {
      const locations = describeLocations(
        content,
        group.flatMap(({ locationIds }) => locationIds),
      );
      return `${group[0]?.summary}${locations}${group[0]?.details}`;
    })
    .sort();
}
