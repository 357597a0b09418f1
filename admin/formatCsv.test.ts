import Papa from 'papaparse';

import { formatCsv } from './formatCsv';

describe('formatCsv', () => {
  it.each([
    ['=1+1', "'=1+1"],
    [' @SUM(A1)', "' @SUM(A1)"],
    ['-1\n+2', "'-1\n'+2"],
    ['tag;=1+1', "tag;'=1+1"],
    ['AD-clip, "left"', 'AD-clip, "left"'],
  ])('writes the hatchery mark %j as %j', (hatcheryMark, expected) => {
    const { data } = Papa.parse(formatCsv(['hatcheryMark'], [{ hatcheryMark }]), { header: true });

    expect(data[0].hatchery_mark).toBe(expected);
  });
});
