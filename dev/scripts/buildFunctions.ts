import { existsSync } from 'node:fs';
import { build } from 'esbuild';
import { DEFAULT_REGION } from '../../domain/region';
import { getFunctionsBuildOptions } from './lib/getFunctionsBuildOptions';
import { runScript } from './lib/processes';

runScript(async () => {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  await build(getFunctionsBuildOptions(process.env.FIREBASE_REGION || DEFAULT_REGION));
});
