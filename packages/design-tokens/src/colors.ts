export interface Palette {
  page: string;
  /** Opaque: dialogs, sheets and the active tab. */
  card: string;
  /** Cards that lie on the backdrop; translucent in the light theme. */
  glass: string;
  glassBorder: string;
  inset: string;
  divider: string;
  text: string;
  textSecondary: string;
  inputOutline: string;
  button: string;
  buttonLabel: string;
  link: string;
  linkTint: string;
  success: string;
  successTint: string;
  warning: string;
  warningTint: string;
  danger: string;
  dangerTint: string;
  scrim: string;
  /** The diagonal gradient behind every screen, at `BACKDROP_OFFSETS`. */
  backdrop: readonly [string, string, string, string];
}

export const BACKDROP_OFFSETS = [0, 0.38, 0.68, 1] as const;

const light: Palette = {
  page: '#F7FBFF',
  card: '#FFFFFF',
  glass: '#FFFFFF94',
  glassBorder: '#FFFFFFB3',
  inset: '#EEF5FC',
  divider: '#DDE8F4',
  text: '#17191C',
  textSecondary: '#59616D',
  inputOutline: '#7B8490',
  button: '#1677D2',
  buttonLabel: '#FFFFFF',
  link: '#1268BA',
  linkTint: '#E4F5FF',
  success: '#16803C',
  successTint: '#E8F7ED',
  warning: '#8A4B08',
  warningTint: '#FFF6D8',
  danger: '#B91C1C',
  dangerTint: '#FFF0F0',
  scrim: '#0E16215C',
  backdrop: ['#FFFCF7', '#F7FCFF', '#EFF8FF', '#FCF9E9'],
};

const dark: Palette = {
  page: '#0E1621',
  card: '#172231',
  glass: '#172231',
  glassBorder: '#2B3B50',
  inset: '#1F2D40',
  divider: '#2B3B50',
  text: '#EDF3FA',
  textSecondary: '#A9B6C6',
  inputOutline: '#7A899C',
  button: '#6DB6F7',
  buttonLabel: '#0E1621',
  link: '#6DB6F7',
  linkTint: '#14304D',
  success: '#5FD08A',
  successTint: '#143323',
  warning: '#F0B85C',
  warningTint: '#382B12',
  danger: '#FF9292',
  dangerTint: '#3F1D22',
  scrim: '#000000A3',
  backdrop: ['#17181C', '#0E1621', '#0F1C2C', '#1D1B14'],
};

export const palettes = { light, dark } as const;
export type Scheme = keyof typeof palettes;

/** For whatever lies over or around a photo, the same in both themes. */
export const onPhoto = {
  stage: '#000000',
  shade: '#0B1119A8',
  text: '#FFFFFF',
  textSecondary: '#D5DDE8',
  danger: '#C62828',
} as const;

/** The mark's own colours: a flame under a blue roof. */
export const brand = {
  sky: '#4FA9F5',
  blue: '#1677D2',
  ember: '#FF9F45',
  glow: '#FFE2A8',
} as const;
