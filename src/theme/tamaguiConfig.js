import { createFont, createTamagui, createTokens } from 'tamagui';
import { fontFamilies } from './fonts.js';
import { colors, radii, sizes, space } from './tokens.js';

function createSingleWeightFont(family) {
  return createFont({ family, size: { true: 14 }, lineHeight: { true: 20 } });
}

export const tamaguiConfig = createTamagui({
  // Tamagui requires a `true` key, the default value, in each numeric token group.
  tokens: createTokens({
    color: colors,
    radius: { ...radii, true: radii.control },
    size: { ...sizes, true: sizes.touchTarget },
    space: { ...space, true: space[4] },
    zIndex: { true: 0 },
  }),
  themes: { dark: { background: colors.navy, color: colors.text } },
  fonts: {
    body: createSingleWeightFont(fontFamilies.regular),
    semibold: createSingleWeightFont(fontFamilies.semibold),
    bold: createSingleWeightFont(fontFamilies.bold),
    wordmark: createSingleWeightFont(fontFamilies.wordmark),
  },
  media: { wide: { minWidth: 769 } },
  settings: {
    defaultFont: 'body',
    defaultPosition: 'relative',
    disableSSR: true,
    styleCompat: 'react-native',
  },
});
