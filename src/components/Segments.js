import { XStack } from 'tamagui';
import { colors } from '../theme/tokens.js';
import { BarLabel } from './BarLabel.js';
import { Touchable } from './Touchable.js';

/** A segmented control for `options`, an array of `{value, label}`. `label` is its accessible name. */
export function Segments({ label, options, value, onChange }) {
  return (
    <XStack
      role="radiogroup"
      aria-label={label}
      backgroundColor="$cardFill"
      borderRadius="$control"
      overflow="hidden"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            flex={1}
            alignItems="center"
            justifyContent="center"
            paddingHorizontal="$1"
            paddingTop="$0.5"
            backgroundColor={isSelected ? '$selectedFill' : 'transparent'}
            borderBottomWidth={2}
            borderColor={isSelected ? '$cyan' : 'transparent'}
            outlineOffset={-2}
          >
            <BarLabel color={isSelected ? colors.cyan : colors.textSecondary} fontSize={14}>
              {option.label}
            </BarLabel>
          </Touchable>
        );
      })}
    </XStack>
  );
}
