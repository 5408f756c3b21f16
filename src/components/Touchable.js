import { usePropsAndStyle } from 'tamagui';
import { PlainTouchable } from './PlainTouchable.js';

/** A PlainTouchable that takes Tamagui style props. */
export function Touchable({ label, role, isDisabled, testID, children, ...props }) {
  const [pressableProps, style] = usePropsAndStyle(props, { resolveValues: 'value' });

  return (
    <PlainTouchable
      label={label}
      role={role}
      isDisabled={isDisabled}
      testID={testID}
      {...pressableProps}
      style={style}
    >
      {children}
    </PlainTouchable>
  );
}
