import type {BuildOptions} from 'esbuild';

/** Bundles the domain workspace in, because deployment cannot install an unpublished package. */
export function createFunctionsBuildOptions(entryPoint: string, outfile: string): BuildOptions {
  return {
    entryPoints: [entryPoint],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: ['firebase-admin', 'firebase-functions', 'minio', 'sharp'],
  };
}

export const RELEASE_FUNCTIONS_BUILD_OPTIONS = createFunctionsBuildOptions(
  'functions/src/index.ts',
  'functions/lib/index.js',
);
