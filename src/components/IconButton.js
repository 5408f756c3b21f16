import { colors } from '../theme/tokens.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** An icon-only button. `label` is its accessible name; other props go to Touchable. */
export function IconButton({ icon, label, color = colors.text, ...props }) {
  return (
    <Touchable
      label={label}
      alignItems="center"
      justifyContent="center"
      borderRadius="$round"
      {...props}
    >
      <Icon icon={icon} color={color} size={22} />
    </Touchable>
  );
}
