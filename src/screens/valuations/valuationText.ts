import type { IconName } from '../../components/common/Icon';
import type { Tone } from '../../constants/palettes';
import { apiLimits } from '../../services/generated/apiLimits';
import type {
  Valuation,
  ValuationCategory,
  ValuationConfidence,
} from '../../services/generated/schema';
import { formatMoney } from '../../utils/money';

export const ESTIMATE_NOTICE = 'Estimate only. Not an appraisal or financial advice.';

interface CategoryStyle {
  label: string;
  icon: IconName;
  tone: Tone;
  /** The facts that most affect the price, shown as the description's placeholder. */
  descriptionHint: string;
}

export const CATEGORY_STYLES: Record<ValuationCategory, CategoryStyle> = {
  real_estate: {
    label: 'Real estate',
    icon: 'home',
    tone: 'accent',
    descriptionHint: 'Town, size, year built, condition and any rent',
  },
  vehicle: {
    label: 'Vehicle',
    icon: 'car-sport',
    tone: 'highlight',
    descriptionHint: 'Make, model, year, mileage and condition',
  },
  watch: {
    label: 'Watch',
    icon: 'watch',
    tone: 'success',
    descriptionHint: 'Brand, reference, year, and box or papers',
  },
  jewelry: {
    label: 'Jewelry',
    icon: 'diamond',
    tone: 'warning',
    descriptionHint: 'Metal, stones, weight and maker',
  },
  art: {
    label: 'Art',
    icon: 'color-palette',
    tone: 'highlight',
    descriptionHint: 'Artist, medium, size and where it came from',
  },
  collectible: {
    label: 'Collectible',
    icon: 'trophy',
    tone: 'warning',
    descriptionHint: 'What it is, its year, edition and condition',
  },
  electronics: {
    label: 'Electronics',
    icon: 'laptop',
    tone: 'accent',
    descriptionHint: 'Brand, model, age and condition',
  },
  business: {
    label: 'Business',
    icon: 'briefcase',
    tone: 'success',
    descriptionHint: 'Industry, yearly revenue and profit, and your share',
  },
  other: {
    label: 'Other',
    icon: 'cube',
    tone: 'neutral',
    descriptionHint: 'What it is, its maker, age and condition',
  },
};

export const CONFIDENCE_STYLES: Record<ValuationConfidence, { label: string; tone: Tone }> = {
  low: { label: 'Low confidence', tone: 'danger' },
  medium: { label: 'Medium confidence', tone: 'warning' },
  high: { label: 'High confidence', tone: 'success' },
};

/** Falls back to the category until the member or the model names the asset. */
export function getValuationTitle({ title, category }: Valuation): string {
  return (
    title ||
    (category === 'other' ? 'Untitled asset' : `${CATEGORY_STYLES[category].label} valuation`)
  );
}

/** `$41,000 to $58,000` */
export function formatRange(range: { low: string; high: string }, currency: string): string {
  return `${formatMoney(range.low, currency)} to ${formatMoney(range.high, currency)}`;
}

/** Describes the asset for a new plan. A value stays text, since a projection is only for savings. */
export function buildPlanScenario(valuation: Valuation): string {
  const { category, currency, description, history } = valuation;
  const [estimate] = history;
  const lines = [
    `I own this asset: ${getValuationTitle(valuation)} (${CATEGORY_STYLES[category].label.toLowerCase()}).`,
    estimate &&
      `An AI estimate puts it at ${formatMoney(estimate.mid, currency)}, in a range of ${formatRange(estimate, currency)}.`,
    description,
  ];
  const characters = [...lines.filter(Boolean).join('\n')];
  return characters.slice(0, apiLimits.CreatePlanRequest.scenario.maxLength).join('');
}
