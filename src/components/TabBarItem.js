import { Platform } from 'react-native';
import { YStack } from 'tamagui';
import { colors, glows } from '../theme/tokens.js';
import { BarLabel } from './BarLabel.js';
import { Touchable } from './Touchable.js';

// iOS has no accessibility trait for a tab.
const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });

/** One tab of the TabBar. `hasBadge` adds a dot, and "unread" to the accessible name. */
export function TabBarItem({ title, renderIcon, hasBadge, isSelected, onPress }) {
  const color = isSelected ? colors.cyan : colors.textSecondary;

  return (
    <Touchable
      role={TAB_ROLE}
      label={hasBadge ? `${title}, unread` : title}
      aria-selected={isSelected}
      onPress={onPress}
      flex={1}
      alignItems="center"
      gap="$1"
      paddingTop="$3"
      paddingBottom="$1.5"
    >
      <YStack aria-hidden>
        {renderIcon({ focused: isSelected, color, size: 22 })}
        {hasBadge ? (
          <YStack
            position="absolute"
            top={-3}
            right={-7}
            width={8}
            height={8}
            backgroundColor="$cyan"
            borderRadius="$round"
          />
        ) : null}
      </YStack>
      <BarLabel color={color} fontSize={11}>
        {title}
      </BarLabel>
      <YStack
        width={24}
        height={3}
        opacity={isSelected ? 1 : 0}
        backgroundColor="$cyan"
        borderRadius="$round"
        boxShadow={glows.strong}
      />
    </Touchable>
  );
}
