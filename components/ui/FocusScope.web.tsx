import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type PropsWithChildren } from 'react';

/** Keeps the keyboard out of a screen that is not shown, and brings it back to where it was. */
export function FocusScope({ children }: PropsWithChildren) {
  const isShown = useIsFocused();
  const scope = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<HTMLElement>(null);

  useEffect(() => {
    const { activeElement, body } = document;
    const isLost = activeElement === body || activeElement?.closest('[inert]');
    if (!isShown || !isLost) return;
    (lastFocused.current?.isConnected ? lastFocused : scope).current?.focus({ preventScroll: true });
  }, [isShown]);

  return (
    <div
      ref={scope}
      tabIndex={-1}
      inert={!isShown}
      onFocus={({ target, currentTarget }) => {
        // React also passes on the events of a dialog, which lies elsewhere in the page.
        if (currentTarget.contains(target)) lastFocused.current = target;
      }}
      className="flex min-h-0 flex-1 flex-col"
    >
      {children}
    </div>
  );
}
