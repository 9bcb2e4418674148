import type { Scheme } from './colors';

export type Shadows = Record<'card' | 'row' | 'tabBar', string | undefined>;

/** CSS `box-shadow` values, which React Native reads too. The dark theme uses borders instead. */
export const shadows: Record<Scheme, Shadows> = {
  light: {
    card: '0px 18px 52px rgba(70, 96, 138, 0.12)',
    row: '0px 10px 24px rgba(70, 96, 138, 0.08)',
    tabBar: '0px 20px 48px rgba(70, 96, 138, 0.14)',
  },
  dark: { card: undefined, row: undefined, tabBar: undefined },
};
