import { StyleSheet } from 'react-native';
import { colors, glows } from '../../../theme/tokens.js';

/** For the cards of figures. Each change of frame renders them all, so they use plain React Native. */
export const cardStyles = StyleSheet.create({
  base: { backgroundColor: colors.cardFill, borderWidth: 1, borderColor: colors.cardBorder },
  highlighted: {
    backgroundColor: colors.cyanFill,
    borderColor: colors.cyanBorder,
    boxShadow: glows.soft,
  },
});
