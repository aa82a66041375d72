import { useIsOnline } from '../../hooks/useIsOnline';
import { NoticeLine } from './NoticeLine';

const FORM_NOTICE = 'You can keep writing, and finish once you’re online.';

/** Says why an action is disabled. It renders nothing while online. */
export function OfflineNotice({ text = FORM_NOTICE }: { text?: string }) {
  return useIsOnline() ? null : <NoticeLine icon="cloud-offline-outline" text={text} />;
}
