import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import { readAssistantData } from './assistant-data';
import packageJson from './package.json' with { type: 'json' };

/** A deployment uploads functions/ alone, so everything outside its own dependencies is bundled. */
export const BUILD_OPTIONS: BuildOptions = {
  entryPoints: [path.join(import.meta.dirname, 'src/index.ts')],
  outdir: path.join(import.meta.dirname, 'dist'),
  external: Object.keys(packageJson.dependencies),
  define: { ASSISTANT_DATA_JSON: JSON.stringify(JSON.stringify(readAssistantData())) },
  loader: { '.md': 'text' },
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  logLevel: 'warning',
};
