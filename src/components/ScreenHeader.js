import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { XStack, YStack } from 'tamagui';
import { IconButton } from './IconButton.js';
import { Body, Title } from './Text.js';

const LONG_TITLE_LENGTH = 24;
const LONG_TITLE_STYLE = { fontSize: 16, lineHeight: 21, numberOfLines: 3 };

/** A screen's title row. `onBack` adds a back button; `right` is an element for actions. */
export function ScreenHeader({ title, subtitle, onBack, right }) {
  return (
    <XStack
      alignItems="center"
      gap="$1"
      minHeight={64}
      paddingTop="$3"
      paddingBottom="$2"
      paddingLeft={onBack ? '$1' : '$4'}
      paddingRight={right ? '$2' : '$4'}
    >
      {onBack ? <IconButton icon={ChevronLeft} label="Back" onPress={onBack} /> : null}
      <YStack flex={1}>
        <Title
          isProportional
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          {...(title.length > LONG_TITLE_LENGTH && LONG_TITLE_STYLE)}
        >
          {title}
        </Title>
        {subtitle ? (
          <Body isProportional tone="secondary" numberOfLines={2}>
            {subtitle}
          </Body>
        ) : null}
      </YStack>
      {right}
    </XStack>
  );
}
