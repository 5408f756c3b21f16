import Check from 'lucide-react-native/icons/check';
import { YStack } from 'tamagui';
import { colors } from '../theme/tokens.js';
import { CardTitle, Detail } from './Text.js';
import { Touchable } from './Touchable.js';

/** A full-width checkbox. `onChange` receives the new checked state. */
export function CheckboxRow({ label, detail, isChecked, onChange }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      flexDirection="row"
      alignItems="center"
      gap="$3"
      paddingVertical="$1"
    >
      <YStack
        aria-hidden
        width={24}
        height={24}
        alignItems="center"
        justifyContent="center"
        backgroundColor={isChecked ? '$cyan' : '$cardFill'}
        borderWidth={1}
        borderColor={isChecked ? '$cyan' : '$textSecondary'}
        borderRadius="$small"
      >
        {isChecked ? <Check color={colors.ink} size={16} strokeWidth={3} /> : null}
      </YStack>
      <YStack flex={1}>
        <CardTitle isProportional weight="regular">
          {label}
        </CardTitle>
        {detail ? (
          <Detail isProportional tone="secondary">
            {detail}
          </Detail>
        ) : null}
      </YStack>
    </Touchable>
  );
}
