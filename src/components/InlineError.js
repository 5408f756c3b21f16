import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { XStack, YStack } from 'tamagui';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { colors } from '../theme/tokens.js';
import { Body } from './Text.js';

/** An error line that screen readers announce. Renders nothing without a `message`. */
export function InlineError({ message }) {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <XStack gap="$1.5">
      <YStack aria-hidden paddingTop="$0.5">
        <CircleAlert color={colors.danger} size={16} />
      </YStack>
      <Body isProportional role="alert" tone="danger" flexShrink={1}>
        {message}
      </Body>
    </XStack>
  );
}
