import { findSynopsisUrl, parseSynopsis } from './parseSynopsis';

const SYNTHETIC_BULLETIN = `FQCN10 CWVR 090415
Technical marine synopsis for the Pacific waters issued by Environment
Canada at 9:30 p.m. PDT Friday 8 January 2027 for tonight and Saturday.
The next scheduled synopsis will be issued at 4:00 a.m.
PDT Saturday.

Systems position.
At 8:00 p.m. PDT low 985 mb located
over Bowie.

At 9:30 p.m. PDT ridge located off Vancouver Island.

END/PSPC
`;

const EXPECTED_SYNOPSIS =
  'At 8:00 p.m. PDT low 985 mb located over Bowie.\n\nAt 9:30 p.m. PDT ridge located off Vancouver Island.';

describe('parseSynopsis', () => {
  it.each([
    ['mixed case', SYNTHETIC_BULLETIN, EXPECTED_SYNOPSIS],
    ['upper case', SYNTHETIC_BULLETIN.toUpperCase(), EXPECTED_SYNOPSIS.toUpperCase()],
    ['WMO line endings', SYNTHETIC_BULLETIN.replaceAll('\n', '\r\r\n'), EXPECTED_SYNOPSIS],
  ])('parses a bulletin with %s', (_description, bulletin, synopsis) => {
    expect(parseSynopsis(bulletin)).toEqual({
      synopsis,
      synopsisIssued: '2027-01-09T04:30:00.000Z',
    });
  });

  it('throws for text without an issue time', () => {
    expect(() => parseSynopsis('<h1>Maintenance</h1>')).toThrow('issued by Environment Canada');
  });
});

describe('findSynopsisUrl', () => {
  it('skips bulletins with another heading', () => {
    const features = ['FQCN20', 'FQCN10'].map((heading) => ({
      properties: { identifier: `${heading}_CWVR_090415`, url: `https://example.com/${heading}` },
    }));

    expect(findSynopsisUrl({ features })).toBe('https://example.com/FQCN10');
  });
});
