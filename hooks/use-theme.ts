import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { LIGHT_COLORS, type ThemeColors } from '@/constants/theme';

export const ColorsContext = createContext<ThemeColors>(LIGHT_COLORS);

export function useColors(): ThemeColors {
  return use(ColorsContext);
}

/** Returns a hook for a style sheet that is built once per colour scheme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const cache = new Map<ThemeColors, Styles>();

  function getStyles(colors: ThemeColors): Styles {
    const styles = cache.get(colors) ?? StyleSheet.create(buildStyles(colors));
    cache.set(colors, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useColors());
  };
}
