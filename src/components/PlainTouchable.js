import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../theme/tokens.js';

const styles = StyleSheet.create({
  base: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

/**
 * The base of everything tappable: a 44px Pressable with pressed feedback. Takes a React Native
 * `style` and Pressable props. `label` is the accessible name; it defaults to the text inside.
 */
export function PlainTouchable({ label, role = 'button', isDisabled, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      {...pressableProps}
      style={({ pressed }) => [
        styles.base,
        isDisabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}
