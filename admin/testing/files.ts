import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildContent } from '@saltchuck/domain/testing';

import { loadRelease, type Release } from '../loadContent';

type FileContents = Record<string, string | Buffer>;

export const WEBP_HEADER = 'RIFF0000WEBP';
export const REGULATIONS_HEADER =
  'species,areas,status,daily_limit,wild_daily_limit,possession_limit,limit_unit,min_size_cm,max_size_cm,open_from,open_to,notes';
export const CLOSURES_HEADER =
  'id,name,type,category,species,areas,geometry_file,start,end,description';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'saltchuck-admin-'));

afterAll(() => rmSync(rootDirectory, { recursive: true }));

function writeDirectory(files: FileContents): string {
  const directory = mkdtempSync(path.join(rootDirectory, 'files-'));
  for (const [fileName, contents] of Object.entries(files)) {
    const filePath = path.join(directory, fileName);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, contents);
  }
  return directory;
}

export function writeTemporaryFile(fileName: string, contents: string | Buffer): string {
  return path.join(writeDirectory({ [fileName]: contents }), fileName);
}

export function formatGeoJson(features: { properties?: object; geometry: object }[]): string {
  return JSON.stringify({
    type: 'FeatureCollection',
    features: features.map((feature) => ({ type: 'Feature', ...feature })),
  });
}

function buildBaseFiles(): FileContents {
  const { source, places, areas, species } = buildContent();
  const formatBoundaries = (regions: { id: string; polygon: object }[]) =>
    formatGeoJson(regions.map(({ id, polygon }) => ({ properties: { id }, geometry: polygon })));

  const files: FileContents = {
    'source.json': JSON.stringify(source),
    'places.json': JSON.stringify(places),
    'areas.json': JSON.stringify(areas),
    'areas.geojson': formatBoundaries(areas),
    'subareas.geojson': formatBoundaries(areas.flatMap(({ subareas }) => subareas)),
    'maps/bounds.json': JSON.stringify(
      Object.fromEntries(areas.map(({ id, mapBounds }) => [id, mapBounds])),
    ),
    'stamps/2026-27.webp': WEBP_HEADER,
    'regulations.csv': `${REGULATIONS_HEADER}\nchinook,all,open,2,,4`,
    'aggregate-limits.csv': 'label,species,areas,period,max_count',
    'closures.csv': CLOSURES_HEADER,
  };
  for (const { id } of areas) {
    files[`maps/${id}.webp`] = WEBP_HEADER;
    files[`maps/${id}-thumbnail.webp`] = WEBP_HEADER;
  }
  for (const [sortIndex, page] of species.entries()) {
    files[`species/${page.id}.json`] = JSON.stringify({ ...page, sortIndex });
    files[`species/${page.id}.webp`] = WEBP_HEADER;
  }
  return files;
}

const baseDirectory = writeDirectory(buildBaseFiles());

/** Loads the areas and species of `buildContent`, with `files` in a later directory. */
export function loadTestRelease(files: FileContents = {}): Promise<Release> {
  return loadRelease([baseDirectory, writeDirectory(files)]);
}
