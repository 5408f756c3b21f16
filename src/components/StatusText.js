import { useChangeAnnouncement } from '../hooks/useAnnouncement.js';
import { Body } from './Text.js';

/** Body text whose changes screen readers announce. `children` is a string. */
export function StatusText({ children, ...props }) {
  useChangeAnnouncement(children);
  return (
    <Body role="status" {...props}>
      {children}
    </Body>
  );
}
