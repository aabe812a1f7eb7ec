import type { Domain, RiskIndex, TextSize } from '@/types/records';

export const LIGHT_COLORS = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  border: '#E2E8F0',
  text: '#1E293B',
  textSecondary: '#475569',
  /** Inputs and stimuli. */
  outline: '#64748B',
  primary: '#4F46E5',
  onPrimary: '#FFFFFF',
  primaryTint: '#EEF2FF',
  success: '#047857',
  successTint: '#D1FAE5',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  memory: '#7C3AED',
  attention: '#0369A1',
  planning: '#0F766E',
  orientation: '#B45309',
  emotions: '#BE185D',
  /** Content on the brand gradient. */
  onBrand: '#FFFFFF',
  /** Text on an `onBrand` fill. */
  brand: '#4338CA',
  scrim: 'rgba(15, 23, 42, 0.6)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0F172A',
  surface: '#1E293B',
  border: '#334155',
  text: '#F1F5F9',
  textSecondary: '#B6C2D3',
  outline: '#94A3B8',
  primary: '#A5B4FC',
  onPrimary: '#1E1B4B',
  primaryTint: '#272F5A',
  success: '#6EE7B7',
  successTint: '#0B3B32',
  warning: '#FCD34D',
  warningTint: '#44320E',
  danger: '#FCA5A5',
  dangerTint: '#4A1D24',
  memory: '#C4B5FD',
  attention: '#7DD3FC',
  planning: '#5EEAD4',
  orientation: '#FCD34D',
  emotions: '#F9A8D4',
  onBrand: '#FFFFFF',
  brand: '#4338CA',
  scrim: 'rgba(2, 6, 23, 0.75)',
};

/** A colour that has a matching `…Tint` background. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger';

/** The bands of the risk scale, in both themes. Each band also has a label. */
export const RISK_SCALE_COLORS: Record<RiskIndex, string> = { low: '#6EE7B7', moderate: '#FCD34D', high: '#FCA5A5' };

export const BRAND_GRADIENT = ['#4F46E5', '#7C3AED'] as const;

/** Appended to a hex colour to get the 12% tint of icon tiles and drawings. */
export const TINT_ALPHA_HEX = '1F';

/** FontAwesome 6 solid glyph names. */
export const DOMAIN_ICONS: Record<Domain, string> = {
  memory: 'brain',
  attention: 'bullseye',
  planning: 'route',
  orientation: 'compass',
  emotions: 'face-smile',
};

export const ABANDONED_ICON = 'circle-stop';

export const FONTS = { medium: 'Figtree_500Medium', bold: 'Figtree_700Bold', heavy: 'Figtree_800ExtraBold' } as const;

export const TEXT_VARIANTS = {
  score: { fontFamily: FONTS.heavy, fontSize: 56, lineHeight: 62, letterSpacing: -1.5 },
  title: { fontFamily: FONTS.heavy, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  heading: { fontFamily: FONTS.heavy, fontSize: 21, lineHeight: 27, letterSpacing: -0.2 },
  instruction: { fontFamily: FONTS.medium, fontSize: 19, lineHeight: 28, letterSpacing: 0 },
  action: { fontFamily: FONTS.bold, fontSize: 19, lineHeight: 24, letterSpacing: 0 },
  body: { fontFamily: FONTS.medium, fontSize: 17, lineHeight: 24, letterSpacing: 0 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 24, letterSpacing: 0 },
  caption: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20, letterSpacing: 0 },
  captionBold: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20, letterSpacing: 0 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const TEXT_SCALES: Record<TextSize, number> = { normal: 1, large: 1.25 };

/** The upper limit of the app's text scale multiplied by the system's font scale. */
export const MAX_COMBINED_TEXT_SCALE = 2;

export const SPACING = { xs: 4, sm: 8, md: 14, lg: 20, xl: 28 } as const;
export const RADII = { badge: 12, tile: 16, button: 20, card: 24, dialog: 28 } as const;
export const SIZES = {
  border: 1.5,
  iconTile: 48,
  tapTarget: 56,
  button: 60,
  cardPadding: 18,
  contentMaxWidth: 560,
} as const;
/** The space around an exercise's view. */
export const EXERCISE_INSETS = { top: 6, bottom: SPACING.md, horizontal: SPACING.lg } as const;
export const PRESSED_OPACITY = 0.7;
export const FADE_DURATION_MS = 220;
