import { rmSync } from 'node:fs';
import { build } from 'esbuild';

export async function buildServer(): Promise<void> {
  rmSync('dist/server', { recursive: true, force: true });
  await build({
    entryPoints: {
      classbook: 'server/src/cli/main.ts',
      standIn: 'server/src/stand-in/main.ts',
      demo: 'server/src/stand-in/demo.ts',
    },
    outdir: 'dist/server',
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    packages: 'external',
    alias: { '@classbook/core': './core/src' },
  });
}
