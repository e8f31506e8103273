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
