import { XStack, YStack } from 'tamagui';
import { useSharedAnnouncement } from '../hooks/useAnnouncement.js';
import { colors } from '../theme/tokens.js';
import { Icon } from './Icon.js';
import { Body, Detail } from './Text.js';
import { TextLink } from './TextLink.js';

const TONES = {
  info: { role: 'status', iconColor: colors.textOnBlueFill, backgroundColor: '$blueFill' },
  danger: { role: 'alert', iconColor: colors.danger, backgroundColor: '$dangerFill' },
};

/** A compact notice with an optional action. `tone` is info or danger. Takes Tamagui style props. */
export function Banner({
  icon,
  title,
  message,
  tone = 'info',
  actionLabel,
  onAction,
  ...styleProps
}) {
  const { role, iconColor, backgroundColor } = TONES[tone];
  useSharedAnnouncement([title, message].filter(Boolean).join('. '));

  return (
    <XStack
      role={role}
      alignItems="center"
      gap="$3"
      paddingHorizontal="$3"
      backgroundColor={backgroundColor}
      borderRadius="$control"
      {...styleProps}
    >
      {icon ? <Icon icon={icon} color={iconColor} size={18} /> : null}
      <YStack flex={1} paddingVertical="$2">
        {title ? (
          <Body isProportional weight="semibold">
            {title}
          </Body>
        ) : null}
        {message ? (
          <Detail isProportional tone="secondary">
            {message}
          </Detail>
        ) : null}
      </YStack>
      {onAction ? <TextLink label={actionLabel} onPress={onAction} maxWidth="40%" /> : null}
    </XStack>
  );
}
