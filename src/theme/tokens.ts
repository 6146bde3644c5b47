export type ThemeName = 'light' | 'dark';

export interface Palette {
  page: string;
  fill: string;
  outline: string;
  ink: string;
  quiet: string;
  /** A background for `onAccent` text. Its contrast on the dark page is too low for text. */
  accentFill: string;
  onAccent: string;
  accent: string;
  teal: string;
  coral: string;
  yellow: string;
  blue: string;
}

export type ColorToken = keyof Palette;

export const PALETTES: Record<ThemeName, Palette> = {
  dark: {
    page: '#181727',
    fill: '#262748',
    outline: '#34364A',
    ink: '#FFFFFF',
    quiet: '#B0B0C4',
    accentFill: '#5D3EDA',
    onAccent: '#FFFFFF',
    accent: '#A996FF',
    teal: '#2EC4B6',
    coral: '#F46D75',
    yellow: '#F3C44B',
    blue: '#4F9DDE',
  },
  light: {
    page: '#FFFFFF',
    fill: '#ECEEF9',
    outline: '#D4DCF0',
    ink: '#1B1A2E',
    quiet: '#5A5B76',
    accentFill: '#5D3EDA',
    onAccent: '#FFFFFF',
    accent: '#5D3EDA',
    teal: '#0A7369',
    coral: '#BE2F3E',
    yellow: '#855F00',
    blue: '#1D66A8',
  },
};

export const FONT_FAMILIES = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
  /** Poppins has no Greek letters or subscripts. */
  math: 'Inter_500Medium',
} as const;

export const RADII = { control: 16, tile: 20, card: 28 } as const;

export const GUTTER = 16;
export const TOUCH_TARGET = 44;
export const READING_WIDTH = 680;
