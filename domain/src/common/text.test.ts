import { normalizeIdentifier, normalizeName, parseDecimal } from './text';

describe('parseDecimal', () => {
  it.each([
    ['3,5', 3.5],
    ['3.5', 3.5],
    [' 80 ', 80],
    ['.5', 0.5],
    ['12.', 12],
    ['0', 0],
    ['0,125', 0.125],
  ])('parses "%s" as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', '.', '-5', '1e3', '0x10', '3,5,1', '1,250', '1,250.5', '12 kg', '1 2'])(
    'rejects "%s"',
    (text) => {
      expect(parseDecimal(text)).toBeUndefined();
    },
  );
});

describe('normalizeName', () => {
  it.each([
    [' O’Neil ', 'oneil'],
    ['OʼNeil', 'oneil'],
    ['Côté', 'cote'],
    ['Smith-Jones', 'smithjones'],
    ['李', '李'],
  ])('converts "%s" to "%s"', (text, expected) => {
    expect(normalizeName(text)).toBe(expected);
  });
});

describe('normalizeIdentifier', () => {
  it('removes spaces, hyphens and dashes', () => {
    expect(normalizeIdentifier(' g-2648 1093–57 ')).toBe('G2648109357');
  });
});
