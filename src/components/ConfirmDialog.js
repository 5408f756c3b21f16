import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { YStack } from 'tamagui';
import { space } from '../theme/tokens.js';
import { Button } from './Button.js';
import { InlineError } from './InlineError.js';
import { Overlay } from './Overlay.js';
import { Body, Title } from './Text.js';

const CONTENT_STYLE = { gap: space[4], padding: space[5] };

/**
 * A modal confirmation. `children` appear beneath `message`, and `error` above the buttons.
 * It cannot be dismissed while `isBusy`, so that a failure is always seen.
 * Without `onConfirm` it is a notice with one button.
 */
export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy = false,
  isConfirmDisabled = false,
  error,
  onConfirm,
  onCancel,
  children,
}) {
  const insets = useSafeAreaInsets();

  if (!isOpen) return null;

  function handleClose() {
    if (!isBusy) onCancel();
  }

  return (
    <Overlay label={title} justifyContent="center" onClose={handleClose}>
      <YStack
        flexShrink={1}
        width="90%"
        maxWidth={360}
        marginBottom={insets.bottom + space[4]}
        backgroundColor="$navy"
        borderWidth={1}
        borderColor="$cardBorder"
        borderRadius="$sheet"
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={CONTENT_STYLE}
        >
          <YStack gap="$2">
            <Title isProportional aria-level={2} fontSize={18} lineHeight={24}>
              {title}
            </Title>
            {message ? (
              <Body isProportional tone="secondary">
                {message}
              </Body>
            ) : null}
          </YStack>
          {children}
          <InlineError message={error} />
          <YStack gap="$2" marginTop="$1">
            {onConfirm ? (
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                isBusy={isBusy}
                isDisabled={isConfirmDisabled}
                onPress={onConfirm}
              />
            ) : null}
            <Button
              label={cancelLabel}
              variant="secondary"
              isDisabled={isBusy}
              onPress={onCancel}
            />
          </YStack>
        </ScrollView>
      </YStack>
    </Overlay>
  );
}
