import { memo } from 'react';

/** Draws `icon`, a lucide component, hidden from screen readers. Other props go to it. */
export const Icon = memo(function Icon({ icon: LucideIcon, ...props }) {
  return <LucideIcon aria-hidden {...props} />;
});
