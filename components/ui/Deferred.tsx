import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a background render after the first, so that the content above shows sooner. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted && children;
}

/**
 * Passes new props to `children` in a background render, so that an urgent update of the parent
 * does not wait for them. An input among them must subscribe to its own value.
 */
export function DeferredUpdates({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children);
}
