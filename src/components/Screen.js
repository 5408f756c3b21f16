import { useContext, useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { YStack } from 'tamagui';
import { space } from '../theme/tokens.js';
import { Backdrop } from './Backdrop.js';
import { ScreenNoticeContext } from './ScreenNoticeContext.js';

/** Distance kept beneath the caret, so that the focused field and its error stay visible. */
const CARET_OFFSET = 56;

const screenContentStyle = {
  flexGrow: 1,
  gap: space[4],
  paddingHorizontal: space[4],
  paddingTop: space[2],
  paddingBottom: space[6],
};

/** The `contentContainerStyle` for a list inside a Screen with `isScrollable={false}`. */
export const listContentStyle = { ...screenContentStyle, gap: space[2] };

/**
 * The layout of a screen: `header`, the ScreenNoticeContext element, content and a pinned `footer`.
 * With `isScrollable={false}` the content has no padding: the child applies `listContentStyle`.
 * With `hasTabBar`, the navigator supplies the header, the notice, the Backdrop and the top inset.
 */
export function Screen({
  header,
  children,
  footer,
  scrollRef,
  isScrollable = true,
  hasTabBar = false,
}) {
  const notice = useContext(ScreenNoticeContext);
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  const layout = (
    <YStack
      flex={1}
      paddingTop={hasTabBar ? 0 : insets.top}
      paddingBottom={footer ? 0 : bottomInset}
    >
      {header}
      {hasTabBar ? null : notice}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={CARET_OFFSET + (footer ? footerHeight - bottomInset : 0)}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={screenContentStyle}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <YStack flex={1}>{children}</YStack>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <YStack
            gap="$2"
            paddingHorizontal="$4"
            paddingTop="$3"
            paddingBottom={space[3] + bottomInset}
            backgroundColor={hasTabBar ? 'transparent' : '$ink'}
            borderTopWidth={hasTabBar ? 0 : 1}
            borderColor="$divider"
          >
            {footer}
          </YStack>
        </KeyboardStickyView>
      ) : null}
    </YStack>
  );

  return hasTabBar ? layout : <Backdrop>{layout}</Backdrop>;
}
