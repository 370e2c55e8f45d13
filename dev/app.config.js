const releaseConfig = require('../app.config');

module.exports = {
  ...releaseConfig,
  platforms: [...releaseConfig.platforms, 'web'],
  icon: '../assets/icon.png',
  web: { favicon: '../assets/icon.png' },
  // Route types are generated from the root project, which has the app directory.
  experiments: { ...releaseConfig.experiments, typedRoutes: false },
};
