import { fontFamilies } from './fonts.js';
import { colors } from './tokens.js';

export const navigationTheme = {
  dark: true,
  colors: {
    primary: colors.cyan,
    background: colors.ink,
    card: colors.navy,
    text: colors.text,
    border: colors.divider,
    notification: colors.cyan,
  },
  fonts: {
    regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
    medium: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
    bold: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
    heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
  },
};
