// Lets Expo load the TypeScript modules that this file imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import config from '../app.config';

// Icons and plugins are left out: they only affect a native build, which uses the root project.
const devConfig: ExpoConfig = {
  name: config.name,
  slug: config.slug,
  scheme: config.scheme,
  version: config.version,
  userInterfaceStyle: config.userInterfaceStyle,
  experiments: config.experiments,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: config.ios?.bundleIdentifier },
  android: { package: config.android?.package },
  web: { output: 'single' },
};

export default devConfig;
