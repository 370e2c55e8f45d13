import { exportReleaseBundle } from './release-bundle';

// Exports the Android and iOS release bundles, and fails when either contains development or test code.
for (const platform of ['android', 'ios'] as const) {
  const { sources, bytecodeBytes, assetBytes } = exportReleaseBundle(platform);
  const forbiddenSources = sources.filter((source) => /^\/?(dev|tests|benchmarks)\//.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${forbiddenSources.join(', ')}.`);
  }
  console.log(`${platform}: ${sources.length} modules, ${bytecodeBytes} bytes of bytecode, ${assetBytes} of assets`);
}
