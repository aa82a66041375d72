import { AiConsentSheet } from '../components/ai/AiConsentSheet';
import { useSheet } from '../contexts/DialogContext';
import { aiConsentGranted, selectHasAiConsent } from '../store/aiConsentSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';

/**
 * Returns a function to await before an AI request. It resolves to whether the member agrees, and
 * shows no sheet once they have.
 */
export function useAiConsent() {
  const dispatch = useAppDispatch();
  const hasConsent = useAppSelector(selectHasAiConsent);
  const showSheet = useSheet();

  return async function requestAiConsent(): Promise<boolean> {
    if (hasConsent) return true;
    const isGranted = await new Promise<boolean>((resolve) =>
      showSheet((closeSheet) => (
        <AiConsentSheet
          onResult={(result) => {
            closeSheet();
            resolve(result);
          }}
        />
      )),
    );
    if (isGranted) dispatch(aiConsentGranted());
    return isGranted;
  };
}
