import type { BuildOptions } from 'esbuild';
import path from 'node:path';

/** npm dependencies stay external. The domain workspace is inlined, because Cloud Build cannot install it. */
export function getBundleOptions(entryPath: string, outputPath: string): BuildOptions {
  return {
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    packages: 'external',
    alias: { '@chaikha/domain': path.join(__dirname, '../domain/src/index.ts') },
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    sourcemap: true,
  };
}
