import { type ReactNode, startTransition, useEffect, useState } from 'react';

/** Mounts its children a frame late, so that what is around them is drawn without waiting. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setIsDue(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDue && children;
}
