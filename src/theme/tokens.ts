export const SPACE = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const RADIUS = {card: 20, compactCard: 16, control: 14, sheet: 28, full: 999} as const;

export const SIZE = {control: 52, touchTarget: 44, tabBar: 62, tabBarMargin: 14} as const;

export const MOTION_DURATION_MS = 220;

// Android resolves only regular and bold weights within one asset family, so each weight is a family.
export const FONTS = {
  regular: 'Vazirmatn-Regular',
  medium: 'Vazirmatn-Medium',
  bold: 'Vazirmatn-Bold',
  extraBold: 'Vazirmatn-ExtraBold',
} as const;

export type FontWeight = keyof typeof FONTS;

// Android clips Persian glyphs when lineHeight is below 1.6 × fontSize.
export const TYPOGRAPHY = {
  display: {fontSize: 26, lineHeight: 42, fontFamily: FONTS.extraBold},
  title: {fontSize: 20, lineHeight: 32, fontFamily: FONTS.extraBold},
  heading: {fontSize: 17, lineHeight: 28, fontFamily: FONTS.bold},
  body: {fontSize: 15, lineHeight: 24, fontFamily: FONTS.regular},
  label: {fontSize: 13, lineHeight: 21, fontFamily: FONTS.medium},
  caption: {fontSize: 12, lineHeight: 20, fontFamily: FONTS.medium},
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;
