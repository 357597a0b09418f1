import { isContentStale } from './lookup';

describe('isContentStale', () => {
  it('returns false exactly 7 days after the check', () => {
    expect(isContentStale('2026-08-01T00:00:00Z', new Date('2026-08-08T00:00:00Z'))).toBe(false);
  });

  it('returns true one second later', () => {
    expect(isContentStale('2026-08-01T00:00:00Z', new Date('2026-08-08T00:00:01Z'))).toBe(true);
  });
});
