import { Children, startTransition, useEffect, useState, type PropsWithChildren } from 'react';

/** Mounts one child per interruptible render, so that no commit delays a touch for long. */
export function ProgressiveRenderer({ children }: PropsWithChildren) {
  const elements = Children.toArray(children);
  const [renderedCount, setRenderedCount] = useState(0);
  const isComplete = renderedCount >= elements.length;
  useEffect(() => {
    if (!isComplete) startTransition(() => setRenderedCount(renderedCount + 1));
  }, [isComplete, renderedCount]);
  return elements.slice(0, renderedCount);
}
