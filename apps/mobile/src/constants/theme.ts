/** Design tokens: spacing, radii, type and the colours of each theme. */

import type { ActivityId, ThemeId } from '@morning/rules';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = { md: 8, lg: 12, pill: 999 } as const;

export const fontSize = { xs: 12, sm: 14, md: 16, lg: 18, xxl: 24 } as const;

export const fontFamily = {
  regular: 'Nunito_400Regular',
  semibold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
} as const;

export const MIN_TARGET = 44;
export const COLUMN_WIDTH = 480;
export const SCRIM = 'rgba(0, 0, 0, 0.5)';
export const SHADOW = '0 4px 12px rgba(0, 0, 0, 0.35)';

/** An activity's colour is for marks, never for words. */
export interface Palette extends Record<ActivityId, string> {
  scheme: 'light' | 'dark';
  gradient: readonly [string, string, string];
  page: string;
  card: string;
  border: string;
  text: string;
  muted: string;
  accent: string;
  onAccent: string;
  tint: string;
  /** The text colour, or on a dark theme a raised tint: a pale pill would glare. */
  toast: string;
  onToast: string;
  danger: string;
}

export type Tone = Exclude<keyof Palette, 'gradient' | 'scheme'>;

/** A pale ground for something marked in that colour. */
export function washOf(palette: Palette, tone: Tone): string {
  return tone === 'accent' ? palette.tint : `${palette[tone]}1A`;
}

const LIGHT = {
  scheme: 'light',
  onToast: '#FFFFFF',
  danger: '#B42318',
  stretched: '#B35A00',
  meditated: '#8650D2',
  read: '#CF3B76',
  walked: '#24804A',
  breathed: '#1277B5',
} as const;

const DARK = {
  scheme: 'dark',
  onToast: '#F5F5F8',
  danger: '#FF9F96',
  stretched: '#F6B25E',
  meditated: '#C6A4FF',
  read: '#FF94BC',
  walked: '#7FD8A0',
  breathed: '#78C6F5',
} as const;

export const PALETTES: Record<ThemeId, Palette> = {
  'lavender-dawn': {
    ...LIGHT,
    gradient: ['#E4DEFF', '#F3E9FA', '#FFF1E6'],
    page: '#F8F7FD',
    card: '#FFFFFF',
    border: '#E2E0F0',
    text: '#1A202C',
    muted: '#535F75',
    accent: '#5548CC',
    onAccent: '#FFFFFF',
    tint: '#EEEBFF',
    toast: '#1A202C',
  },
  'morning-sand': {
    ...LIGHT,
    gradient: ['#FBE3C2', '#FCEFDC', '#FFFAF2'],
    page: '#FDF9F3',
    card: '#FFFFFF',
    border: '#EBE0CF',
    text: '#2A2118',
    muted: '#6A5A47',
    accent: '#96480F',
    onAccent: '#FFFFFF',
    tint: '#FCEFDC',
    toast: '#2A2118',
  },
  'sage-mist': {
    ...LIGHT,
    gradient: ['#D3E8D8', '#E6F2E8', '#F7FAF3'],
    page: '#F5F9F5',
    card: '#FFFFFF',
    border: '#D9E5DB',
    text: '#17241C',
    muted: '#4C6154',
    accent: '#276749',
    onAccent: '#FFFFFF',
    tint: '#E4F2E8',
    toast: '#17241C',
  },
  midnight: {
    ...DARK,
    gradient: ['#0B0E22', '#171A3A', '#29275A'],
    page: '#0D1024',
    card: '#1A1E3A',
    border: '#2E3358',
    text: '#F0F1FA',
    muted: '#AEB3D1',
    accent: '#AFA8FF',
    onAccent: '#14123A',
    tint: '#2A2A5A',
    toast: '#484689',
  },
  'rose-quartz': {
    ...DARK,
    gradient: ['#1F1018', '#371A2A', '#52283C'],
    page: '#1C1016',
    card: '#2E1B25',
    border: '#4A2E3C',
    text: '#FBEFF3',
    muted: '#D4B3C0',
    accent: '#F5A9C4',
    onAccent: '#33101F',
    tint: '#4A2536',
    toast: '#764058',
  },
  'deep-ocean': {
    ...DARK,
    gradient: ['#04161F', '#082C3B', '#0C4252'],
    page: '#06171F',
    card: '#0F2833',
    border: '#21434F',
    text: '#EAF6F9',
    muted: '#A3C4CD',
    accent: '#6FD6DE',
    onAccent: '#04252B',
    tint: '#123D49',
    toast: '#1E6070',
  },
};

/** The Session screen at rest, in any theme: almost no light, yet readable. */
export const DIMMED_PALETTE: Palette = {
  ...DARK,
  gradient: ['#000000', '#020203', '#050507'],
  page: '#000000',
  card: '#0A0A0D',
  border: '#1E1E24',
  text: '#8E8E9A',
  muted: '#80808C',
  accent: '#80808C',
  onAccent: '#000000',
  tint: '#0A0A0D',
  toast: '#0A0A0D',
  onToast: '#8E8E9A',
};
