import { useRef, useState } from 'react';

/**
 * Wraps `action` so that calls are ignored while the promise of an earlier call is unsettled.
 * A synchronous `action` is never pending.
 */
export function usePendingAction(action: () => unknown) {
  const [isPending, setIsPending] = useState(false);
  // State alone would admit a second press that arrives before the next render.
  const isRunningRef = useRef(false);

  async function runAction() {
    if (isRunningRef.current) {
      return;
    }
    const result = action();
    if (!(result instanceof Promise)) {
      return;
    }
    isRunningRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return { isPending, runAction };
}
