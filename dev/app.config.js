const releaseConfig = require('../app.config');

module.exports = {
  ...releaseConfig,
  platforms: [...releaseConfig.platforms, 'web'],
  web: { favicon: releaseConfig.icon },
  // Route types are generated from the root project, which has the app directory.
  experiments: { ...releaseConfig.experiments, typedRoutes: false },
};
