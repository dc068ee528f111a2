export const LIGHT_COLORS = {
  background: '#F4F6F5',
  surface: '#FFFFFF',
  surfaceMuted: '#E9EEEC',
  border: '#DFE5E2',
  text: '#14211E',
  textSecondary: '#55645F',
  primary: '#0E6B5C',
  onPrimary: '#FFFFFF',
  primarySubtle: '#DDEFEA',
  warning: '#8A5200',
  warningSubtle: '#FBEED5',
  danger: '#B3261E',
  dangerSubtle: '#FCE9E7',
  info: '#35549E',
  infoSubtle: '#E4EAF9',
  violet: '#6B459B',
  violetSubtle: '#EFE7F8',
  selectedSegment: '#FFFFFF',
  switchThumb: '#FFFFFF',
  switchTrack: '#CBD4D0',
  scrim: 'rgba(13, 19, 18, 0.45)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0D1312',
  surface: '#171F1D',
  surfaceMuted: '#222C29',
  border: '#2A3532',
  text: '#EAF0EE',
  textSecondary: '#9DADA8',
  primary: '#6FD3BD',
  onPrimary: '#06231D',
  primarySubtle: '#14362F',
  warning: '#F0BE6A',
  warningSubtle: '#392B12',
  danger: '#FFA59C',
  dangerSubtle: '#401B18',
  info: '#A9BFF7',
  infoSubtle: '#1D2947',
  violet: '#CDB2F0',
  violetSubtle: '#2F2342',
  selectedSegment: '#3A4743',
  switchThumb: '#FFFFFF',
  switchTrack: '#3A4743',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export type Tone = 'neutral' | 'primary' | 'info' | 'warning' | 'danger' | 'violet';

/** Foreground and background pairs with a contrast above 4.5:1 in both appearances. */
export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primarySubtle' },
  info: { foreground: 'info', background: 'infoSubtle' },
  warning: { foreground: 'warning', background: 'warningSubtle' },
  danger: { foreground: 'danger', background: 'dangerSubtle' },
  violet: { foreground: 'violet', background: 'violetSubtle' },
};
