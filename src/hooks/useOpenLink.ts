import { Linking } from 'react-native';

import { useConfirmation } from '../contexts/DialogContext';
import { useSnackbar } from '../contexts/SnackbarContext';
import { hasInternationalHost } from '../utils/textLinks';

const MAX_SHOWN_URL_LENGTH = 200;

function describeLink(url: URL): string {
  const { href } = url;
  const address =
    href.length > MAX_SHOWN_URL_LENGTH ? `${href.slice(0, MAX_SHOWN_URL_LENGTH)}…` : href;
  const advice = hasInternationalHost(url)
    ? 'This address has unusual letters and may imitate another site.'
    : 'Only open links from people you trust.';
  return `${address}\n\n${advice}`;
}

/** Returns a function that shows where a link really leads, and opens it once confirmed. */
export function useOpenLink() {
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();

  return async function openLink(url: URL) {
    const isConfirmed = await requestConfirmation({
      title: `Open ${url.hostname}?`,
      message: describeLink(url),
      confirmLabel: 'Open link',
    });
    if (!isConfirmed) return;
    await Linking.openURL(url.href).catch(() =>
      showSnackbar({ kind: 'error', message: 'We couldn’t open that link.' }),
    );
  };
}
