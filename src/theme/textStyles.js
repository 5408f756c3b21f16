import { StyleSheet } from 'react-native';
import { fontFamilies } from './fonts.js';
import { colors } from './tokens.js';

export const TEXT_TONES = {
  default: { color: colors.text },
  secondary: { color: colors.textSecondary },
  accent: { color: colors.cyan },
  danger: { color: colors.danger },
  success: { color: colors.success },
};

/** The tones and weights as React Native styles, for text that re-renders with every figure. */
export const textStyles = StyleSheet.create({
  ...TEXT_TONES,
  regular: { fontFamily: fontFamilies.regular },
  semibold: { fontFamily: fontFamilies.semibold },
  bold: { fontFamily: fontFamilies.bold },
});
