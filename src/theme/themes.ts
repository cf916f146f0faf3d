import type { ThemeName } from '@/lib/records';

/** `#RRGGBB` or `#RRGGBBAA`. */
export type Color = `#${string}`;

export type Gradient = readonly [Color, Color];

const PLAYFUL_COLORS = {
  background: '#E9EAFB',
  surface: '#FFFFFF',
  surfaceInset: '#F3F2FC',
  border: '#E4E2F5',
  /** The outline of a control, with 3:1 contrast on surfaces. */
  outline: '#8B88AB',
  text: '#191536',
  textSubdued: '#57547A',
  primary: '#5F45D8',
  primaryContainer: '#EBE6FD',
  onPrimary: '#FFFFFF',
  onHero: '#FFFFFF',
  minutes: '#C81E4E',
  questions: '#08738A',
  streak: '#B8480A',
  success: '#0B7A55',
  danger: '#C9252D',
  longBreak: '#2558D0',
  scrim: '#0B0A20',
} as const;

export type ColorName = keyof typeof PLAYFUL_COLORS;

export type Theme = {
  name: ThemeName;
  /** A dark theme draws glow in place of shadow. */
  isDark: boolean;
  colors: Record<ColorName, Color>;
  gradients: Record<'button' | 'hero' | 'minutes' | 'questions' | 'streak' | 'shortBreak' | 'longBreak', Gradient>;
  /** The background's radial gradients; `x` and `y` are fractions of the screen. */
  mesh: readonly { color: Color; x: number; y: number }[];
  /** Indexed by `Subject.colorIndex`. For fills and icons, not for text. */
  subjectColors: readonly Color[];
  shadows: Record<'card' | 'button' | 'floating', string>;
};

export const THEMES: Record<ThemeName, Theme> = {
  playful: {
    name: 'playful',
    isDark: false,
    colors: PLAYFUL_COLORS,
    gradients: {
      button: ['#7657EE', '#5238C9'],
      hero: ['#4B34BC', '#7A55EC'],
      minutes: ['#FF7A8A', '#E8305F'],
      questions: ['#35D6D0', '#0B9BB5'],
      streak: ['#FFB938', '#F9701A'],
      shortBreak: ['#45DBA2', '#0FA573'],
      longBreak: ['#74A9FF', '#3B6FF0'],
    },
    mesh: [
      { color: '#FCE3EE', x: 0, y: 0 },
      { color: '#D9CCFB', x: 1, y: 0.04 },
      { color: '#CDEBFA', x: 1, y: 1 },
    ],
    subjectColors: [
      '#3B6FF0',
      '#E8305F',
      '#0FA573',
      '#E98A0B',
      '#8B5CF6',
      '#0B9BB5',
      '#D63FB5',
      '#6A9E12',
      '#E2571E',
      '#4F46C8',
      '#A4692F',
      '#5C7394',
    ],
    shadows: { card: '0 6px 18px #5F45D814', button: '0 6px 16px #5F45D840', floating: '0 8px 24px #19153629' },
  },
  neon: {
    name: 'neon',
    isDark: true,
    colors: {
      background: '#090A1A',
      surface: '#14162E',
      surfaceInset: '#1E2142',
      border: '#2B2F5A',
      outline: '#6E72A3',
      text: '#F4F3FF',
      textSubdued: '#A6A8D0',
      primary: '#B69CFF',
      primaryContainer: '#2A2358',
      onPrimary: '#0B0A20',
      onHero: '#FFFFFF',
      minutes: '#FF7AB4',
      questions: '#45E6F5',
      streak: '#FFBE45',
      success: '#4BF0A8',
      danger: '#FF7A85',
      longBreak: '#8AB1FF',
      scrim: '#000000',
    },
    gradients: {
      button: ['#3DF0F0', '#B18CFF'],
      hero: ['#1B1650', '#35157A'],
      minutes: ['#FF8AC2', '#FF3D8F'],
      questions: ['#7DFFF0', '#17D4F0'],
      streak: ['#FFE04D', '#FF9A1F'],
      shortBreak: ['#A3FFCF', '#2BE596'],
      longBreak: ['#A5C8FF', '#5C8DFF'],
    },
    mesh: [
      { color: '#2A1660', x: 1, y: 0 },
      { color: '#062F42', x: 0, y: 1 },
    ],
    subjectColors: [
      '#6C9BFF',
      '#FF6BA8',
      '#4BF0A8',
      '#FFBE45',
      '#B69CFF',
      '#45E6F5',
      '#F58AF0',
      '#BDEB55',
      '#FF9163',
      '#8E8CFF',
      '#E0B486',
      '#A3BAD9',
    ],
    shadows: { card: '0 0 0 #00000000', button: '0 0 20px #3DF0F040', floating: '0 8px 24px #00000066' },
  },
};

/** `color` must be opaque; `opacity` is within 0..1. */
export function applyOpacity(color: Color, opacity: number): Color {
  return `${color}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')}`;
}

export function getSubjectColor(theme: Theme, colorIndex: number): Color {
  return theme.subjectColors[colorIndex] ?? theme.colors.primary;
}

/** A token's name, or a value taken from the theme such as a subject's color. */
export type ThemeColor = ColorName | Color;

function isColorName(color: ThemeColor): color is ColorName {
  return !color.startsWith('#');
}

export function resolveColor(theme: Theme, color: ThemeColor): Color {
  return isColorName(color) ? theme.colors[color] : color;
}
