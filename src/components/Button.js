import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { XStack } from 'tamagui';
import { colors, glows, radii } from '../theme/tokens.js';
import { Icon } from './Icon.js';
import { Body } from './Text.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  primary: { color: colors.ink, frameStyle: { backgroundColor: '$cyan', boxShadow: glows.soft } },
  secondary: {
    color: colors.cyan,
    frameStyle: { backgroundColor: '$cardFill', borderWidth: 1, borderColor: '$cyanBorder' },
  },
  danger: {
    color: colors.danger,
    frameStyle: { backgroundColor: '$dangerFill', borderWidth: 1, borderColor: '$dangerBorder' },
  },
};

const GRADIENT = (
  <LinearGradient
    colors={[colors.cyan, colors.blue]}
    start={{ x: 0, y: 0.5 }}
    end={{ x: 1, y: 0.5 }}
    style={[StyleSheet.absoluteFill, { borderRadius: radii.control }]}
  />
);

/**
 * `variant` is primary, secondary or danger, and `icon` is a lucide component. `isBusy` shows a
 * spinner and ignores presses. Other props go to Touchable.
 */
export const Button = memo(function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  isCompact = false,
  ...props
}) {
  const { color, frameStyle } = VARIANTS[variant];

  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      justifyContent="center"
      minHeight={isCompact ? '$touchTarget' : '$button'}
      paddingHorizontal={isCompact ? '$3' : '$4'}
      paddingVertical="$2"
      borderRadius="$control"
      {...frameStyle}
      {...props}
    >
      {variant === 'primary' ? GRADIENT : null}
      <XStack alignItems="center" justifyContent="center" gap="$2">
        {isBusy ? <ActivityIndicator aria-hidden color={color} /> : null}
        {icon && !isBusy ? <Icon icon={icon} color={color} size={18} strokeWidth={2.5} /> : null}
        <Body
          isProportional
          weight="bold"
          color={color}
          fontSize={isCompact ? 13 : 15}
          letterSpacing={0.6}
          textAlign="center"
          textTransform="uppercase"
          flexShrink={1}
        >
          {label}
        </Body>
      </XStack>
    </Touchable>
  );
});
