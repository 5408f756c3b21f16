import { XStack, YStack } from 'tamagui';
import { SectionHeading } from './Text.js';

/** A titled group of content. `action` is an element shown opposite the title. */
export function Section({ title, action, children }) {
  return (
    <YStack gap="$3" marginTop="$2">
      <XStack alignItems="center" gap="$3">
        <SectionHeading flex={1}>{title}</SectionHeading>
        {action}
      </XStack>
      {children}
    </YStack>
  );
}
