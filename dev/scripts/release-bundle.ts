import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs `expo export` on the release entry, into dist/<platform>. `sources` are relative to the project. */
export function exportReleaseBundle(platform: 'android' | 'ios') {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'dist', platform);
  execFileSync('npx', ['expo', 'export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory], {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const readJson = (file: string) => JSON.parse(readFileSync(path.join(outputDirectory, file), 'utf8'));
  const getSize = (file: string) => statSync(path.join(outputDirectory, file)).size;
  const { bundle, assets }: { bundle: string; assets: { path: string }[] } =
    readJson('metadata.json').fileMetadata[platform];
  const sources: string[] = readJson(`${bundle}.map`).sources;
  if (!sources.some((source) => /^\/?src\/shell\/Root\.tsx$/.test(source))) {
    throw new Error(`The source map of ${bundle} does not list src/shell/Root.tsx relative to the project.`);
  }

  return {
    sources,
    bytecodeBytes: getSize(bundle),
    assetBytes: [...new Set(assets.map((asset) => asset.path))].reduce((sum, file) => sum + getSize(file), 0),
  };
}
