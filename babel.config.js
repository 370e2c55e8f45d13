module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Rewrites Paper imports to single components, which leaves its Material icon font out of the release bundle.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
