import { StyleSheet } from 'react-native';

// Android ignores `fontWeight` for fonts loaded at run time, so each weight is its own family.
export const FONT_WEIGHTS = StyleSheet.create({
  regular: { fontFamily: 'Inter_400Regular' },
  medium: { fontFamily: 'Inter_500Medium' },
  semibold: { fontFamily: 'Inter_600SemiBold' },
  bold: { fontFamily: 'Inter_700Bold' },
});

export const TEXT_VARIANTS = StyleSheet.create({
  largeTitle: { ...FONT_WEIGHTS.bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.7 },
  title: { ...FONT_WEIGHTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  smallTitle: { ...FONT_WEIGHTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  row: { ...FONT_WEIGHTS.medium, fontSize: 19, lineHeight: 25 },
  headline: { ...FONT_WEIGHTS.semibold, fontSize: 17, lineHeight: 22 },
  body: { ...FONT_WEIGHTS.regular, fontSize: 17, lineHeight: 22 },
  button: { ...FONT_WEIGHTS.medium, fontSize: 16, lineHeight: 21 },
  subhead: { ...FONT_WEIGHTS.regular, fontSize: 15, lineHeight: 20 },
  caption: { ...FONT_WEIGHTS.regular, fontSize: 13, lineHeight: 18 },
  mono: { fontFamily: 'JetBrainsMono_700Bold', fontSize: 17, lineHeight: 22 },
  monoCaption: { fontFamily: 'JetBrainsMono_400Regular', fontSize: 13, lineHeight: 18 },
});

export type FontWeight = keyof typeof FONT_WEIGHTS;
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The largest system text scale that lists and forms follow. */
export const MAX_CONTENT_FONT_SCALE = 2;
/** The largest system text scale for text in a bar or a button of fixed height. */
export const MAX_BAR_FONT_SCALE = 1.2;
