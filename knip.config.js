module.exports = {
  ignoreExportsUsedInFile: true,
  ignoreBinaries: ['firebase'],
  workspaces: {
    '.': {
      entry: ['app/**/*.tsx', 'benchmarks/run.ts', 'benchmarks/app/*.{ts,tsx,js}', 'benchmarks/measures/*.js'],
      // Listed so that npm installs them at the root, where expo-font and the dev functions bundle resolve them.
      ignoreDependencies: ['expo-asset', 'nodemailer'],
    },
    dev: { entry: ['scripts/*.ts', 'office/page/main.js'] },
    'dev/functions': { entry: ['index.ts'] },
    // The bundle inlines domain/, which imports dayjs.
    functions: { entry: ['src/index.ts', 'build.ts'], ignoreDependencies: ['dayjs'] },
  },
};
