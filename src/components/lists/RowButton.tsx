import { Button, type ButtonProps } from '../../components/common/Button';
import { useIsOnline } from '../../hooks/useIsOnline';

interface RowButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'variant'> {
  /** The name of the record that the button acts on, for screen readers. */
  subject: string;
}

/** The compact button of a row or card. It needs the network; the offline banner says so. */
export function RowButton({ subject, variant = 'secondary', ...buttonProps }: RowButtonProps) {
  const isOnline = useIsOnline();

  return (
    <Button
      {...buttonProps}
      aria-label={`${buttonProps.label}: ${subject}`}
      variant={variant}
      size="compact"
      disabled={!isOnline}
    />
  );
}
