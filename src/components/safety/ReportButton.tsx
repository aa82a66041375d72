import { useReportAction } from '../../hooks/useReportAction';
import type { ReportTargetType } from '../../services/generated/schema';
import { IconButton } from '../common/IconButton';

interface ReportButtonProps {
  targetType: ReportTargetType;
  targetId: string;
}

/** The Report action of a header that has no menu. */
export function ReportButton({ targetType, targetId }: ReportButtonProps) {
  const { label, disabled, onPress } = useReportAction()(targetType, targetId);

  return (
    <IconButton
      variant="headerPlain"
      icon="flag-outline"
      label={label}
      disabled={disabled}
      onPress={onPress}
    />
  );
}
