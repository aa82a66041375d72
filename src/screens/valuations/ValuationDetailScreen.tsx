import { AiFailureCard, AiPendingCard } from '../../components/ai/AiStatusCard';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ButtonRow } from '../../components/common/ButtonRow';
import { Card } from '../../components/common/Card';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { SectionHeading } from '../../components/common/SectionHeading';
import { MenuButton } from '../../components/layout/MenuButton';
import { RecordFallback } from '../../components/layout/RecordFallback';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { usePendingPolling } from '../../hooks/usePendingPolling';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { EstimateCard } from './EstimateCard';
import { EstimateHistory } from './EstimateHistory';
import { useValuation } from './useValuation';
import { useValuationActions } from './useValuationActions';
import { ValuationPhotos } from './ValuationPhotos';
import { buildPlanScenario, CATEGORY_STYLES, getValuationTitle } from './valuationText';

export function ValuationDetailScreen({ navigation, route }: AppScreenProps<'ValuationDetail'>) {
  const leaveScreen = useLeaveScreen();
  const isOnline = useIsOnline();
  const { query, valuation, lastUpdatedAt } = useValuation(route.params.valuationId);
  const { retryValuation, openRerunForm, showValuationMenu } = useValuationActions();

  usePendingPolling(valuation?.status === 'pending', query.refetch);

  if (!valuation) {
    return <RecordFallback title="Valuation" noun="valuation" query={query} />;
  }

  const { status, failureReason, category, currency, photos, reasoning, description, history } =
    valuation;
  const [estimate] = history;
  const title = getValuationTitle(valuation);

  const statusCard = {
    ready: undefined,
    pending: (
      <AiPendingCard title={estimate ? 'Updating the estimate…' : 'Estimating the value…'} />
    ),
    failed: (
      <AiFailureCard
        title={estimate ? 'We couldn’t update the estimate' : 'We couldn’t finish this valuation'}
        reason={failureReason}
        hasPreviousResult={estimate !== undefined}
        onRetry={() => retryValuation(valuation)}
      >
        {(failureReason === 'unidentified_asset' || failureReason === 'refused') && (
          <Button
            label="Edit photos or description"
            size="compact"
            disabled={!isOnline}
            onPress={() => openRerunForm(valuation)}
          />
        )}
      </AiFailureCard>
    ),
  }[status];

  const footer = estimate && (
    <>
      <OfflineNotice text="Re-runs and new plans need an internet connection." />
      <ButtonRow>
        <Button
          label="Re-run"
          variant="secondary"
          disabled={!isOnline || status === 'pending'}
          onPress={() => openRerunForm(valuation)}
        />
        <Button
          label="Make a plan"
          disabled={!isOnline}
          onPress={() =>
            navigation.navigate('PlanCreate', { title, scenario: buildPlanScenario(valuation) })
          }
        />
      </ButtonRow>
    </>
  );

  return (
    <ScrollScreen
      lastUpdatedAt={lastUpdatedAt}
      onRefresh={query.refetch}
      header={
        <StackHeader
          title={title}
          subtitle={`${CATEGORY_STYLES[category].label} · ${currency}`}
          actions={<MenuButton onPress={() => showValuationMenu(valuation, leaveScreen)} />}
        />
      }
      summary={
        <>
          {statusCard}
          {estimate && <EstimateCard estimate={estimate} currency={currency} />}
        </>
      }
      footer={footer}
    >
      {photos.length > 0 && <ValuationPhotos photos={photos} title={title} />}
      {reasoning && (
        <Card>
          <AppText role="heading" weight="semibold">
            Why this range
          </AppText>
          <AppText selectable color="secondaryText">
            {reasoning}
          </AppText>
        </Card>
      )}
      {estimate && <EstimateHistory history={history} currency={currency} />}
      {description && (
        <>
          <SectionHeading title="What you told us" />
          <Card>
            <AppText selectable variant="small" color="secondaryText">
              {description}
            </AppText>
          </Card>
        </>
      )}
    </ScrollScreen>
  );
}
