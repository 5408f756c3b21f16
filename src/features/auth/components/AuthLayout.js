import { YStack } from 'tamagui';
import { Screen } from '../../../components/Screen.js';
import { Body, Title } from '../../../components/Text.js';
import { Wordmark } from '../../../components/Wordmark.js';

export function AuthLayout({ title, message, children }) {
  return (
    <Screen>
      <YStack flexGrow={1} justifyContent="center" gap="$4" padding="$2">
        <YStack paddingBottom="$6">
          <Wordmark />
        </YStack>
        {title ? (
          <YStack gap="$2">
            <Title isProportional aria-level={2}>
              {title}
            </Title>
            {message ? (
              <Body isProportional tone="secondary">
                {message}
              </Body>
            ) : null}
          </YStack>
        ) : null}
        {children}
      </YStack>
    </Screen>
  );
}
