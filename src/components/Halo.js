import { useId } from 'react';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { YStack } from 'tamagui';
import { colors } from '../theme/tokens.js';

/** The faint radial gradient at the top of a Backdrop. */
export function Halo() {
  const gradientId = useId();

  return (
    <YStack aria-hidden position="absolute" top={0} left={0} right={0} height="60%">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx={50} cy={15} r={80} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={colors.cyan} stopOpacity={0.08} />
            <Stop offset={0.5} stopColor={colors.cyan} stopOpacity={0.03} />
            <Stop offset={1} stopColor={colors.cyan} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </YStack>
  );
}
