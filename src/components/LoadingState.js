import { ActivityIndicator } from 'react-native';
import { YStack } from 'tamagui';
import { colors } from '../theme/tokens.js';

/** A spinner centred in the available space. */
export function LoadingState() {
  return (
    <YStack flexGrow={1} alignItems="center" justifyContent="center" padding="$8">
      <ActivityIndicator
        accessible
        role="progressbar"
        aria-label="Loading"
        color={colors.cyan}
        size="large"
      />
    </YStack>
  );
}
