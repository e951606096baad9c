import type { TextStyle } from 'react-native';

/** `hexColor` has the form `#RRGGBB`; `opacity` is 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

export const colors = {
  background: '#0F1115',
  surface: '#17191F',
  surfaceRaised: '#23252F',
  /** Unfilled part of a meter or switch. */
  track: '#363B4A',
  border: applyOpacity('#FFFFFF', 0.08),
  borderStrong: applyOpacity('#FFFFFF', 0.18),
  /** Behind controls and badges that float over a map or a photograph. */
  overlay: applyOpacity('#0F1115', 0.88),
  overlayBorder: applyOpacity('#06B6D4', 0.4),
  primary: '#06B6D4',
  primaryTint: '#22D3EE',
  onPrimary: '#0F1115',
  /** Live, the meeting point and milestones only. */
  highlight: '#7FFF00',
  text: '#FFFFFF',
  bodyText: '#E2E8F0',
  secondaryText: '#94A3B8',
  success: '#22C55E',
  warning: '#F59E0B',
  danger: '#F87171',
  black: '#000000',
  daylight: '#A8D4F5',
  goldenHour: '#FCD34D',
  sunset: '#FDA45C',
  blueHour: '#A5B4FC',
  night: '#1E1B6B',
  /** The paper of an instant print, and the text on it. */
  paper: '#F7F5EE',
  paperText: '#14161B',
  paperSecondaryText: '#555E70',
};
export type ColorName = keyof typeof colors;

export const gradients = { ownMessage: ['#4F46E5', '#7C3AED'] } as const;

export const avatarColors = ['#2563EB', '#7C3AED', '#BE185D', '#B45309', '#047857', '#4F46E5'];

export const mapColors = {
  land: '#161B26',
  building: '#1E2533',
  park: '#14302C',
  water: '#0C2A45',
  street: '#2F394D',
  majorRoad: '#414E69',
  footpath: '#33494D',
  label: '#9AA8BF',
  route: '#22D3EE',
  routeCasing: '#06141B',
  routeWalked: '#2E8494',
};

/** Each weight is its own family: Android does not apply `fontWeight` to a custom font. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
};

export const typography = {
  display: { fontFamily: fonts.extrabold, fontSize: 32, lineHeight: 38, letterSpacing: -1.1 },
  title: { fontFamily: fonts.extrabold, fontSize: 24, lineHeight: 29, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  overline: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 14, letterSpacing: 0.9, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

/** Upper bound of the system's text scaling, which the layouts are built to hold. */
export const MAX_FONT_SCALE = 1.5;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const radii = { smallButton: 14, field: 16, card: 24, sheet: 32, round: 999 };

export const sizes = { badge: 24, chip: 36, touchTarget: 44, field: 56 };

export const springs = {
  press: { damping: 15, stiffness: 300, mass: 1 },
  sheet: { damping: 20, stiffness: 150, mass: 1, overshootClamping: true },
};
