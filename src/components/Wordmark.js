import { YStack } from 'tamagui';
import { colors } from '../theme/tokens.js';
import { Body, Detail } from './Text.js';

const LETTER_STYLE = { fontFamily: '$wordmark', fontSize: 28, lineHeight: 38, letterSpacing: 3 };

/** The app's name above its tagline. */
export function Wordmark() {
  return (
    <YStack alignItems="center">
      {/* Native text clips its shadow to its own bounds, so the glow needs padding. */}
      <Body
        role="heading"
        aria-level={1}
        aria-label="Arcbook"
        paddingHorizontal="$4"
        paddingVertical="$1"
        {...LETTER_STYLE}
      >
        ARC
        <Body
          tone="accent"
          textShadowColor={colors.textGlow}
          textShadowOffset={{ width: 0, height: 0 }}
          textShadowRadius={14}
          {...LETTER_STYLE}
        >
          BOOK
        </Body>
      </Body>
      <Detail tone="secondary" letterSpacing={3} textAlign="center">
        EVERY SHOT COUNTED
      </Detail>
    </YStack>
  );
}
