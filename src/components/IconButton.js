import { colors } from '../theme/tokens.js';
import { Touchable } from './Touchable.js';

/** An icon-only button. `label` is its accessible name; other props go to Touchable. */
export function IconButton({ icon: Icon, label, color = colors.text, ...props }) {
  return (
    <Touchable
      label={label}
      alignItems="center"
      justifyContent="center"
      borderRadius="$round"
      {...props}
    >
      <Icon aria-hidden color={color} size={22} />
    </Touchable>
  );
}
