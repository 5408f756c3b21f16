import { memo } from 'react';
import { XStack } from 'tamagui';
import { Field } from './Field.js';
import { Body } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * Wrapping radio buttons for `options`, an array of `{value, label}`. `optionStyle` holds Tamagui
 * style props for each button.
 */
export const ChoiceGroup = memo(function ChoiceGroup({
  label,
  options,
  value,
  onChange,
  error,
  hint,
  optionStyle,
}) {
  return (
    <Field label={label} error={error} hint={hint}>
      <XStack role="radiogroup" aria-label={label} flexWrap="wrap" gap="$2">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              alignItems="center"
              justifyContent="center"
              maxWidth="100%"
              paddingHorizontal="$4"
              paddingVertical="$2"
              backgroundColor={isSelected ? '$cyan' : '$cardFill'}
              borderWidth={1}
              borderColor={isSelected ? '$cyan' : '$fieldBorder'}
              borderRadius={22}
              {...optionStyle}
            >
              <Body isProportional weight="semibold" color={isSelected ? '$ink' : '$text'}>
                {option.label}
              </Body>
            </Touchable>
          );
        })}
      </XStack>
    </Field>
  );
});
