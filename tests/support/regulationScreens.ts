import {
  buildAggregateLimit,
  buildClosure,
  buildContent,
  buildRectangle,
  buildRegulation,
} from '@saltchuck/domain/testing';
import { screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

const reefClosure = buildClosure({
  id: 'reef',
  name: 'Five Finger Reef',
  category: 'rockfishConservation',
  speciesIds: ['lingcod'],
  subareaIds: ['17-1'],
  polygon: buildRectangle({ west: -123.95, south: 49.22, east: -123.85, north: 49.3 }),
  end: '2026-11-30',
  description: 'No hook-and-line fishing.',
});
const clamClosure = buildClosure({
  id: 'clam',
  name: 'Clam biotoxin closure',
  type: 'contamination',
  category: 'biotoxin',
  speciesIds: ['manila-clam'],
  start: '2026-04-01',
  subareaIds: ['17-1'],
});
export const content = buildContent({
  updatedAt: '2026-08-12T13:12:00.000Z',
  regulations: [
    buildRegulation({ subareaIds: ['17-1'], dailyLimit: 1, minSizeCm: 62, openTo: '2026-08-31' }),
    buildRegulation({ subareaIds: ['17-1'], dailyLimit: 2, minSizeCm: 62, openFrom: '2026-09-01' }),
    buildRegulation({ subareaIds: ['17-2'], status: 'nonRetention' }),
    buildRegulation({ speciesId: 'coho', wildDailyLimit: 0, notes: 'Barbless hooks only.' }),
    buildRegulation({ speciesId: 'lingcod', dailyLimit: 3 }),
    buildRegulation({ speciesId: 'manila-clam', dailyLimit: 60 }),
  ],
  aggregateLimits: [
    buildAggregateLimit(),
    buildAggregateLimit({
      label: 'Chinook',
      speciesIds: ['chinook'],
      period: 'season',
      maxCount: 10,
    }),
  ],
  closures: [reefClosure, clamClosure],
});

/** By default in Subarea 17-1, 2.2 km south of the reef. */
export function buildPosition(overrides = {}) {
  return {
    status: 'located',
    fix: { lat: 49.2, lon: -123.9, accuracyM: 10, ...overrides },
  } as const;
}

export function renderRoute(url: string, options = {}) {
  return renderApp(url, { content, ...options });
}

export function expectText(text: string | RegExp) {
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}
