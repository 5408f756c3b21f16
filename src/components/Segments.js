import { memo } from 'react';
import { XStack } from 'tamagui';
import { colors } from '../theme/tokens.js';
import { BarLabel } from './BarLabel.js';
import { Touchable } from './Touchable.js';

const Segment = memo(function Segment({ option, isSelected, onSelect }) {
  return (
    <Touchable
      role="radio"
      label={option.label}
      aria-checked={isSelected}
      onPress={() => onSelect(option.value)}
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
});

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
      {options.map((option) => (
        <Segment
          key={option.value}
          option={option}
          isSelected={option.value === value}
          onSelect={onChange}
        />
      ))}
    </XStack>
  );
}
