import { AiFailureCard, AiPendingCard } from '../../components/ai/AiStatusCard';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { NoticeLine } from '../../components/common/NoticeLine';
import { MenuButton } from '../../components/layout/MenuButton';
import { RecordFallback } from '../../components/layout/RecordFallback';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { usePendingPolling } from '../../hooks/usePendingPolling';
import { isRecordUnavailable } from '../../services/apiError';
import { findListedItem } from '../../services/pagination';
import { plansApi, useGetPlanQuery } from '../../services/plansApi';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { formatFullDate } from '../../utils/dates';
import { PlanProjection } from './PlanProjection';
import { PlanRequestDetails } from './PlanRequestDetails';
import { PlanResult } from './PlanResult';
import { ADVICE_NOTICE, formatPlanSubtitle } from './planText';
import { usePlanActions } from './usePlanActions';
import { hasProjection } from './useWhatIfProjection';

export function PlanDetailScreen({ route }: AppScreenProps<'PlanDetail'>) {
  const { planId } = route.params;
  const leaveScreen = useLeaveScreen();
  const { retryPlan, showPlanMenu } = usePlanActions();
  const query = useGetPlanQuery(planId);
  // The list holds whole plans, so a listed plan opens at once, and offline too.
  const listQuery = plansApi.endpoints.listPlans.useInfiniteQueryState();
  const plan = query.currentData ?? findListedItem([listQuery], planId);
  const isUnavailable = isRecordUnavailable(query.error);

  usePendingPolling(plan?.status === 'pending' && !isUnavailable, query.refetch);

  if (!plan || isUnavailable) {
    return <RecordFallback title="Plan" noun="plan" query={query} />;
  }

  const hasResult = plan.summary !== undefined;
  const statusCard = {
    ready: undefined,
    pending: <AiPendingCard title={hasResult ? 'Writing a new version…' : 'Writing your plan…'} />,
    failed: (
      <AiFailureCard
        title={hasResult ? 'We couldn’t write a new version' : 'We couldn’t finish this plan'}
        reason={plan.failureReason}
        hasPreviousResult={hasResult}
        onRetry={() => retryPlan(plan)}
      />
    ),
  }[plan.status];
  const projectionCard = hasProjection(plan) && <PlanProjection key={plan.id} plan={plan} />;
  const summaryCard = hasResult && (
    <Card>
      <AppText role="heading" variant="heading">
        Summary
      </AppText>
      <AppText selectable color="secondaryText">
        {plan.summary}
      </AppText>
      {!projectionCard && <NoticeLine text={ADVICE_NOTICE} />}
    </Card>
  );

  return (
    <ScrollScreen
      lastUpdatedAt={query.fulfilledTimeStamp ?? listQuery.fulfilledTimeStamp}
      onRefresh={query.refetch}
      header={
        <StackHeader
          title={plan.title}
          subtitle={formatPlanSubtitle(plan)}
          actions={<MenuButton onPress={() => showPlanMenu(plan, leaveScreen)} />}
        />
      }
      summary={
        <>
          {statusCard}
          {projectionCard}
          {summaryCard}
        </>
      }
    >
      {hasResult && <PlanResult plan={plan} />}
      <PlanRequestDetails plan={plan} />
      {plan.generatedAt && (
        <NoticeLine
          icon="sparkles-outline"
          text={`Written by AI on ${formatFullDate(plan.generatedAt)}.`}
        />
      )}
    </ScrollScreen>
  );
}
