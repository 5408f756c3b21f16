import { Keyboard } from 'react-native';
import { colors } from '../theme/tokens.js';
import { Field } from './Field.js';
import { Icon } from './Icon.js';
import { Body } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * A field that opens a picker through `onPress`. It shows `valueText`, or else `placeholder`.
 * Takes Tamagui style props.
 */
export function PickerField({
  label,
  valueText,
  placeholder,
  icon,
  error,
  onPress,
  ...styleProps
}) {
  const text = valueText || placeholder;

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field label={label} error={error} {...styleProps}>
      <Touchable
        label={`${label}, ${text}`}
        onPress={handlePress}
        flexDirection="row"
        alignItems="center"
        minHeight="$field"
        paddingLeft="$3"
        paddingRight="$2"
        paddingVertical="$2"
        backgroundColor="$cardFill"
        borderWidth={1}
        borderColor={error ? '$danger' : '$fieldBorder'}
        borderRadius="$control"
      >
        <Body isProportional flex={1} tone={valueText ? 'default' : 'secondary'}>
          {text}
        </Body>
        <Icon icon={icon} color={colors.textSecondary} size={16} />
      </Touchable>
    </Field>
  );
}
