import type { TextStyle } from 'react-native';

const PALETTE = {
  white: '#FFFFFF',
  slate50: '#F8FAFC',
  slate100: '#F1F5F9',
  slate200: '#E2E8F0',
  slate300: '#CBD5E1',
  slate400: '#94A3B8',
  slate500: '#64748B',
  slate600: '#475569',
  slate700: '#334155',
  slate800: '#1E293B',
  slate850: '#162033',
  slate900: '#0F172A',
  blue50: '#EFF6FF',
  blue200: '#BFDBFE',
  blue300: '#93C5FD',
  blue600: '#2563EB',
  blue800: '#1E40AF',
  blue950: '#172554',
  red300: '#FCA5A5',
  red700: '#B91C1C',
  green50: '#F0FDF4',
  green300: '#86EFAC',
  green700: '#15803D',
  green950: '#052E16',
  amber100: '#FEF3C7',
  amber200: '#FDE68A',
  amber300: '#FCD34D',
  amber800: '#92400E',
  amber950: '#3B2305',
};

export const LIGHT_COLORS = {
  page: PALETTE.white,
  card: PALETTE.slate50,
  backdrop: PALETTE.slate100,
  border: PALETTE.slate200,
  inputBorder: PALETTE.slate500,
  text: PALETTE.slate800,
  secondaryText: PALETTE.slate600,
  /** Accent for text, icons and lines. */
  accent: PALETTE.blue600,
  /** Accent for surfaces that carry `onAccent` text. */
  accentFill: PALETTE.blue600,
  onAccent: PALETTE.white,
  accentTint: PALETTE.blue50,
  accentBorder: PALETTE.blue200,
  danger: PALETTE.red700,
  success: PALETTE.green700,
  successTint: PALETTE.green50,
  successBorder: PALETTE.green300,
  warning: PALETTE.amber800,
  warningTint: PALETTE.amber100,
  warningBorder: PALETTE.amber300,
  liveIndicator: PALETTE.green300,
  pressed: 'rgba(100, 116, 139, 0.24)',
  scrim: 'rgba(15, 23, 42, 0.5)',
  lockOverlay: 'rgba(2, 6, 23, 0.25)',
};

export type ColorRole = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorRole, string>;

export const DARK_COLORS: ThemeColors = {
  page: PALETTE.slate900,
  card: PALETTE.slate850,
  backdrop: PALETTE.slate800,
  border: PALETTE.slate700,
  inputBorder: PALETTE.slate400,
  text: PALETTE.slate100,
  secondaryText: PALETTE.slate300,
  accent: PALETTE.blue300,
  accentFill: PALETTE.blue600,
  onAccent: PALETTE.white,
  accentTint: PALETTE.blue950,
  accentBorder: PALETTE.blue800,
  danger: PALETTE.red300,
  success: PALETTE.green300,
  successTint: PALETTE.green950,
  successBorder: PALETTE.green700,
  warning: PALETTE.amber200,
  warningTint: PALETTE.amber950,
  warningBorder: PALETTE.amber800,
  liveIndicator: PALETTE.green300,
  pressed: 'rgba(203, 213, 225, 0.2)',
  scrim: 'rgba(2, 6, 23, 0.75)',
  lockOverlay: 'rgba(2, 6, 23, 0.25)',
};

export const FONT_FAMILIES = { regular: 'Inter-Regular', semiBold: 'Inter-SemiBold' };

export const TEXT_VARIANTS = {
  timer: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 52,
    lineHeight: 58,
    fontVariant: ['tabular-nums'],
  },
  counter: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 42,
    lineHeight: 50,
    fontVariant: ['tabular-nums'],
  },
  headline: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 22 },
  cardTitle: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 20 },
  footnote: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 11, lineHeight: 15, letterSpacing: -0.2 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };

export const RADII = { control: 8, card: 10, large: 14, pill: 999 };

export const MIN_TOUCH_SIZE = 48;

/** Diameter of the runner's countdown ring and rep button. */
export const DIAL_SIZE = 148;

/** Caps text scaling in bars that do not scroll, so that they leave room for the content. */
export const PINNED_MAX_FONT_SCALE = 1.3;
