import { XStack, YStack } from 'tamagui';
import { Note } from './Note.js';
import { SectionHeading } from './Text.js';

/** A list's `title` and `detail`, opposite its main `action` element. */
export function ListHeader({ title, detail, action }) {
  return (
    <XStack alignItems="center" gap="$3" minHeight="$touchTarget" marginBottom="$1">
      <YStack flex={1}>
        <SectionHeading>{title}</SectionHeading>
        {detail ? <Note>{detail}</Note> : null}
      </YStack>
      {action}
    </XStack>
  );
}
