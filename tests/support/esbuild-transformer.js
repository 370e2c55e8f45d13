const { transformSync } = require('esbuild');

module.exports = {
  process: (source, path) =>
    transformSync(source, {
      loader: 'ts',
      format: 'cjs',
      target: 'node20',
      sourcefile: path,
      sourcemap: 'both',
      // Jest's CommonJS runtime has no import(); esbuild lowers it to require().
      supported: { 'dynamic-import': false },
    }),
};
