export type Tone = 'blue' | 'amber' | 'green' | 'purple' | 'red' | 'neutral';

export interface ToneColors {
  icon: string;
  /** The tint behind an icon or a notice. */
  fill: string;
  /** At least 4.5:1 on `fill`, a card and the screen background. */
  text: string;
}

export interface Theme {
  isDark: boolean;
  background: string;
  card: string;
  controlFill: string;
  /** The raised part of a control, such as the selected segment. */
  controlThumb: string;
  border: string;
  /** The outline of an unchecked control; at least 3:1 on a card. */
  controlBorder: string;
  text: string;
  textSecondary: string;
  accent: string;
  /** The fill of primary buttons and checked controls. */
  primary: string;
  destructive: string;
  /** Text and icons on `primary` and `destructive`. */
  onPrimary: string;
  scrim: string;
  /** The background of a search match. */
  highlight: string;
  tones: Record<Tone, ToneColors>;
}

export const BRAND_GRADIENT = ['#3b82f6', '#1d4ed8'] as const;

export const TOAST_SHADOW = '0 4px 16px rgba(0, 0, 0, 0.2)';

export const LIGHT_THEME: Theme = {
  isDark: false,
  background: '#f8f9fa',
  card: '#ffffff',
  controlFill: '#eef0f3',
  controlThumb: '#ffffff',
  border: '#e5e7eb',
  controlBorder: '#858b94',
  text: '#11181c',
  textSecondary: '#666666',
  accent: '#2563eb',
  primary: '#2563eb',
  destructive: '#dc2626',
  onPrimary: '#ffffff',
  scrim: 'rgba(0, 0, 0, 0.4)',
  highlight: '#fde9a8',
  tones: {
    blue: { icon: '#2563eb', fill: '#e3ebfd', text: '#1d56d8' },
    amber: { icon: '#f59e0b', fill: '#fef3df', text: '#92560a' },
    green: { icon: '#22c55e', fill: '#e2f7ea', text: '#15713a' },
    purple: { icon: '#af52de', fill: '#f5e9fb', text: '#842db0' },
    red: { icon: '#ef4444', fill: '#fde8e8', text: '#c01d1d' },
    neutral: { icon: '#666666', fill: '#eef0f3', text: '#52575e' },
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  background: '#151718',
  card: '#1f1f1f',
  controlFill: '#2a2a2a',
  controlThumb: '#48484a',
  border: '#333333',
  controlBorder: '#767c82',
  text: '#ecedee',
  textSecondary: '#9ba1a6',
  accent: '#3b82f6',
  primary: '#2563eb',
  destructive: '#dc2626',
  onPrimary: '#ffffff',
  scrim: 'rgba(0, 0, 0, 0.6)',
  highlight: '#5c4513',
  tones: {
    blue: { icon: '#3b82f6', fill: '#232f45', text: '#6ea8fa' },
    amber: { icon: '#f59e0b', fill: '#3d311c', text: '#fbbf4d' },
    green: { icon: '#22c55e', fill: '#1f3828', text: '#5ddb8b' },
    purple: { icon: '#bf6ce8', fill: '#36273e', text: '#d49af2' },
    red: { icon: '#ef4444', fill: '#3f2525', text: '#f98b8b' },
    neutral: { icon: '#9ba1a6', fill: '#2a2a2a', text: '#b4b9bd' },
  },
};
