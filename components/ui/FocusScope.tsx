import type { PropsWithChildren } from 'react';

/** On a phone, the navigator hides the screens that are not shown and moves the focus. */
export function FocusScope({ children }: PropsWithChildren) {
  return children;
}
