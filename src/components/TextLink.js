import { Body } from './Text.js';
import { Touchable } from './Touchable.js';

/** A text-only button. `tone` is a text tone; other props go to Touchable. */
export function TextLink({ label, tone = 'accent', ...props }) {
  return (
    <Touchable label={label} alignItems="center" justifyContent="center" {...props}>
      <Body isProportional tone={tone} weight="semibold">
        {label}
      </Body>
    </Touchable>
  );
}
