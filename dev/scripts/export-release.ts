import { exportReleaseBundle } from './expo-export';

const FORBIDDEN_SOURCES = [
  /^\/?(dev|tests|benchmarks)\//,
  // 1.3 MB, which comes with any Paper import that its Babel plugin cannot map or that draws an icon.
  /MaterialCommunityIcons\.ttf$/,
];

for (const platform of ['android', 'ios'] as const) {
  const { sourceMap, bytecodeBytes, assetBytes } = exportReleaseBundle(platform);
  const { sources } = sourceMap;
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCES.some((pattern) => pattern.test(source)));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${forbiddenSources.join(', ')}.`);
  }
  console.log(`${platform}: ${sources.length} modules, ${bytecodeBytes} bytes of bytecode, ${assetBytes} of assets`);
}
