import { useNavigation } from '@react-navigation/native';

import { EmptyPlaceholder } from '../../components/common/EmptyPlaceholder';
import { IconButton } from '../../components/common/IconButton';
import { NoticeLine } from '../../components/common/NoticeLine';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { SectionHeading } from '../../components/common/SectionHeading';
import { Screen } from '../../components/layout/Screen';
import { SummarySkeleton } from '../../components/layout/SummarySkeleton';
import { TabHeader } from '../../components/layout/TabHeader';
import { PagedList } from '../../components/lists/PagedList';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePendingPolling } from '../../hooks/usePendingPolling';
import type { Plan } from '../../services/generated/schema';
import { getPageItems } from '../../services/pagination';
import { useListPlansInfiniteQuery } from '../../services/plansApi';
import { NextStepCard } from './NextStepCard';
import { PlanCard } from './PlanCard';
import { ADVICE_NOTICE } from './planText';

/** Returns the first open step of the newest plan that has one and is not being rewritten. */
function findNextStep(plans: Plan[]) {
  for (const plan of plans) {
    const step = plan.steps.find(({ isDone }) => !isDone);
    if (step && plan.status !== 'pending') return { plan, step };
  }
  return undefined;
}

export function PlansScreen() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const query = useListPlansInfiniteQuery();
  const plans = getPageItems(query.data);
  const hasPlans = plans.length > 0;
  const nextStep = findNextStep(plans);

  usePendingPolling(
    plans.some((plan) => plan.status === 'pending'),
    query.refetch,
  );

  const createAction = { disabled: !isOnline, onPress: () => navigation.navigate('PlanCreate') };

  return (
    <Screen
      lastUpdatedAt={query.fulfilledTimeStamp}
      header={
        <TabHeader
          title="Plans"
          actions={<IconButton icon="add" label="New plan" variant="header" {...createAction} />}
        />
      }
    >
      <PagedList
        query={query}
        items={plans}
        layout="cards"
        keyExtractor={(plan) => plan.id}
        renderItem={(plan) => <PlanCard plan={plan} />}
        summary={
          query.isLoading ? (
            <SummarySkeleton contentHeight={14} />
          ) : (
            nextStep && <NextStepCard {...nextStep} />
          )
        }
        header={hasPlans && <SectionHeading title="Your plans" />}
        footer={
          <>
            {hasPlans && <NoticeLine text={ADVICE_NOTICE} />}
            <OfflineNotice text="New plans need an internet connection." />
          </>
        }
        empty={
          <EmptyPlaceholder
            icon="flag"
            badge={{ icon: 'sparkles', tone: 'highlight' }}
            title="No plans yet"
            message="Describe an asset or a situation, and get a step-by-step plan toward your goals."
            action={{ label: 'Create your first plan', icon: 'add', ...createAction }}
          />
        }
      />
    </Screen>
  );
}
