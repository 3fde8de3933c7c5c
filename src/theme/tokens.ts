export const colors = {
  textPrimary: '#212121',
  textSecondary: '#586174',
  textInverse: '#FFFFFF',
  placeholder: '#6B7488',
  accent: '#62709C',
  accentPressed: '#4F5C84',
  accentLight: '#A8B6E2',
  background: '#F2F4F9',
  surface: '#FFFFFF',
  surfaceMuted: '#F5F7FC',
  surfaceTranslucent: 'rgba(255, 255, 255, 0.68)',
  surfaceInverse: '#262E4C',
  divider: '#E6EDF5',
  inputBorder: '#D3DCE8',
  /** Chevrons and outlines of unchecked controls: 3:1 on white. Not for text. */
  outline: '#7D879C',
  track: 'rgba(200, 213, 226, 0.45)',
  scrim: 'rgba(20, 24, 36, 0.6)',
} as const;

/** `text` has a contrast of 4.5:1 on white, on `tint` and on the gradient. `fill` is for shapes only. */
export const tones = {
  neutral: { text: colors.textSecondary, fill: '#98A2B7', tint: '#F3F5FA' },
  accent: { text: colors.accentPressed, fill: colors.accent, tint: '#EDEFF6' },
  positive: { text: '#0B6E47', fill: '#1FA971', tint: '#E6F6EF' },
  negative: { text: '#B42329', fill: '#E5484D', tint: '#FCEBEB' },
  warning: { text: '#7A5200', fill: '#F2A900', tint: '#FDF4DE' },
  info: { text: '#2F4FBF', fill: '#3E63DD', tint: '#EAEEFB' },
  tax: { text: '#6B3FAE', fill: '#9A6DD7', tint: '#F3EDFA' },
} as const;

export type Tone = keyof typeof tones;

export interface Palette {
  text: string;
  fill: string;
  tint: string;
}

/** One fixed palette for each asset type, in monograms and allocation charts. */
export const categoryPalettes = {
  share: tones.info,
  etf: { text: '#0F6479', fill: '#1C93B5', tint: '#E4F2F6' },
  fund: { text: '#7A5200', fill: '#C98A2C', tint: '#F9F1E6' },
  crypto: { text: '#8F3B4C', fill: '#AD5767', tint: '#F6ECEE' },
  cash: tones.neutral,
} as const satisfies Record<string, Palette>;

export type Category = keyof typeof categoryPalettes;

export const screenGradient = {
  colors: [colors.background, '#E0EDF4', '#F5F7FF'],
  locations: [0.03, 0.57, 0.99],
  start: { x: 0.15, y: 0 },
  end: { x: 0.85, y: 1 },
} as const;

/** Fades the content that scrolls under the tab bar, so that white cards do not merge with it. */
export const tabBarGradient = {
  colors: ['#EEF2FB00', '#EEF2FBE6', '#EEF2FB'],
  locations: [0, 0.5, 1],
} as const;

export const heroLightColors = { aqua: '#9DE7F2', mint: '#8CE8C8', sky: '#B1E0F9' } as const;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export type Spacing = keyof typeof spacing;

export const radii = { xs: 8, sm: 12, md: 16, lg: 20, xl: 26, full: 999 } as const;

export const shadows = {
  tile: '0px 3px 8px rgba(48, 69, 62, 0.05)',
  card: '0px 4px 10px rgba(48, 69, 62, 0.08)',
  floating: '0px 8px 24px rgba(48, 69, 62, 0.16)',
} as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  screenMargin: 16,
  tabBarHeight: 64,
  /** Distance between the tab bar and the bottom safe area. */
  tabBarOffset: 8,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.45 } as const;

export const durationsMs = { toggle: 160, expand: 180, fade: 190, slide: 260 } as const;
