import { StyleSheet } from 'react-native';
import { colors, radii } from '../theme/tokens.js';
import { Icon } from './Icon.js';
import { PlainTouchable } from './PlainTouchable.js';

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});

/** An icon-only button. `label` is its accessible name; other props go to PlainTouchable. */
export function IconButton({ icon, label, color = colors.text, style, ...props }) {
  return (
    <PlainTouchable label={label} style={[styles.button, style]} {...props}>
      <Icon icon={icon} color={color} size={22} />
    </PlainTouchable>
  );
}
