import { StyleSheet, useColorScheme } from 'react-native';

import { darkColors, lightColors } from './colors';

export function useColors() {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

/** Returns a hook that gives `buildStyles(colors)` for the system's color scheme. */
export function createStyleHook(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));

  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
