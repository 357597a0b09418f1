import { buildCatch, buildTrip, buildUser, buildUuid } from '@saltchuck/domain/testing';
import { screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { pickChoice } from '@/tests/support/pickChoice';
import { pressControl, renderApp } from '@/tests/support/renderApp';
import { seedLogbook } from '@/tests/support/seedLogbook';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const cacheFile = new File(Paths.cache, 'print.pdf');

beforeEach(() => {
  printToFileAsync.mockImplementation(async () => {
    cacheFile.create({ overwrite: true });
    cacheFile.write('%PDF');
    return { uri: cacheFile.uri, base64: btoa('%PDF') };
  });
});

/** 2026-27: 6 Chinook kept in Area 17 and 2 coho released in Area 18. 2025-26: 4 lingcod kept. */
async function renderReport({ notes = '', ...options } = {}) {
  await seedLogbook(
    [buildTrip({ date: '2026-08-10' }), buildTrip({ id: buildUuid(2), date: '2026-03-31' })],
    [
      { count: 1, notes },
      { count: 5 },
      { count: 2, speciesId: 'coho', disposition: 'released', areaId: '18' },
      { count: 4, speciesId: 'lingcod', tripId: buildUuid(2) },
    ].map((fields, index) => buildCatch({ id: buildUuid(100 + index), ...fields })),
  );
  await renderApp('/report', { user: buildUser(), ...options });
}

const getTotals = () => screen.getByTestId('report-totals');
const getPrintOptions = () => printToFileAsync.mock.lastCall[0];
const getPrintedText = () => getPrintOptions().html.replace(/(<[^>]*>|\s)+/g, ' ');

describe('Catch report', () => {
  it('opens on the latest season', async () => {
    await renderReport();

    expect(getTotals()).toHaveTextContent('6Kept2Released1Trip');
  });

  it.each([
    ['Season', '2025-26', '4Kept0Released1Trip'],
    ['Season', '', '10Kept2Released2Trips'],
    ['Area', '18', '0Kept2Released1Trip'],
    ['Species', 'chinook', '6Kept0Released1Trip'],
  ])('applies the filter %s with the value %j', async (label, value, expectedTotals) => {
    await renderReport();

    await pickChoice(label, value);

    expect(getTotals()).toHaveTextContent(expectedTotals);
  });

  it('gives the chart a text alternative', async () => {
    await renderReport();

    expect(screen.getByLabelText('Catch by month. August: 6 kept, 2 released')).toBeOnTheScreen();
  });

  it('ranks areas offline and without content', async () => {
    await renderReport({ network: 'offline' });

    expect(screen.getAllByText(/^Area \d+$/).map(({ props }) => props.children)).toEqual([
      'Area 17',
      'Area 18',
    ]);
  });

  it('clears filters that match nothing', async () => {
    await renderReport();
    await pickChoice('Species', 'lingcod');

    await pressControl('Clear filters');

    expect(getTotals()).toHaveTextContent('10Kept2Released2Trips');
  });

  it('shows the empty state without trips', async () => {
    await renderApp('/report', { user: buildUser() });

    expect(screen.getByText('Nothing to report yet')).toBeOnTheScreen();
  });
});

describe('PDF export', () => {
  it('prints the filters and the numbers of the screen', async () => {
    await renderReport();

    await pressControl('Export PDF');

    const text = getPrintedText();
    expect(text).toContain('Season 2026–27 Area All areas Species All species');
    expect(text).toContain('6 Kept 2 Released 1 Trip');
    expect(text).toContain('Jul 8 Aug Sep');
    expect(text).toContain('Area 17, Nanaimo 6 0 6 Area 18, Saltspring 0 2 2');
    expect(text).toContain('Chinook 6 0 6 Coho 0 2 2');
    expect(text).not.toContain('Lingcod');
  });

  it('escapes markup in notes', async () => {
    await renderReport({ notes: '<img src=x> & more' });

    await pressControl('Export PDF');

    expect(getPrintedText()).toContain('&lt;img src=x&gt; &amp; more');
  });

  it('sets page margins by option on iOS and by CSS on Android', async () => {
    await renderReport();

    await pressControl('Export PDF');

    const { html, margins } = getPrintOptions();
    expect([margins?.left, html.includes('@page')]).toEqual(
      Platform.select({ ios: [40, false], android: [undefined, true] }),
    );
  });

  it("shares the only copy, from the account's directory", async () => {
    await renderReport();
    await pressControl('Export PDF');
    await pickChoice('Species', 'coho');

    await pressControl('Export PDF');

    const files = new Directory(Paths.document, 'users/user-1/reports').list();
    expect(files.map(({ name }) => name)).toEqual(['Saltchuck-catch-report-2026-27-coho.pdf']);
    expect(shareAsync.mock.lastCall[0]).toBe(files[0].uri);
    expect(cacheFile.exists).toBe(false);
  });

  it('shows an error when printing fails', async () => {
    await renderReport();
    printToFileAsync.mockRejectedValueOnce(new Error('ENOSPC'));

    await pressControl('Export PDF');

    expect(screen.getByText('Couldn’t export the PDF')).toBeOnTheScreen();
  });
});
