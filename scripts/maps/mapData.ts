import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Feature, MultiPolygon } from 'geojson';
import { feature } from 'topojson-client';
import type { MultiPolygon as TopoMultiPolygon, Topology } from 'topojson-specification';

export type Position = [longitude: number, latitude: number];

/** An area or a subarea. */
export type Zone = Feature<MultiPolygon, { id: string; area: number }>;

export interface NamedPosition {
  name: string;
  position: Position;
}

export interface Region {
  name: string;
  /** Label positions in descending order of preference. */
  positions: Position[];
}

export interface PointOfInterest extends NamedPosition {
  isMajor: boolean;
}

export interface WaterBody {
  name: string;
  subareaIds: string[];
}

export type CentrelineVertex = [longitude: number, latitude: number, widthMetres: number];

/** Tidal water that the coastline data lacks. The vertices are model-estimated. */
export interface Centreline {
  name: string;
  vertices: CentrelineVertex[];
}

export const CONTENT_DIRECTORY = path.resolve(__dirname, '../../content');
const DATA_DIRECTORY = path.join(__dirname, 'data');

export function readJson<T>(directory: string, fileName: string): T {
  return JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')) as T;
}

function readZones(fileName: string): Zone[] {
  return readJson<{ features: Zone[] }>(CONTENT_DIRECTORY, fileName).features;
}

function readLand(): MultiPolygon {
  const topology = readJson<Topology<{ land: TopoMultiPolygon }>>(
    DATA_DIRECTORY,
    'coastline.topojson',
  );
  return feature(topology, topology.objects.land).geometry;
}

export const areas = readZones('areas.geojson');
export const land = readLand();
export const centrelines = readJson<Centreline[]>(DATA_DIRECTORY, 'centrelines.json');
export const islands = readJson<NamedPosition[]>(DATA_DIRECTORY, 'islands.json');
export const landmarks = readJson<PointOfInterest[]>(DATA_DIRECTORY, 'landmarks.json');
export const regions = readJson<Region[]>(DATA_DIRECTORY, 'regions.json');
export const towns = readJson<PointOfInterest[]>(DATA_DIRECTORY, 'towns.json');
export const waterBodies = readJson<WaterBody[]>(DATA_DIRECTORY, 'waterBodies.json');
const subareas = readZones('subareas.geojson');

/** An undivided area has one subarea, whose id equals the area's id. */
export function getSubareas(area: Zone): Zone[] {
  return subareas.filter(({ properties }) => properties.area === area.properties.area);
}

export function getOtherAreas(area: Zone): Zone[] {
  return areas.filter((other) => other !== area);
}
