import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { OfflineNotice } from '../common/OfflineNotice';

interface AiSubmitFooterProps {
  label: string;
  /** The form's root error, such as the daily limit. */
  errorMessage: string | undefined;
  disabled?: boolean;
  onSubmit: () => Promise<unknown>;
}

/** The footer of a form that starts an AI request, which needs an internet connection. */
export function AiSubmitFooter({ label, errorMessage, disabled, onSubmit }: AiSubmitFooterProps) {
  const isOnline = useIsOnline();

  return (
    <>
      {isOnline && errorMessage && <Callout message={errorMessage} />}
      <OfflineNotice />
      <Button label={label} icon="sparkles" disabled={disabled || !isOnline} onPress={onSubmit} />
    </>
  );
}
