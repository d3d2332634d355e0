export const COLORS = {
  ground: '#07100c',
  panel: '#0d1c15',
  rule: '#1f4433',
  edge: '#3f7d60',
  mint: '#5cf2a6',
  foam: '#e8fff3',
  sage: '#7fae96',
  amber: '#ffc24b',
  coral: '#ff7a6b',
} as const;

export type Color = keyof typeof COLORS;

export const FONT_FAMILY = 'VT323_400Regular';

export const FONT_SIZES = {
  small: 18,
  body: 20,
  action: 22,
  name: 24,
  figure: 32,
  title: 40,
  hero: 56,
} as const;

export type FontSize = keyof typeof FONT_SIZES;

export const MAX_FONT_SCALE = 2;

export const SIZES = { outline: 2, gutter: 16, target: 44, control: 48, content: 640 } as const;
