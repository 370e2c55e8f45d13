import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import type { SourceMapPayload } from 'node:module';
import path from 'node:path';

import { ROOT_DIRECTORY } from './stack/paths';

export function runExpoExport(exportArguments: string[]): void {
  execFileSync('npx', ['expo', 'export', ...exportArguments], {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Exports the release entry into dist/<platform>. The source map's `sources` are relative to the project. */
export function exportReleaseBundle(platform: 'android' | 'ios') {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'dist', platform);
  runExpoExport(['--platform', platform, '--source-maps', '--output-dir', outputDirectory]);

  const readJson = (file: string) => JSON.parse(readFileSync(path.join(outputDirectory, file), 'utf8'));
  const getSize = (file: string) => statSync(path.join(outputDirectory, file)).size;
  const { bundle, assets }: { bundle: string; assets: { path: string }[] } =
    readJson('metadata.json').fileMetadata[platform];
  const sourceMap: SourceMapPayload = readJson(`${bundle}.map`);
  if (!sourceMap.sources.some((source) => /^\/?src\/shell\/Root\.tsx$/.test(source))) {
    throw new Error(`The source map of ${bundle} does not list src/shell/Root.tsx relative to the project.`);
  }

  return {
    sourceMap,
    bytecodeBytes: getSize(bundle),
    assetBytes: [...new Set(assets.map((asset) => asset.path))].reduce((sum, file) => sum + getSize(file), 0),
  };
}
