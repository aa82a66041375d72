import { useSnackbar } from '../contexts/SnackbarContext';
import { getErrorMessage } from '../services/apiError';
import type { LegalLinks } from '../services/generated/schema';
import { useLazyGetLegalLinksQuery } from '../services/helpApi';
import { useOpenLink } from './useOpenLink';

/** Returns a function that opens the operator's terms or privacy policy. */
export function useOpenLegalLink() {
  const [fetchLegalLinks] = useLazyGetLegalLinksQuery();
  const openLink = useOpenLink();
  const showSnackbar = useSnackbar();

  return async function openLegalLink(name: keyof LegalLinks) {
    const { data: links, error } = await fetchLegalLinks();
    if (links) await openLink(new URL(links[name]));
    else showSnackbar({ kind: 'error', message: getErrorMessage(error) });
  };
}
