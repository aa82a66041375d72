/** A semantic colour. Each tone has a foreground, `palette[tone]`, and a tint that it is legible on. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'highlight' | 'neutral';

export type ForegroundColor = Tone | 'text' | 'secondaryText' | 'onFilled' | 'onHeaderSecondary';

export interface Palette extends Record<ForegroundColor, string> {
  isDark: boolean;
  background: string;
  surface: string;
  muted: string;
  border: string;
  /** Filled controls. Their content is `onFilled`, as is the header's. */
  filled: string;
  filledDeep: string;
  filledDanger: string;
  headerGradient: readonly [string, string];
  headerControl: string;
  inverseSurface: string;
  scrim: string;
  tints: Record<Tone, string>;
}

const sharedColors = {
  filled: '#2563EB',
  filledDeep: '#1E40AF',
  filledDanger: '#B91C1C',
  onFilled: '#FFFFFF',
  onHeaderSecondary: '#EFF6FF',
  headerControl: 'rgba(255, 255, 255, 0.18)',
};

export const lightPalette: Palette = {
  ...sharedColors,
  isDark: false,
  background: '#F9FAFB',
  surface: '#FFFFFF',
  muted: '#F3F4F6',
  border: '#E5E7EB',
  text: '#111827',
  secondaryText: '#5B6472',
  headerGradient: ['#2563EB', '#1E40AF'],
  inverseSurface: '#111827',
  scrim: 'rgba(15, 23, 42, 0.5)',
  accent: '#2563EB',
  success: '#047857',
  warning: '#B45309',
  danger: '#B91C1C',
  highlight: '#6D28D9',
  neutral: '#5B6472',
  tints: {
    accent: '#EFF6FF',
    success: '#ECFDF5',
    warning: '#FFFBEB',
    danger: '#FEF2F2',
    highlight: '#F5F3FF',
    neutral: '#F3F4F6',
  },
};

export const darkPalette: Palette = {
  ...sharedColors,
  isDark: true,
  background: '#0F172A',
  surface: '#1E293B',
  muted: '#273449',
  border: '#334155',
  text: '#F8FAFC',
  secondaryText: '#A3B1C6',
  headerGradient: ['#1E3A8A', '#172554'],
  inverseSurface: '#334155',
  scrim: 'rgba(2, 6, 23, 0.7)',
  accent: '#60A5FA',
  success: '#34D399',
  warning: '#FBBF24',
  danger: '#FCA5A5',
  highlight: '#C4B5FD',
  neutral: '#A3B1C6',
  tints: {
    accent: '#172B52',
    success: '#0B3B32',
    warning: '#3D2A0A',
    danger: '#451A1F',
    highlight: '#2E2358',
    neutral: '#273449',
  },
};
