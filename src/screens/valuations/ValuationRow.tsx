import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { AppText } from '../../components/common/AppText';
import { IconCircle } from '../../components/common/IconCircle';
import { Pill } from '../../components/common/Pill';
import { ListRow } from '../../components/lists/ListRow';
import { RowButton } from '../../components/lists/RowButton';
import { useDateRollover } from '../../contexts/CalendarDateContext';
import type { Valuation } from '../../services/generated/schema';
import { formatRelativeDay } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { CATEGORY_STYLES, getValuationTitle } from './valuationText';

interface ValuationRowProps {
  valuation: Valuation;
  onRetry: (valuation: Valuation) => Promise<unknown>;
  onLongPress: (valuation: Valuation) => void;
}

function getSubtitle({ status, failureReason, category, history, createdAt }: Valuation): string {
  const [estimate] = history;
  switch (status) {
    case 'pending':
      return estimate ? 'Updating…' : 'Estimating…';
    case 'failed':
      if (failureReason === 'unidentified_asset') return 'Needs more detail';
      return estimate ? 'Couldn’t update' : 'Couldn’t finish';
    case 'ready':
      return `${CATEGORY_STYLES[category].label} · ${formatRelativeDay(estimate?.estimatedAt ?? createdAt)}`;
  }
}

const STATUS_ICONS = {
  pending: { icon: 'sparkles', tone: 'highlight' },
  failed: { icon: 'alert-circle', tone: 'danger' },
} as const;

export const ValuationRow = memo(function ValuationRow({
  valuation,
  onRetry,
  onLongPress,
}: ValuationRowProps) {
  const navigation = useNavigation();
  useDateRollover();
  const { id, status, mid, currency } = valuation;
  const title = getValuationTitle(valuation);
  const { icon, tone } =
    status === 'ready' ? CATEGORY_STYLES[valuation.category] : STATUS_ICONS[status];
  const isUnidentified = valuation.failureReason === 'unidentified_asset';

  return (
    <ListRow
      title={title}
      subtitle={getSubtitle(valuation)}
      leading={<IconCircle icon={icon} tone={tone} />}
      trailing={
        mid ? (
          <AppText weight="semibold" isTabular numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(mid, currency)}
          </AppText>
        ) : (
          status === 'pending' && <Pill label="In progress" tone="highlight" />
        )
      }
      hasChevron={!mid && isUnidentified}
      action={
        status === 'failed' &&
        !mid &&
        !isUnidentified && (
          <RowButton key={id} label="Retry" subject={title} onPress={() => onRetry(valuation)} />
        )
      }
      onPress={() => navigation.navigate('ValuationDetail', { valuationId: id })}
      onLongPress={() => onLongPress(valuation)}
    />
  );
});
