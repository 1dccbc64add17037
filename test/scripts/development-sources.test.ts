import { findDevelopmentSources } from '@/scripts/release-bundles/development-sources';

describe('findDevelopmentSources', () => {
  it('returns project sources under dev/ and test/', () => {
    const sources = ['/index.ts', '/dev/demo-data.ts', '/test/fakes/store.ts'];

    expect(findDevelopmentSources(sources)).toEqual(['/dev/demo-data.ts', '/test/fakes/store.ts']);
  });

  it('ignores dependencies and directories with similar names', () => {
    const sources = ['/index.ts', '/node_modules/library/dev/index.js', '/device/model.ts'];

    expect(findDevelopmentSources(sources)).toEqual([]);
  });

  it('throws when the paths are not relative to the project root', () => {
    const sources = ['/home/kavio/index.ts', '/home/kavio/dev/demo-data.ts'];

    expect(() => findDevelopmentSources(sources)).toThrow('release entry /index.ts');
  });
});
