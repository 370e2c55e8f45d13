import { context } from 'esbuild';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { getBundleOptions } from '../../../functions/bundle-options';
import functionsPackage from '../../functions/package.json';
import { FUNCTIONS_SOURCE_DIRECTORY } from './paths';
import type { Service } from './service';

/** Builds the dev functions into `bundleDirectory`. With `shouldWatch`, a failed rebuild keeps the previous bundle. */
export async function startFunctionsBundler(bundleDirectory: string, shouldWatch: boolean): Promise<Service> {
  // The copy has no `name`, because Jest and Metro reject two packages with the same one.
  const { main, dependencies } = functionsPackage;
  await writeFile(path.join(bundleDirectory, 'package.json'), JSON.stringify({ main, dependencies }));

  const bundler = await context(
    getBundleOptions(path.join(FUNCTIONS_SOURCE_DIRECTORY, 'index.ts'), path.join(bundleDirectory, main)),
  );
  await bundler.rebuild().catch(async () => {
    await bundler.dispose();
    throw new Error('The functions did not compile; see the errors above.');
  });
  if (shouldWatch) await bundler.watch();
  return { close: () => bundler.dispose() };
}
