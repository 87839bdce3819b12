import { Platform } from 'react-native';

const DARK = {
  isDark: true as boolean,
  background: '#303334',
  card: '#3F4145',
  track: '#393C3E',
  hairline: '#55585B',
  text: '#FFFFFF',
  muted: '#B4B6B7',
  /** The title of an arc that is over. */
  onPast: '#DEE0E1',
  accent: '#405DF0',
  onAccent: '#FFFFFF',
  accentText: '#9FB0FF',
  warning: '#FFB340',
  error: '#FF9C94',
  tabBar: '#242627',
  onTabBar: '#FFFFFF',
  onTabBarMuted: '#B4B6B7',
  message: '#151616',
  onMessage: '#FFFFFF',
  messageAction: '#9FB0FF',
  messageError: '#FF9C94',
  scrim: '#000000',
  glow: 'rgba(64, 93, 240, 0.55)',
};

export type Theme = typeof DARK;

const LIGHT: Theme = {
  ...DARK,
  isDark: false,
  background: '#FFFFFF',
  card: '#F1F1F0',
  track: '#F1F1F0',
  hairline: '#D6D7D7',
  text: '#303334',
  muted: '#626566',
  onPast: '#55585B',
  accentText: '#405DF0',
  warning: '#8F5400',
  error: '#C62828',
  tabBar: '#3B3B3B',
};

export const THEMES = { dark: DARK, light: LIGHT };

/** Text on an event's colour is the first of these that reads well on it. */
export const INKS = ['#151616', '#FFFFFF'] as const;
export const DARKEST = '#000000';
export const LIGHTEST = '#FFFFFF';

// A browser falls back to a serif for scripts that the typeface lacks, unless told otherwise.
const family = (name: string): string => (Platform.OS === 'web' ? `${name}, sans-serif` : name);

export const TYPEFACE = {
  regular: family('SpaceGrotesk_400Regular'),
  medium: family('SpaceGrotesk_500Medium'),
  semiBold: family('SpaceGrotesk_600SemiBold'),
} as const;

export const TYPE = {
  display: { fontFamily: TYPEFACE.semiBold, fontSize: 32 },
  title: { fontFamily: TYPEFACE.semiBold, fontSize: 22 },
  heading: { fontFamily: TYPEFACE.semiBold, fontSize: 19 },
  strong: { fontFamily: TYPEFACE.semiBold, fontSize: 16 },
  body: { fontFamily: TYPEFACE.regular, fontSize: 16 },
  label: { fontFamily: TYPEFACE.medium, fontSize: 14 },
  detail: { fontFamily: TYPEFACE.regular, fontSize: 14 },
  caption: { fontFamily: TYPEFACE.medium, fontSize: 12 },
} as const;

export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { small: 10, card: 15, sheet: 24, pill: 999 } as const;

export const METRICS = {
  /** The least that a thumb needs. */
  touch: 44,
  button: 52,
  icon: 22,
  smallIcon: 16,
  gutter: 12,
  /** The widest the app grows: a phone's width in a browser, a tablet's on a device. */
  column: Platform.OS === 'web' ? 480 : 720,
  tabBar: 60,
  addButton: 52,
  /** How far the "+" rises above the tab bar. */
  addButtonRise: 4,
} as const;

export const OPACITY = { pressed: 0.6, disabled: 0.4, scrim: 0.55, veil: 0.5 } as const;

export const MOTION = { quickMs: 150, settleMs: 220, fadeMs: 300 } as const;
