import type { TextStyle } from 'react-native';

export const colors = {
  background: '#0A0C11',
  tabBar: '#10131A',
  thumbnail: '#0E1118',
  surface: '#141821',
  raisedSurface: '#1D2330',
  divider: '#2A3242',
  outline: '#66728A',
  text: '#F2F5FA',
  secondaryText: '#9AA6BA',
  accent: '#4FE3C1',
  accentSurface: '#14292A',
  onAccent: '#04231C',
  danger: '#FF6B72',
  dangerSurface: '#2E181E',
  dangerBanner: '#C62F3A',
  warning: '#FFD25A',
  warningSurface: '#2A2516',
  scrim: 'rgba(5, 6, 9, 0.72)',
  ripple: 'rgba(242, 245, 250, 0.16)',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { field: 12, tile: 16, card: 20, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 48, primaryAction: 56, maxContentWidth: 600 } as const;

export const fontFamilies = {
  medium: 'Manrope_500Medium',
  semiBold: 'Manrope_600SemiBold',
  extraBold: 'Manrope_800ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.extraBold, fontSize: 28, lineHeight: 38, letterSpacing: -0.5 },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 22, lineHeight: 30, letterSpacing: -0.3 },
  action: { fontFamily: fontFamilies.extraBold, fontSize: 17, lineHeight: 24 },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type ColorName = keyof typeof colors;
export type TextVariant = keyof typeof typography;

/** Gradients run from top to bottom, or from the centre outwards. */
export const controlColors = {
  backdrop: ['#171C28', '#0A0C11'],
  fill: ['#323B4E', '#1B212D'],
  border: ['#8793AB', '#5E6A81'],
  recess: ['#12161F', '#06070A'],
  recessBorder: '#3A4458',
  dimple: ['#181D28', '#2C3547'],
  groove: '#12161E',
  shadow: '#000000',
  pad: '#0B0E14',
  padDot: '#2F3849',
  wheel: '#242B3A',
  faceButtons: { A: '#6EE07F', B: '#FF6B72', X: '#5FB0FF', Y: '#FFD25A' },
} as const;
