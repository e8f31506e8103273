import type {TextStyle} from 'react-native';

export type Tone = 'neutral' | 'info' | 'danger' | 'warning' | 'success' | 'operator';

export interface ToneColors {
  foreground: string;
  background: string;
}

export interface Theme {
  isDark: boolean;
  colors: {
    page: string;
    card: string;
    border: string;
    text: string;
    secondaryText: string;
    primary: string;
    onPrimary: string;
    highlight: string;
    dangerFill: string;
    successFill: string;
    backdrop: string;
  };
  tones: Record<Tone, ToneColors>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: {
    page: '#F3F4F6',
    card: '#FFFFFF',
    border: '#E5E7EB',
    text: '#111827',
    secondaryText: '#5B6472',
    primary: '#2563EB',
    onPrimary: '#FFFFFF',
    highlight: '#FDE68A',
    dangerFill: '#DC2626',
    successFill: '#10B981',
    backdrop: 'rgba(17, 24, 39, 0.45)',
  },
  tones: {
    neutral: {foreground: '#5B6472', background: '#F3F4F6'},
    info: {foreground: '#1D4ED8', background: '#EFF6FF'},
    danger: {foreground: '#B91C1C', background: '#FEF2F2'},
    warning: {foreground: '#92400E', background: '#FEF3C7'},
    success: {foreground: '#047857', background: '#ECFDF5'},
    operator: {foreground: '#6D28D9', background: '#EDE9FE'},
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    page: '#0B1220',
    card: '#162033',
    border: '#27344B',
    text: '#F3F4F6',
    secondaryText: '#9CA8BA',
    primary: '#2563EB',
    onPrimary: '#FFFFFF',
    highlight: '#6B5312',
    dangerFill: '#DC2626',
    successFill: '#10B981',
    backdrop: 'rgba(0, 0, 0, 0.65)',
  },
  tones: {
    neutral: {foreground: '#9CA8BA', background: '#0B1220'},
    info: {foreground: '#93C5FD', background: '#172B52'},
    danger: {foreground: '#FCA5A5', background: '#3B1A20'},
    warning: {foreground: '#FCD34D', background: '#3A2D10'},
    success: {foreground: '#6EE7B7', background: '#0F3229'},
    operator: {foreground: '#C4B5FD', background: '#2A2150'},
  },
};

export const TYPOGRAPHY = {
  headline: {fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4},
  transcript: {fontSize: 20, lineHeight: 28},
  title: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  message: {fontSize: 16, lineHeight: 22},
  body: {fontSize: 15, lineHeight: 20},
  bodyStrong: {fontSize: 15, lineHeight: 20, fontWeight: '600'},
  caption: {fontSize: 13, lineHeight: 18},
  captionStrong: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
  pill: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
} as const satisfies Record<string, TextStyle>;

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const RADIUS = {tile: 12, card: 16, bubble: 18, largeCard: 20, pill: 999} as const;

export const MIN_TOUCH_TARGET = 44;

export const SHADOWS = {
  card: '0 1px 2px rgba(17, 24, 39, 0.06)',
  floating: '0 6px 16px rgba(17, 24, 39, 0.22)',
} as const;

export const OPACITY = {pressed: 0.7, disabled: 0.45} as const;

/** `maxFontSizeMultiplier` for a headline, and for text in a bar or badge of a fixed size. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

/** Each color has a contrast ratio of at least 4.5:1 with white. */
export const AVATAR_COLORS = [
  '#0F766E',
  '#BE185D',
  '#B45309',
  '#4338CA',
  '#0369A1',
  '#4D7C0F',
  '#A21CAF',
  '#C2410C',
  '#475569',
];
