import { XStack } from 'tamagui';
import { Body } from '../../../components/Text.js';
import { TextLink } from '../../../components/TextLink.js';

export function FooterLink({ prompt, label, onPress }) {
  return (
    <XStack flexWrap="wrap" alignItems="center" justifyContent="center" columnGap="$1.5">
      <Body tone="secondary">{prompt}</Body>
      <TextLink label={label} onPress={onPress} />
    </XStack>
  );
}
