import {
  buildAggregateLimit,
  buildClosure,
  buildContent,
  buildRectangle,
  buildRegulation,
  buildSpecies,
} from '@saltchuck/domain/testing';
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pickChoice } from '@/tests/support/pickChoice';
import { enterText, pressControl, renderApp } from '@/tests/support/renderApp';

const content = buildContent({
  species: [
    buildSpecies({
      id: 'chinook',
      shortName: 'Chinook',
      group: 'salmon',
      aliases: ['spring', 'king'],
      keyMarks: [{ title: 'Black gums', text: 'The surest mark.', x: 0.1, y: 0.5 }],
      measurementNotes: 'Nose to fork.',
      similarSpeciesIds: ['coho'],
      comparisons: { coho: { thisMarks: 'Spots on both lobes', otherMarks: 'White gums' } },
    }),
    buildSpecies({ id: 'coho', shortName: 'Coho', group: 'salmon' }),
    buildSpecies({ id: 'lingcod', shortName: 'Lingcod' }),
  ],
  regulations: [buildRegulation({ speciesId: 'chinook', dailyLimit: 2, minSizeCm: 62 })],
});

function createPosition(lon) {
  return { status: 'located', fix: { lat: 49.22, lon, accuracyM: 10 } };
}

function renderChinook(options = {}) {
  return renderApp('/species/chinook', { content, position: createPosition(-123.9), ...options });
}

describe('Species grid', () => {
  it('finds a species by its local name', async () => {
    await renderApp('/species', { content });

    await enterText(/^Search/, 'spring');

    expect(screen.getByText('Also called spring')).toBeOnTheScreen();
    expect(screen.queryByText('Coho')).toBeNull();
  });

  it('offers all groups when the group filter hides every match', async () => {
    await renderApp('/species', { content });
    await pressControl('Salmon', 'radio');
    await enterText(/^Search/, 'ling');
    expect(screen.queryByText('Lingcod')).toBeNull();

    await pressControl('Search all groups');

    expect(screen.getByText('Lingcod')).toBeOnTheScreen();
  });
});

describe('Species detail', () => {
  it('shows the plate, comparison and measurement offline without an account', async () => {
    await renderChinook();

    await renderChinook({ network: 'offline' });

    expect(screen.getByLabelText('Drawing of Chinook')).toBeOnTheScreen();
    expect(screen.getByText('White gums')).toBeOnTheScreen();
    expect(screen.getByText('Nose to fork.')).toBeOnTheScreen();
  });

  it('omits the comparison section for a species with no similar species', async () => {
    await renderApp('/species/lingcod', { content });

    expect(screen.queryByText('Similar species')).toBeNull();
  });

  it.each([
    [
      /2 a day, min 62 cm/,
      '/area/[areaId]',
      { areaId: '17', subareaId: '17-1', speciesId: 'chinook' },
    ],
    ['Log this species', '/catch/new', { speciesId: 'chinook' }],
  ])('links %s to %s', async (name, pathname, params) => {
    await renderChinook();
    const push = jest.spyOn(router, 'push').mockImplementationOnce(() => undefined);

    await pressControl(name);

    expect(push).toHaveBeenCalledWith({ pathname, params });
  });

  it('shows no limits under a closure', async () => {
    await renderChinook({
      content: { ...content, closures: [buildClosure({ speciesIds: ['chinook'] })] },
    });

    expect(screen.getByText('Closed')).toBeOnTheScreen();
    expect(screen.queryByText(/2 a day/)).toBeNull();
  });

  it.each([
    ['chinook', 1],
    ['lingcod', 0],
  ])('inside a polygon closure for %s shows %d warnings', async (speciesId, expectedCount) => {
    const polygon = buildRectangle({ west: -123.95, south: 49.2, east: -123.85, north: 49.3 });
    const closures = [buildClosure({ speciesIds: [speciesId], polygon })];
    await renderChinook({ content: { ...content, closures } });

    expect(screen.queryAllByText(/You’re inside a closure/)).toHaveLength(expectedCount);
  });

  it('shows the notes of the rule with its limits', async () => {
    const regulations = [buildRegulation({ notes: 'Barbless hooks only.' })];

    await renderChinook({ content: { ...content, regulations } });

    expect(screen.getByText(/Barbless hooks only/)).toBeOnTheScreen();
  });

  it('shows the combined limit with the species’ own', async () => {
    const aggregateLimits = [buildAggregateLimit({ label: 'All salmon', maxCount: 4 })];

    await renderChinook({ content: { ...content, aggregateLimits } });

    expect(screen.getByText(/All salmon.*4/)).toBeOnTheScreen();
  });

  it('links to the official check for a bivalve', async () => {
    await renderApp('/species/manila-clam', { content: buildContent() });

    expect(screen.getByRole('link', { name: 'Check DFO’s shellfish map' })).toBeOnTheScreen();
  });

  it('names the adjacent subarea near a boundary', async () => {
    await renderChinook({ position: createPosition(-123.7505) });

    expect(screen.getByText('You may be in Subarea 17-2 instead')).toBeOnTheScreen();
  });

  it('shows the limits of a chosen area when location is denied', async () => {
    await renderChinook({ position: { status: 'denied' } });

    await pickChoice('Area', '17');

    expect(screen.getByText('Limits in Area 17')).toBeOnTheScreen();
  });

  it('warns when the content is more than 7 days old', async () => {
    await renderChinook();

    await renderChinook({ network: 'offline', now: '2026-08-24T16:00:00.000Z' });

    expect(screen.getByText('Regulations may be out of date')).toBeOnTheScreen();
  });

  it('opens the zoomable plate from a key mark', async () => {
    await renderChinook();

    await pressControl(/Black gums/);
    fireEvent(screen.getByTestId('zoom-view'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 400 } },
    });

    expect(screen.getByLabelText('Drawing of Chinook')).toBeOnTheScreen();
  });

  it('shows the not-found screen for an unknown id', async () => {
    await renderApp('/species/marlin', { content });

    expect(screen.getByText('That page isn’t here')).toBeOnTheScreen();
  });
});
