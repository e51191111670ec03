/** Fills that carry white text at 4.5:1 or better, the same in light and dark. */
export const solid = {
  green: '#15803d',
  blue: '#1d4ed8',
  amber: '#b45309',
  orange: '#c2410c',
  red: '#b91c1c',
  grey: '#6b6b6b',
} as const;
export type Solid = keyof typeof solid;

const light = {
  page: '#e8e8e8',
  card: '#fafafa',
  surface: '#f2f2f2',
  fill: '#e3e3e3',
  input: '#ffffff',
  border: '#d4d4d4',
  /** The edge of a control, at 3:1 against a card. */
  edge: '#8f8f8f',
  text: '#404040',
  muted: '#5f5f5f',
  onSolid: '#ffffff',
  brand: '#166f37',
  danger: '#b42323',
  warning: '#92400e',
  info: '#1d4ed8',
  brandWash: '#dcfce7',
  dangerWash: '#fef2f2',
  warningWash: '#fef3c7',
  infoWash: '#dbeafe',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#1c1c1c',
  card: '#262626',
  surface: '#2e2e2e',
  fill: '#3a3a3a',
  input: '#2f2f2f',
  border: '#404040',
  edge: '#777777',
  text: '#e0e0e0',
  muted: '#adadad',
  onSolid: '#ffffff',
  brand: '#4ade80',
  danger: '#f98080',
  warning: '#fbbf24',
  info: '#93c5fd',
  brandWash: '#173a25',
  dangerWash: '#421d1d',
  warningWash: '#3d2e10',
  infoWash: '#1c2c4d',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const palettes = { light, dark };

/** The palette's colours for text and icons. */
export type Ink = 'text' | 'muted' | 'onSolid' | 'brand' | 'danger' | 'warning' | 'info';

/** The inks that have a wash to stand on. */
export type Accent = 'brand' | 'danger' | 'warning' | 'info';
