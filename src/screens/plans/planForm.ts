import { array, number, object, string, type InferType } from 'yup';

import { apiLimits } from '../../services/generated/apiLimits';
import type { CreatePlanRequest } from '../../services/generated/schema';
import type { PlanPrefill } from '../../types/routes/planRoutes';
import { amountTextSchema, formatAmountText, parseAmountText } from '../../utils/amountParsing';
import { getDeviceCurrency } from '../../utils/currencies';
import { createRequiredTextSchema } from '../../utils/fieldSchemas';

const DEFAULT_HORIZON_YEARS = 10;

export const planLimits = apiLimits.CreatePlanRequest;

export const planFormSchema = object({
  title: createRequiredTextSchema(planLimits.title, 'Give your plan a title.'),
  scenario: createRequiredTextSchema(planLimits.scenario, 'Tell us what you’re planning for.'),
  goals: array(createRequiredTextSchema(planLimits.goals.items, 'Enter a goal.'))
    .defined()
    .min(planLimits.goals.minItems, 'Add at least one goal.'),
  horizonYears: number().required(),
  risk: string().oneOf(planLimits.risk.enum).required(),
  currency: string().required(),
  initialBalance: amountTextSchema,
  monthlyContribution: amountTextSchema,
  targetAmount: amountTextSchema.test(
    'positive',
    'Enter a goal above zero, or leave this empty.',
    (text, { parent }) => Number(parseAmountText(text, parent.currency).amount) !== 0,
  ),
});

export type PlanFormValues = InferType<typeof planFormSchema>;

export function getPlanFormValues(prefill: PlanPrefill = {}): PlanFormValues {
  const currency = prefill.currency ?? getDeviceCurrency();
  return {
    title: prefill.title ?? '',
    scenario: prefill.scenario ?? '',
    goals: prefill.goals ?? [],
    horizonYears: prefill.horizonYears ?? DEFAULT_HORIZON_YEARS,
    risk: prefill.risk ?? 'medium',
    currency,
    initialBalance: formatAmountText(prefill.initialBalance, currency),
    monthlyContribution: formatAmountText(prefill.monthlyContribution, currency),
    targetAmount: formatAmountText(prefill.targetAmount, currency),
  };
}

/** The currency is sent only with an amount, since a plan without amounts has no projection. */
export function buildPlanRequest(values: PlanFormValues): CreatePlanRequest {
  const { currency, initialBalance, monthlyContribution, targetAmount, ...textValues } = values;
  const amounts = {
    initialBalance: parseAmountText(initialBalance, currency).amount,
    monthlyContribution: parseAmountText(monthlyContribution, currency).amount,
    targetAmount: parseAmountText(targetAmount, currency).amount,
  };
  const hasAmount = Object.values(amounts).some((amount) => amount !== undefined);
  return { ...textValues, ...(hasAmount && { currency, ...amounts }) };
}
