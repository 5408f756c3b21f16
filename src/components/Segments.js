import { StyleSheet } from 'react-native';
import { XStack } from 'tamagui';
import { colors, space } from '../theme/tokens.js';
import { BarLabel } from './BarLabel.js';
import { PlainTouchable } from './PlainTouchable.js';

const styles = StyleSheet.create({
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space[1],
    paddingTop: space[0.5],
    borderBottomWidth: 2,
    borderColor: 'transparent',
    outlineOffset: -2,
  },
  selected: { backgroundColor: colors.selectedFill, borderColor: colors.cyan },
});

function Segment({ label, isSelected, onPress }) {
  return (
    <PlainTouchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.segment, isSelected && styles.selected]}
    >
      <BarLabel color={isSelected ? colors.cyan : colors.textSecondary} fontSize={14}>
        {label}
      </BarLabel>
    </PlainTouchable>
  );
}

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
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </XStack>
  );
}
