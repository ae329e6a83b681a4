import path from 'node:path';
import {assertNoDevModules} from './devModules';

describe('assertNoDevModules', () => {
  it.each([
    ['a relative path in dev/', 'dev/ports.ts', 'dev/ports.ts'],
    ['an absolute path in dev/', path.resolve('dev/testLogins.ts'), 'dev/testLogins.ts'],
    ['a path in test/', 'test/support/fixtures.ts', 'test/support/fixtures.ts'],
  ])('rejects %s', (_label, modulePath, expectedPath) => {
    expect(() => assertNoDevModules('index.js', ['index.js', modulePath])).toThrow(
      `The bundle of index.js contains ${expectedPath}`,
    );
  });

  it("accepts a package's own dev directory", () => {
    const modulePaths = ['index.js', 'node_modules/library/dev/index.js'];

    expect(() => assertNoDevModules('index.js', modulePaths)).not.toThrow();
  });

  it('rejects a module list without the entry point', () => {
    expect(() => assertNoDevModules('index.js', [])).toThrow(
      'modulePaths must include the entry point index.js',
    );
  });
});
