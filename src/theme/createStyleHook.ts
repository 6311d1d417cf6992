import { StyleSheet } from 'react-native';

import { themes, type Theme } from './theme';
import { useTheme } from './ThemeProvider';

/** Builds one style sheet per colour scheme and returns a hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(createStyles(themes.dark)),
    light: StyleSheet.create(createStyles(themes.light)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useTheme().scheme];
  };
}
