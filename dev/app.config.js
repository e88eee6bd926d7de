const { default: config } = require('../app.config.ts');

// Icons and plugins are left out: they only affect a native build, which uses the root project.
module.exports = {
  name: config.name,
  slug: config.slug,
  scheme: config.scheme,
  version: config.version,
  userInterfaceStyle: config.userInterfaceStyle,
  experiments: config.experiments,
  platforms: [...config.platforms, 'web'],
  ios: { bundleIdentifier: config.ios.bundleIdentifier },
  android: { package: config.android.package },
  web: { output: 'single' },
};
