import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { Plan, Projection } from '../../services/generated/schema';
import { useGetProjectionQuery } from '../../services/plansApi';
import { getRoundStep } from '../../utils/scales';

const REQUEST_DELAY_MS = 120;
const SLIDER_STEP_COUNT = 100;
const MIN_SLIDER_MAXIMUM = 500;
/** Keeps every position of the slider below the API's limit of 10^12. */
const MAX_SLIDER_MAXIMUM = 9e11;

export type ProjectedPlan = Plan &
  Required<Pick<Plan, 'currency' | 'initialBalance' | 'monthlyContribution' | 'projection'>>;

export function hasProjection(plan: Plan): plan is ProjectedPlan {
  return plan.projection !== undefined;
}

/** The range includes twice the plan's contribution and the one that gives an 80% chance. */
function getSliderRange({ initialBalance, monthlyContribution, projection }: ProjectedPlan) {
  const requiredMaximum = Math.max(
    MIN_SLIDER_MAXIMUM,
    Number(monthlyContribution) * 2,
    Number(projection.requiredMonthlyContribution ?? 0) * 1.25,
    Number(initialBalance) / 100,
  );
  const cappedMaximum = Math.min(requiredMaximum, MAX_SLIDER_MAXIMUM);
  const step = getRoundStep(cappedMaximum / SLIDER_STEP_COUNT);
  return { step, maximum: Math.ceil(cappedMaximum / step) * step };
}

/** The plan's projection for a monthly contribution that the member can vary without saving it. */
export function useWhatIfProjection(plan: ProjectedPlan) {
  const { currency, initialBalance, targetAmount, horizonYears, risk } = plan;
  const plannedContribution = Number(plan.monthlyContribution);
  const [contribution, setContribution] = useState(plannedContribution);
  const requestedContribution = useDebouncedValue(contribution, REQUEST_DELAY_MS);
  const query = useGetProjectionQuery(
    requestedContribution === plannedContribution
      ? skipToken
      : {
          currency,
          initialBalance,
          monthlyContribution: String(requestedContribution),
          targetAmount,
          horizonYears,
          risk,
        },
  );

  const isChanged = contribution !== plannedContribution;
  const hasFailed = isChanged && query.isError && query.currentData === undefined;
  // `data` is the latest result for any amount, which keeps the chart steady during a drag.
  const projection: Projection = (isChanged && !hasFailed && query.data) || plan.projection;

  return {
    projection,
    contribution,
    setContribution,
    resetContribution: () => setContribution(plannedContribution),
    isChanged,
    hasFailed,
    sliderRange: getSliderRange(plan),
  };
}
