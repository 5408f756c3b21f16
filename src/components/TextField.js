import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { XStack } from 'tamagui';
import { fontFamilies } from '../theme/fonts.js';
import { colors, glows, sizes, space } from '../theme/tokens.js';
import { Field } from './Field.js';
import { IconButton } from './IconButton.js';

const BORDER_WIDTH = 1;
const PASSWORD_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false };

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2 * BORDER_WIDTH,
    padding: space[3],
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    // The surrounding border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * sizes.field, verticalAlign: 'top' },
  toggle: { marginRight: space[1] },
});

/** A labelled text input. `isPassword` adds a visibility toggle; `ref` and other props go to TextInput. */
export const TextField = memo(function TextField({
  label,
  error,
  hint,
  isPassword = false,
  multiline = false,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const validBorderColor = isFocused ? '$cyan' : '$fieldBorder';
  const focusGlow = error ? glows.danger : glows.soft;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} error={error} hint={hint}>
      <XStack
        backgroundColor="$cardFill"
        borderWidth={BORDER_WIDTH}
        borderColor={error ? '$danger' : validBorderColor}
        borderRadius="$control"
        boxShadow={isFocused ? focusGlow : undefined}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          multiline={multiline}
          secureTextEntry={isPassword && !isPasswordVisible}
          keyboardAppearance="dark"
          // The default blurs first, which closes the keyboard between fields.
          submitBehavior={inputProps.enterKeyHint === 'next' ? 'submit' : undefined}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.blue}
          cursorColor={colors.cyan}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, multiline && styles.multiline]}
          {...(isPassword && PASSWORD_INPUT_PROPS)}
          {...inputProps}
        />
        {isPassword ? (
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            label={isPasswordVisible ? 'Hide password' : 'Show password'}
            color={colors.textSecondary}
            style={styles.toggle}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        ) : null}
      </XStack>
    </Field>
  );
});
