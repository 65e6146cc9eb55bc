export type Tone = 'brand' | 'warning' | 'violet' | 'info' | 'success' | 'danger' | 'neutral';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof spacing;

export const radius = { pill: 12, control: 16, card: 20, sheet: 24, round: 999 } as const;

export const sizes = { control: 52, touchTarget: 48 } as const;

export const typography = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  subheading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  tab: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const;

export const gradients = {
  brand: ['#B5140C', '#E0301E'],
  /** Too light for white text; use it under icons only. */
  icon: ['#DA1C12', '#FF6B6B'],
} as const;

const fixedColors = {
  brand: '#DA1C12',
  onBrand: '#FFFFFF',
  onBrandFill: 'rgba(255, 255, 255, 0.2)',
  onBrandShade: 'rgba(0, 0, 0, 0.2)',
  countBadge: '#FF9500',
  plate: '#FFD84D',
  onBright: '#111111',
  positive: '#1FA046',
  mapPin: '#374151',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  viewerBackground: '#000000',
};

export const lightTheme = {
  isDark: false,
  colors: {
    ...fixedColors,
    background: '#F6F6F8',
    surface: '#FFFFFF',
    raisedSurface: '#FFFFFF',
    border: '#E5E7EB',
    inputBorder: '#C4C9D2',
    text: '#111111',
    mutedText: '#5B6270',
    chartSeries: '#DA1C12',
    chartSeriesMuted: '#F3B6B3',
    rating: '#D97706',
  },
  tones: {
    brand: { text: '#C4160D', fill: '#FFF1F0' },
    warning: { text: '#8F5200', fill: '#FFF2DC' },
    violet: { text: '#5136C2', fill: '#EFEBFF' },
    info: { text: '#0B5CB8', fill: '#E6F1FF' },
    success: { text: '#14702F', fill: '#E3F7E9' },
    danger: { text: '#B5140C', fill: '#FFE9E7' },
    neutral: { text: '#4B5563', fill: '#EEF0F3' },
  } satisfies Record<Tone, { text: string; fill: string }>,
  shadows: {
    card: '0 2px 8px rgba(181, 20, 12, 0.06)',
    button: '0 4px 10px rgba(218, 28, 18, 0.25)',
    raised: '0 1px 3px rgba(0, 0, 0, 0.2)',
    panel: '0 -4px 12px rgba(0, 0, 0, 0.12)',
  },
};

export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...fixedColors,
    background: '#111113',
    surface: '#1D1D21',
    raisedSurface: '#3B3C44',
    border: '#2F3036',
    inputBorder: '#4A4C55',
    text: '#F5F5F6',
    mutedText: '#A4A9B4',
    chartSeries: '#FF6B5E',
    chartSeriesMuted: '#A05550',
    rating: '#FFC466',
  },
  tones: {
    brand: { text: '#FF8A80', fill: '#3A1714' },
    warning: { text: '#FFC466', fill: '#3A2A0C' },
    violet: { text: '#BDAEFF', fill: '#271F4D' },
    info: { text: '#8CC0FF', fill: '#12294A' },
    success: { text: '#74DC94', fill: '#12321C' },
    danger: { text: '#FF9B93', fill: '#421613' },
    neutral: { text: '#C5C9D2', fill: '#2A2B31' },
  },
  shadows: { ...lightTheme.shadows, card: '0 2px 8px rgba(0, 0, 0, 0.3)' },
};
