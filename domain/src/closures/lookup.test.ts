import { buildClosure, buildContent } from '../testing/builders';
import { findClosures } from './lookup';

describe('findClosures', () => {
  it('returns the current and upcoming closures of the subarea', () => {
    const closures = [
      buildClosure({ id: 'current', start: '2026-08-15' }),
      buildClosure({ id: 'expired', end: '2026-08-14' }),
      buildClosure({ id: 'october', start: '2026-10-01' }),
      buildClosure({ id: 'september', start: '2026-09-01' }),
      buildClosure({ id: 'other-subarea', subareaIds: ['17-2'] }),
      buildClosure({ id: 'other-area', areaId: '18' }),
    ];
    const query = { areaId: '17', subareaId: '17-1', date: '2026-08-15' };

    expect(findClosures(buildContent({ closures }), query)).toMatchObject({
      current: [{ id: 'current' }],
      upcoming: [{ id: 'september' }, { id: 'october' }],
    });
  });
});
