import { YStack } from 'tamagui';

/** A decorative bar filled to `value` out of `max`; the figures must also appear as text. */
export function Meter({ value, max, color = '$cyan' }) {
  const percent = max > 0 ? Math.min(100, (value / max) * 100) : 0;
  return (
    <YStack aria-hidden height={6} backgroundColor="$divider" borderRadius="$round">
      <YStack
        height={6}
        backgroundColor={color}
        borderRadius="$round"
        style={{ width: `${percent}%` }}
      />
    </YStack>
  );
}
