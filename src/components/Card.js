import { YStack } from 'tamagui';
import { glows } from '../theme/tokens.js';
import { Touchable } from './Touchable.js';

const BASE_STYLE = {
  gap: '$2',
  paddingVertical: '$4',
  paddingHorizontal: 18,
  backgroundColor: '$cardFill',
  borderWidth: 1,
  borderColor: '$cardBorder',
  borderRadius: '$card',
};

const HIGHLIGHTED_STYLE = { ...BASE_STYLE, borderColor: '$cyanBorder', boxShadow: glows.soft };

/**
 * A translucent container that takes Tamagui style props. With `onPress` it is a button named
 * `label`, and must contain no other control.
 */
export function Card({ onPress, label, isHighlighted = false, ...props }) {
  const cardStyle = isHighlighted ? HIGHLIGHTED_STYLE : BASE_STYLE;

  if (onPress) {
    return <Touchable label={label} onPress={onPress} {...cardStyle} {...props} />;
  }
  return <YStack {...cardStyle} {...props} />;
}
