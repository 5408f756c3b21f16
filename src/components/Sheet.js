import X from 'lucide-react-native/icons/x';
import { ScrollView } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { XStack, YStack } from 'tamagui';
import { colors, radii, sizes, space } from '../theme/tokens.js';
import { IconButton } from './IconButton.js';
import { Overlay } from './Overlay.js';
import { Title } from './Text.js';

const PANEL_STYLE = {
  flexShrink: 1,
  width: '100%',
  maxWidth: sizes.phoneWidth,
  backgroundColor: colors.navy,
  borderWidth: 1,
  borderBottomWidth: 0,
  borderColor: colors.cardBorder,
  borderTopLeftRadius: radii.sheet,
  borderTopRightRadius: radii.sheet,
};

const ENTER_ANIMATION = {
  animationName: {
    from: { transform: [{ translateY: 64 }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: '180ms',
  animationTimingFunction: 'ease-out',
};

const CONTENT_STYLE = { gap: space[3], paddingHorizontal: space[4], paddingVertical: space[2] };

/** A modal bottom sheet. `children` scroll, and are mounted only while it is open; `footer` is pinned. */
export function Sheet({ isOpen, onClose, title, children, footer }) {
  const insets = useSafeAreaInsets();

  if (!isOpen) return null;

  return (
    <Overlay label={title} justifyContent="flex-end" onClose={onClose}>
      <Animated.View
        style={[PANEL_STYLE, ENTER_ANIMATION, { paddingBottom: insets.bottom + space[3] }]}
      >
        <XStack alignItems="center" gap="$2" paddingLeft="$4" paddingRight="$1.5" paddingTop="$2">
          <Title
            isProportional
            aria-level={2}
            flex={1}
            fontSize={18}
            lineHeight={24}
            numberOfLines={2}
          >
            {title}
          </Title>
          <IconButton icon={X} label="Close" color={colors.textSecondary} onPress={onClose} />
        </XStack>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={CONTENT_STYLE}
        >
          {children}
        </ScrollView>
        {footer ? (
          <YStack gap="$2" paddingHorizontal="$4" paddingTop="$3">
            {footer}
          </YStack>
        ) : null}
      </Animated.View>
    </Overlay>
  );
}
