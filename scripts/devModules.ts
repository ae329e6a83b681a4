import path from 'node:path';

/** `modulePaths` are absolute, or relative to the project root, which is the working directory. */
export function assertNoDevModules(entryPoint: string, modulePaths: string[]): void {
  const relativePaths = modulePaths.map(modulePath => path.relative('.', modulePath));
  // Paths in any other form would let the check below pass for every bundle.
  if (!relativePaths.includes(entryPoint)) {
    throw new Error(`modulePaths must include the entry point ${entryPoint}`);
  }
  const devPaths = relativePaths.filter(relativePath => /^(dev|test)\//.test(relativePath));
  if (devPaths.length > 0) {
    throw new Error(`The bundle of ${entryPoint} contains ${devPaths.join(', ')}`);
  }
}
