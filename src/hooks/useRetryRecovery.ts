import { useRef } from 'react';

import { hasErrorCode, isClientError } from '../services/apiError';

interface RecoverableRequest {
  send: () => Promise<unknown>;
  /** Succeeds only if an earlier attempt took effect. */
  recover: () => Promise<unknown>;
}

/**
 * Returns a function that sends a request which the server refuses with `repeatErrorCode` once it
 * has taken effect. If that refusal follows an attempt whose response was lost, it runs `recover`.
 */
export function useRetryRecovery(repeatErrorCode: string) {
  const hasUncertainAttemptRef = useRef(false);

  return async function sendWithRecovery({ send, recover }: RecoverableRequest): Promise<void> {
    try {
      await send();
    } catch (error) {
      if (!isClientError(error)) hasUncertainAttemptRef.current = true;
      if (!hasUncertainAttemptRef.current || !hasErrorCode(error, repeatErrorCode)) throw error;
      await recover().catch((recoveryError: unknown) => {
        throw isClientError(recoveryError) ? error : recoveryError;
      });
    }
  };
}
