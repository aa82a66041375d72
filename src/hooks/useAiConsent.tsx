import { useState } from 'react';

import { AiConsentSheet } from '../components/ai/AiConsentSheet';
import { aiConsentGranted, selectHasAiConsent } from '../store/aiConsentSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';

/**
 * Await `requestAiConsent` before an AI request, and render `aiConsentSheet` in the screen.
 * Once the member has agreed, the promise resolves to true without a sheet.
 */
export function useAiConsent() {
  const dispatch = useAppDispatch();
  const hasConsent = useAppSelector(selectHasAiConsent);
  const [pendingRequest, setPendingRequest] = useState<{ resolve: (isGranted: boolean) => void }>();

  async function requestAiConsent(): Promise<boolean> {
    return hasConsent || new Promise<boolean>((resolve) => setPendingRequest({ resolve }));
  }

  function handleResult(isGranted: boolean) {
    if (isGranted) {
      dispatch(aiConsentGranted());
    }
    pendingRequest?.resolve(isGranted);
    setPendingRequest(undefined);
  }

  return {
    requestAiConsent,
    aiConsentSheet: pendingRequest && <AiConsentSheet onResult={handleResult} />,
  };
}
