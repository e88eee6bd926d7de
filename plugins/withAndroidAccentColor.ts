import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { THEMES } from '../src/constants/theme.ts';

const COLOR_NAME = 'colorAccent';

/** Colours the native date and time dialogs and the text cursor, which are teal by default. */
const withAndroidAccentColor: ConfigPlugin = (config) => {
  const colorMods = [
    { withColors: withAndroidColors, value: THEMES.light.colors.primary },
    { withColors: withAndroidColorsNight, value: THEMES.dark.colors.primary },
  ];
  for (const { withColors, value } of colorMods) {
    config = withColors(config, (mod) => {
      const color = { name: COLOR_NAME, value };
      mod.modResults = AndroidConfig.Colors.assignColorValue(mod.modResults, color);
      return mod;
    });
  }

  return withAndroidStyles(config, (mod) => {
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return mod;
  });
};

export default withAndroidAccentColor;
