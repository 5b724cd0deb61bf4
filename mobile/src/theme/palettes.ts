export type Tone = 'neutral' | 'success' | 'warning' | 'danger' | 'info';

export interface ToneColors {
  /** Bars and other marks that carry no text. */
  fill: string;
  text: string;
  background: string;
  /** Tiles and buttons, with `onSolid` text. */
  solid: string;
  onSolid: string;
}

export interface Colors {
  background: string;
  surface: string;
  surfaceMuted: string;
  surfaceInverse: string;
  border: string;
  /** The outline of a control that has no other visible boundary. */
  borderStrong: string;
  backdrop: string;
  textPrimary: string;
  textSecondary: string;
  textInverse: string;
  primary: string;
  onPrimary: string;
  primaryInverse: string;
}

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
}

export const brandColors = { green: '#0a7f57', amber: '#f5b84f', white: '#ffffff' } as const;

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    background: '#eef2f0',
    surface: '#ffffff',
    surfaceMuted: '#f3f6f4',
    surfaceInverse: '#18211d',
    border: '#e3e9e6',
    borderStrong: '#848e89',
    backdrop: '#0b120f73',
    textPrimary: '#18211d',
    textSecondary: '#59635e',
    textInverse: '#eef1f0',
    primary: '#0a7f57',
    onPrimary: '#ffffff',
    primaryInverse: '#44c391',
  },
  tones: {
    neutral: {
      fill: '#848e89',
      text: '#59635e',
      background: '#f3f6f4',
      solid: '#59635e',
      onSolid: '#ffffff',
    },
    success: {
      fill: '#0a7f57',
      text: '#0a6f4d',
      background: '#e6f4ed',
      solid: '#0a7f57',
      onSolid: '#ffffff',
    },
    warning: {
      fill: '#c77700',
      text: '#8a5200',
      background: '#fdf0d9',
      solid: '#f5b84f',
      onSolid: '#18211d',
    },
    danger: {
      fill: '#d23b30',
      text: '#b3261e',
      background: '#fce8e6',
      solid: '#d23b30',
      onSolid: '#ffffff',
    },
    info: {
      fill: '#1f5fa8',
      text: '#1f5fa8',
      background: '#e5effa',
      solid: '#1f5fa8',
      onSolid: '#ffffff',
    },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#14171a',
    surface: '#1b2023',
    surfaceMuted: '#232a2d',
    surfaceInverse: '#eef1f0',
    border: '#2c3338',
    borderStrong: '#77817d',
    backdrop: '#000000a6',
    textPrimary: '#eef1f0',
    textSecondary: '#a8b0ad',
    textInverse: '#18211d',
    primary: '#44c391',
    onPrimary: '#0b1f17',
    primaryInverse: '#0a6f4d',
  },
  tones: {
    neutral: {
      fill: '#77817d',
      text: '#a8b0ad',
      background: '#232a2d',
      solid: '#a8b0ad',
      onSolid: '#14171a',
    },
    success: {
      fill: '#44c391',
      text: '#44c391',
      background: '#163528',
      solid: '#44c391',
      onSolid: '#0b1f17',
    },
    warning: {
      fill: '#f5b84f',
      text: '#f5b84f',
      background: '#3a2c10',
      solid: '#f5b84f',
      onSolid: '#14171a',
    },
    danger: {
      fill: '#ff8f85',
      text: '#ff8f85',
      background: '#42201d',
      solid: '#ff8f85',
      onSolid: '#14171a',
    },
    info: {
      fill: '#8dbcf5',
      text: '#8dbcf5',
      background: '#182b42',
      solid: '#8dbcf5',
      onSolid: '#14171a',
    },
  },
};
