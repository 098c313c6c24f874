const { expo } = require('../app.json');

// This project only serves JavaScript: native builds come from the root project and its plugins.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  web: { bundler: 'metro', output: 'single', favicon: require.resolve('../assets/splash.png') },
  extra: { apiPort: Number(process.env.API_PORT ?? 3000) },
};
