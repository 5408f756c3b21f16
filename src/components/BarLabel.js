import { memo } from 'react';
import { Text } from 'react-native';
import { fontFamilies } from '../theme/fonts.js';

/** A single-line label for an equal-width cell. It shrinks to fit at large font scales. */
export const BarLabel = memo(function BarLabel({ color, fontSize, children }) {
  return (
    <Text
      adjustsFontSizeToFit
      numberOfLines={1}
      maxFontSizeMultiplier={1.4}
      style={{ color, fontSize, fontFamily: fontFamilies.semibold }}
    >
      {children}
    </Text>
  );
});
