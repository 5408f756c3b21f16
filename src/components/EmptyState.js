import { YStack } from 'tamagui';
import { colors, glows } from '../theme/tokens.js';
import { Button } from './Button.js';
import { Body, Title } from './Text.js';

const TONES = {
  info: {
    iconColor: colors.cyan,
    circleStyle: {
      backgroundColor: '$cyanFill',
      borderColor: '$cyanBorder',
      boxShadow: glows.soft,
    },
  },
  danger: {
    iconColor: colors.danger,
    circleStyle: { backgroundColor: '$dangerFill', borderColor: '$dangerBorder' },
  },
};

/** A centred icon, title and message, with a button if `onAction` is set. `tone` is info or danger. */
export function EmptyState({ icon: Icon, title, message, actionLabel, onAction, tone = 'info' }) {
  const { iconColor, circleStyle } = TONES[tone];

  return (
    <YStack
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap="$5"
      paddingHorizontal="$4"
      paddingVertical="$8"
    >
      <YStack aria-hidden padding="$5" borderWidth={1} borderRadius="$round" {...circleStyle}>
        <Icon color={iconColor} size={32} strokeWidth={1.75} />
      </YStack>
      <YStack gap="$2" width="100%" maxWidth={320}>
        <Title
          isProportional
          aria-level={2}
          weight="bold"
          fontSize={18}
          lineHeight={24}
          textAlign="center"
        >
          {title}
        </Title>
        {message ? (
          <Body isProportional tone="secondary" textAlign="center">
            {message}
          </Body>
        ) : null}
      </YStack>
      {onAction ? (
        <Button label={actionLabel} onPress={onAction} minWidth={200} maxWidth="100%" />
      ) : null}
    </YStack>
  );
}
