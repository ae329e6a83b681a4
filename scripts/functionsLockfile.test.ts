import manifest from '../functions/package.json';
import rootLockfile from '../package-lock.json';
import {createFunctionsLockfile} from './functionsLockfile';

function listReleases({packages}) {
  return Object.entries(packages)
    .filter(([location]) => location !== '')
    .map(([location, {version}]) => `${location.split('node_modules/').at(-1)}@${version}`);
}

describe('createFunctionsLockfile', () => {
  const releases = listReleases(JSON.parse(createFunctionsLockfile()));

  it.each(Object.entries(manifest.dependencies))('locks %s at %s', (name, version) => {
    expect(releases).toContain(`${name}@${version}`);
  });

  it('locks only releases of the root lockfile', () => {
    expect(listReleases(rootLockfile)).toEqual(expect.arrayContaining(releases));
  });

  it("omits the app's packages and the workspaces", () => {
    expect(
      releases.filter(release => /^(react-native@|@havali|domain@|functions@)/.test(release)),
    ).toEqual([]);
  });
});
