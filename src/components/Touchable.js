import { Pressable, StyleSheet } from 'react-native';
import { usePropsAndStyle } from 'tamagui';

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

/**
 * The base of everything tappable: a 44px Pressable with pressed feedback. Takes Tamagui style
 * props and Pressable props. `label` is the accessible name; it defaults to the text inside.
 */
export function Touchable({ label, role = 'button', isDisabled, testID, children, ...props }) {
  const [pressableProps, style] = usePropsAndStyle(
    { minHeight: '$touchTarget', minWidth: '$touchTarget', ...props },
    { resolveValues: 'value' },
  );

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      testID={testID}
      {...pressableProps}
      style={({ pressed }) => [isDisabled && styles.disabled, style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}
