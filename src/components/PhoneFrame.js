import { YStack } from 'tamagui';

const WIDE_STYLE = {
  maxWidth: '$phoneWidth',
  borderLeftWidth: 1,
  borderRightWidth: 1,
  borderColor: '$cardBorder',
};

/** Centres `children` in a phone-width column in windows wider than 768px; otherwise fills them. */
export function PhoneFrame({ children }) {
  return (
    <YStack flex={1} alignItems="center" backgroundColor="$black">
      <YStack flex={1} width="100%" overflow="hidden" $wide={WIDE_STYLE}>
        {children}
      </YStack>
    </YStack>
  );
}
