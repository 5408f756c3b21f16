import { YStack } from 'tamagui';
import { InlineError } from './InlineError.js';
import { Body, Detail } from './Text.js';

/** The layout of a form control: `label` above it, and `error` or else `hint` beneath it. */
export function Field({ label, error, hint, children, ...styleProps }) {
  return (
    <YStack gap="$1.5" {...styleProps}>
      <Body tone="secondary" weight="semibold">
        {label}
      </Body>
      {children}
      <InlineError message={error} />
      {hint && !error ? (
        <Detail isProportional tone="secondary">
          {hint}
        </Detail>
      ) : null}
    </YStack>
  );
}
