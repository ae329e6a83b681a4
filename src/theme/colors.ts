/** Drawn on a lead block or a photo, which is dark in both schemes. */
const OVERLAY_COLORS = {
  onLead: '#FFFFFF',
  leadControl: 'rgba(255, 255, 255, 0.1)',
  leadAction: '#12773A',
  scrim: '#1A202C',
  transparent: 'transparent',
};

const LIGHT_COLORS = {
  ...OVERLAY_COLORS,
  background: '#F5F7FA',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF2F7',
  text: '#1A202C',
  textSecondary: '#55637A',
  border: '#E2E8F0',
  cardBorder: 'rgba(30, 60, 90, 0.08)',
  primary: '#12773A',
  onPrimary: '#FFFFFF',
  primaryTint: '#DCF5E3',
  info: '#1565C8',
  infoTint: '#E4F0FD',
  warning: '#A14A07',
  warningTint: '#FDECCD',
  danger: '#C62828',
  dangerTint: '#FDEAEA',
  star: '#F5A623',
  skyTop: '#9CCFFB',
  skyMiddle: '#E5F1FF',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  ...OVERLAY_COLORS,
  background: '#0B1220',
  surface: '#151E2E',
  surfaceMuted: '#1E2A3F',
  text: '#E8EDF5',
  textSecondary: '#A3B1C6',
  border: '#273449',
  cardBorder: 'rgba(255, 255, 255, 0.08)',
  primary: '#4ADE80',
  onPrimary: '#06240F',
  primaryTint: '#15352A',
  info: '#7DB8FA',
  infoTint: '#172F4E',
  warning: '#FBBF5A',
  warningTint: '#3A2E19',
  danger: '#FB8F8F',
  dangerTint: '#3E2029',
  star: '#FBBF24',
  skyTop: '#16305A',
  skyMiddle: '#0F1D36',
};

export const COLORS: Record<ColorScheme, Colors> = {light: LIGHT_COLORS, dark: DARK_COLORS};

/** Pairs of colours with a contrast ratio of at least 4.5. */
export const TONES = {
  primary: {foreground: 'primary', background: 'primaryTint'},
  info: {foreground: 'info', background: 'infoTint'},
  warning: {foreground: 'warning', background: 'warningTint'},
  danger: {foreground: 'danger', background: 'dangerTint'},
  neutral: {foreground: 'textSecondary', background: 'surfaceMuted'},
} as const satisfies Record<string, {foreground: ColorName; background: ColorName}>;

export type Tone = keyof typeof TONES;

export type LeadTone = Tone | 'navy';

/** The stops of a lead block. `onLead` has a contrast ratio of at least 4.5 on each. */
export const LEAD_GRADIENTS: Record<LeadTone, [start: string, end: string]> = {
  primary: ['#12773A', '#0A5A48'],
  info: ['#1560BD', '#123F82'],
  warning: ['#A14A07', '#74300A'],
  danger: ['#B92525', '#7F1A2B'],
  neutral: ['#55637A', '#364156'],
  navy: ['#16305A', '#0F1D36'],
};

/** Decorative icon colours. */
export const HUES = {
  blue: {light: '#2563EB', dark: '#7FA6F8'},
  amber: {light: '#C26A05', dark: '#EDB064'},
  teal: {light: '#0D8A80', dark: '#63C9BF'},
  cyan: {light: '#0885B5', dark: '#68BFE3'},
  red: {light: '#DC4A2D', dark: '#F59884'},
  violet: {light: '#7C3AED', dark: '#B897F8'},
  brown: {light: '#9A5B2B', dark: '#D2A683'},
  green: {light: '#16933F', dark: '#6FCF8F'},
} as const;

export type Hue = keyof typeof HUES;

export const ARTWORK_COLORS = {
  logoTop: '#3B96F2',
  logoBottom: '#1257B0',
  logoHouse: '#1565C8',
  logoDoor: '#FFC24B',
  white: '#FFFFFF',
} as const;
