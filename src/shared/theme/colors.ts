const lightColors = {
  background: '#FDFAF5',
  surface: '#FFFFFF',
  surfaceMuted: '#F3EBDD',
  border: '#E9DEC9',
  textPrimary: '#3B2F2F',
  textSecondary: '#6B5D58',
  brand: '#FFE8C4',
  accent: '#8A5A24',
  onAccent: '#FFFFFF',
  edible: '#256B2D',
  edibleFill: '#E1F1DD',
  neutral: '#5A5550',
  neutralFill: '#ECE8E2',
  warning: '#9A4500',
  warningFill: '#FDE6CD',
  danger: '#B3261E',
  dangerFill: '#FBDFDB',
  position: '#1F63C6',
  scrim: 'rgba(26, 18, 18, 0.5)',
  shadow: 'rgba(59, 47, 47, 0.14)',
  // The illustration and viewer colours do not change with the scheme, so that pictures read the same.
  illustrationBackground: '#F7F0E3',
  onIllustration: '#6B5D58',
  viewerBackground: '#120C0C',
  onViewer: '#FBF3E8'
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;
export type ColorScheme = 'light' | 'dark';

const darkColors: ThemeColors = {
  ...lightColors,
  background: '#1A1212',
  surface: '#2E1F1F',
  surfaceMuted: '#3A2726',
  border: '#4A3230',
  textPrimary: '#FBF3E8',
  textSecondary: '#CDB5A8',
  brand: '#452929',
  accent: '#E6C49C',
  onAccent: '#2A1A12',
  edible: '#A5DB9C',
  edibleFill: '#1F3A20',
  neutral: '#D6CEC6',
  neutralFill: '#3D3633',
  warning: '#FFBE7A',
  warningFill: '#4A2C10',
  danger: '#FFB4AB',
  dangerFill: '#5A1D19',
  position: '#82B4FF',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.45)'
};

export const colorsByScheme: Record<ColorScheme, ThemeColors> = {
  light: lightColors,
  dark: darkColors
};

/** Text colour and fill colour of badges and notices. */
export const toneColors = {
  edible: { text: 'edible', fill: 'edibleFill' },
  neutral: { text: 'neutral', fill: 'neutralFill' },
  warning: { text: 'warning', fill: 'warningFill' },
  danger: { text: 'danger', fill: 'dangerFill' },
  brand: { text: 'textPrimary', fill: 'brand' }
} as const satisfies Record<string, { text: ColorName; fill: ColorName }>;

export type Tone = keyof typeof toneColors;
