import type { BuildOptions } from 'esbuild';

/** Bundles functions/ with domain/ into one file, since a deployment uploads functions/ alone. */
export function getFunctionsBuildOptions(region: string): BuildOptions {
  return {
    entryPoints: ['functions/src/index.ts'],
    outfile: 'functions/lib/index.js',
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: ['firebase-admin', 'firebase-functions'],
    define: { 'process.env.FIREBASE_REGION': JSON.stringify(region) },
  };
}
