import type { Tone } from '../../constants/palettes';
import type { Plan, RiskTolerance } from '../../services/generated/schema';
import { formatCount } from '../../utils/formatting';

export const ADVICE_NOTICE = 'Not financial advice. Estimates only.';

export const RISK_LABELS: Record<RiskTolerance, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
};

export function formatPlanSubtitle({ horizonYears, risk }: Plan): string {
  return `${formatCount(horizonYears, 'year')} · ${RISK_LABELS[risk]} risk`;
}

export function countDoneSteps({ steps }: Plan): number {
  return steps.filter((step) => step.isDone).length;
}

export function getChanceTone(probability: number): Tone {
  if (probability >= 0.75) return 'success';
  return probability >= 0.5 ? 'warning' : 'danger';
}
