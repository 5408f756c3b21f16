/** Plain values for SVG, icons and React Native styles. In Tamagui props they are `$name`. */
export const colors = {
  navy: '#0E1528',
  ink: '#0A0F1A',
  black: '#000000',
  cyan: '#00E0FF',
  blue: '#516CFF',
  graphite: '#2B2E36',
  success: '#00C16A',
  danger: '#F37878',

  text: '#FFFFFF',
  textSecondary: '#9AA3B2',
  textOnCyanFill: '#DFF8FF',
  textOnBlueFill: '#BFC7FF',
  textGlow: 'rgba(0, 224, 255, 0.7)',

  cardFill: 'rgba(255, 255, 255, 0.06)',
  cyanFill: 'rgba(0, 224, 255, 0.12)',
  selectedFill: 'rgba(0, 224, 255, 0.15)',
  blueFill: 'rgba(81, 108, 255, 0.2)',
  dangerFill: '#2C1A27',
  tabBarFill: 'rgba(10, 15, 26, 0.95)',
  scrim: 'rgba(0, 0, 0, 0.7)',

  cardBorder: 'rgba(0, 224, 255, 0.18)',
  cyanBorder: 'rgba(0, 224, 255, 0.35)',
  dangerBorder: 'rgba(243, 120, 120, 0.45)',
  fieldBorder: '#606369',
  divider: 'rgba(255, 255, 255, 0.1)',
};

export const radii = { small: 6, control: 12, card: 18, sheet: 20, round: 999 };

/** A 4px grid: `$4` is 16px. */
export const space = { 0: 0, 0.5: 2, 1: 4, 1.5: 6, 2: 8, 3: 12, 4: 16, 5: 20, 6: 24, 7: 28, 8: 32 };

export const sizes = { touchTarget: 44, field: 52, button: 54, phoneWidth: 448 };

/** Values for the `boxShadow` style. */
export const glows = {
  soft: '0px 0px 20px rgba(0, 224, 255, 0.22)',
  strong: '0px 0px 10px rgba(0, 224, 255, 0.7)',
  danger: '0px 0px 20px rgba(243, 120, 120, 0.22)',
};
