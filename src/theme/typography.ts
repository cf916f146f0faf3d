import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  semiBold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
  black: 'Nunito_900Black',
} as const;

function createTextStyle(weight: keyof typeof FONT_FAMILIES, fontSize: number): TextStyle {
  return { fontFamily: FONT_FAMILIES[weight], fontSize, includeFontPadding: false };
}

export const TEXT_STYLES = {
  timer: createTextStyle('black', 70),
  display: createTextStyle('black', 32),
  title: createTextStyle('black', 28),
  heading: createTextStyle('black', 22),
  value: createTextStyle('black', 19),
  section: createTextStyle('extraBold', 18),
  button: createTextStyle('extraBold', 17),
  input: createTextStyle('semiBold', 17),
  label: createTextStyle('extraBold', 15),
  body: createTextStyle('semiBold', 15),
  control: createTextStyle('extraBold', 14),
  caption: createTextStyle('bold', 13),
  tag: createTextStyle('extraBold', 12),
  micro: createTextStyle('extraBold', 11),
};

export type TextVariant = keyof typeof TEXT_STYLES;
