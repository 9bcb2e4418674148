import {
  palettes,
  shadows,
  type Palette,
  type Scheme,
  type Shadows,
} from '@hearthroll/design-tokens';
import { memoize } from 'es-toolkit';
import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export interface Theme {
  scheme: Scheme;
  colors: Palette;
  shadows: Shadows;
  /** Each `ink` keeps its contrast on its own `tint`, and on pages and cards. */
  tones: Record<Tone, { ink: string; tint: string }>;
}

const themeOf = memoize((scheme: Scheme): Theme => {
  const colors = palettes[scheme];
  return {
    scheme,
    colors,
    shadows: shadows[scheme],
    tones: {
      neutral: { ink: colors.textSecondary, tint: colors.inset },
      info: { ink: colors.link, tint: colors.linkTint },
      success: { ink: colors.success, tint: colors.successTint },
      warning: { ink: colors.warning, tint: colors.warningTint },
      danger: { ink: colors.danger, tint: colors.dangerTint },
    },
  };
});

/** For screens that are dark in both themes. */
export const DARK_THEME = themeOf('dark');

export const ThemeContext = createContext(themeOf('light'));

/** For the app's root, so that the whole tree changes at once and no tile has a listener. */
export function useSystemTheme(): Theme {
  return themeOf(useColorScheme() === 'dark' ? 'dark' : 'light');
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Makes a hook that gives a style sheet for the current theme, built once for each. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesOf = memoize((theme: Theme) => StyleSheet.create<Styles>(build(theme)));
  return function useStyles() {
    return stylesOf(useTheme());
  };
}

/** How anything that can be tapped shows that it is held down, or out of use. */
export const touchStyles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
