import { buildClosure, buildContent, buildRectangle, buildRegulation } from '../testing/builders';
import { assembleContent, splitContent } from './sections';

const polygon = buildRectangle({ west: -123.9, south: 49.2, east: -123.8, north: 49.3 });

describe('splitContent', () => {
  it('changes only the rules section of the area when a closure date changes', () => {
    const before = splitContent(buildContent({ closures: [buildClosure({ polygon })] }));
    const after = splitContent(
      buildContent({ closures: [buildClosure({ polygon, end: '2026-10-31' })] }),
    );

    const changed = after.filter(
      (section, index) => JSON.stringify(section) !== JSON.stringify(before[index]),
    );

    expect(changed).toMatchObject([{ type: 'rules', areaId: '17' }]);
  });
});

describe('assembleContent', () => {
  it('restores the content that was split', () => {
    const content = buildContent({
      regulations: [buildRegulation()],
      closures: [buildClosure({ polygon }), buildClosure({ id: 'closure-2', areaId: '18' })],
    });

    expect(assembleContent(splitContent(content), content.updatedAt)).toEqual(content);
  });

  it('throws without the shared section', () => {
    expect(() => assembleContent([], '2026-08-15T16:00:00.000Z')).toThrow(
      'no section of type "shared"',
    );
  });
});
