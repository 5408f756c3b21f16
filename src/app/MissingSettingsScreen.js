import { YStack } from 'tamagui';
import { Card } from '../components/Card.js';
import { Screen } from '../components/Screen.js';
import { Body, CardTitle } from '../components/Text.js';
import { Wordmark } from '../components/Wordmark.js';

export function MissingSettingsScreen({ names }) {
  return (
    <Screen>
      <YStack flexGrow={1} justifyContent="center" gap="$8">
        <Wordmark />
        <Card>
          <CardTitle>This build has no server</CardTitle>
          <Body tone="secondary">Set these environment variables and build again:</Body>
          {names.map((name) => (
            <Body key={name} tone="accent" weight="semibold">
              {name}
            </Body>
          ))}
        </Card>
      </YStack>
    </Screen>
  );
}
