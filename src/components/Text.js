import { styled, Text } from 'tamagui';
import { TEXT_TONES } from '../theme/textStyles.js';

/**
 * Body text, and the base of the other text styles. All take `tone`, `weight` (use it instead of
 * `fontWeight`) and Tamagui style props.
 */
export const Body = styled(Text, {
  color: '$text',
  fontFamily: '$body',
  fontSize: 14,
  lineHeight: 20,
  fontVariant: ['tabular-nums'],
  textAlign: 'left',
  variants: {
    // Inter's tabular figures also widen the hyphen, so names and sentences opt out.
    isProportional: { true: { fontVariant: ['proportional-nums'] } },
    tone: TEXT_TONES,
    weight: {
      regular: { fontFamily: '$body' },
      semibold: { fontFamily: '$semibold' },
      bold: { fontFamily: '$bold' },
    },
  },
});

export const Title = styled(Body, {
  role: 'heading',
  'aria-level': 1,
  weight: 'semibold',
  fontSize: 22,
  lineHeight: 28,
  letterSpacing: -0.3,
});

export const SectionHeading = styled(Body, {
  role: 'heading',
  'aria-level': 2,
  weight: 'bold',
  isProportional: true,
  letterSpacing: 1,
  textTransform: 'uppercase',
});

export const CardTitle = styled(Body, { weight: 'semibold', fontSize: 16, lineHeight: 22 });

export const Detail = styled(Body, { fontSize: 12, lineHeight: 16 });
