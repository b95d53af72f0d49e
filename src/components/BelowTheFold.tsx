import { useDeferredValue, type ReactNode } from 'react';

/** Draws its children after the rest of the screen is showing, in steps that a tap can interrupt. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
