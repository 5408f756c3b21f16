import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { YStack } from 'tamagui';
import { colors } from '../theme/tokens.js';
import { Card } from './Card.js';
import { Icon } from './Icon.js';
import { CardTitle, Detail } from './Text.js';

/**
 * A card row with optional `left` and `right` elements. With `onPress` it shows `actionIcon`, and
 * `left` and `right` must contain no control. Other props, such as `label`, go to Card.
 */
export function ListRow({
  title,
  subtitle,
  left,
  right,
  actionIcon = ChevronRight,
  onPress,
  ...props
}) {
  return (
    <Card
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      gap="$3"
      minHeight={68}
      paddingVertical="$3"
      {...props}
    >
      {left}
      <YStack flex={1} gap="$0.5">
        <CardTitle isProportional>{title}</CardTitle>
        {subtitle ? (
          <Detail isProportional tone="secondary">
            {subtitle}
          </Detail>
        ) : null}
      </YStack>
      {right}
      {onPress ? (
        <YStack marginHorizontal={-6}>
          <Icon icon={actionIcon} color={colors.textSecondary} size={18} />
        </YStack>
      ) : null}
    </Card>
  );
}
