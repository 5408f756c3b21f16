import { Modal, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { YStack } from 'tamagui';
import { space } from '../theme/tokens.js';

/**
 * The modal layer of Sheet and ConfirmDialog. It keeps `children` between the status bar and the
 * keyboard, aligned by `justifyContent`. A tap on the scrim, Android Back and Escape call `onClose`.
 */
export function Overlay({ label, justifyContent, onClose, children }) {
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={{ flex: 1, alignItems: 'center', justifyContent, paddingTop: insets.top + space[4] }}
      >
        <YStack
          aria-hidden
          backgroundColor="$scrim"
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}
