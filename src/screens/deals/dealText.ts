import type { IconName } from '../../components/common/Icon';
import type { ErrorMessages } from '../../services/apiError';
import { apiLimits } from '../../services/generated/apiLimits';
import type { Deal, DealCategory, DealRelation } from '../../services/generated/schema';
import { parseCalendarDate, toCalendarDate } from '../../utils/calendarDates';
import { formatFullDate, formatShortDate } from '../../utils/dates';
import { formatDecimal } from '../../utils/formatting';
import { formatMoney } from '../../utils/money';

export const DEAL_ERROR_MESSAGES: ErrorMessages = {
  deal_closed: 'This deal has been closed.',
  file_unavailable: 'The PDF is no longer available. Attach it again.',
};

export const DEAL_CATEGORIES: Record<DealCategory, { label: string; icon: IconName }> = {
  real_estate: { label: 'Real estate', icon: 'business' },
  private_credit: { label: 'Private credit', icon: 'cash' },
  private_equity: { label: 'Private equity', icon: 'briefcase' },
  startup: { label: 'Startup', icon: 'rocket' },
  fund: { label: 'Fund', icon: 'pie-chart' },
  energy: { label: 'Energy', icon: 'flash' },
  collectibles: { label: 'Collectibles', icon: 'diamond' },
  other: { label: 'Other', icon: 'shapes' },
};

export const CATEGORY_OPTIONS = apiLimits.DealRequest.category.enum.map((value) => ({
  value,
  ...DEAL_CATEGORIES[value],
}));

export const RELATION_LABELS: Record<DealRelation, string> = {
  sponsor: 'Sponsor of this deal',
  investor: 'Investor in this deal',
  no_stake: 'No stake in this deal',
};

interface DealFigure {
  label: string;
  value: string;
}

/** Returns those of the minimum, the target return and the closing date that the deal states. */
export function listDealFigures(deal: Deal, formatClosingDate = formatShortDate): DealFigure[] {
  const { minimumAmount, currency, targetReturnPercent, closingDate } = deal;
  const figures: DealFigure[] = [];
  if (minimumAmount && currency) {
    figures.push({ label: 'Minimum', value: formatMoney(minimumAmount, currency) });
  }
  if (targetReturnPercent) {
    const value = `${formatDecimal(targetReturnPercent, 2)}% a year`;
    figures.push({ label: 'Target return', value });
  }
  if (closingDate) {
    const label = closingDate < toCalendarDate(new Date()) ? 'Was to close' : 'Closes';
    figures.push({ label, value: formatClosingDate(parseCalendarDate(closingDate)) });
  }
  return figures;
}

/** The last line of a card: `9 interested · not verified · edited`. */
export function describeStatus({ interestCount, editedAt }: Deal): string {
  const status =
    interestCount > 0
      ? `${formatDecimal(interestCount)}\u00A0interested · not verified`
      : 'Not verified';
  return editedAt ? `${status} · edited` : status;
}

/** Completes “Shared with …”. */
export function describeAudience({ group, poster }: Deal, currentUserId: string): string {
  if (group) return group.name ?? 'a group you’re no longer in';
  return poster.id === currentUserId ? 'your connections' : 'their connections';
}

/** The scenario of a plan about `deal`. It leaves out the poster's name. */
export function buildPlanScenario(deal: Deal): string {
  const category = DEAL_CATEGORIES[deal.category].label;
  return [
    `I’m considering this deal: ${deal.title} (${category}), sponsored by ${deal.sponsor}.`,
    ...listDealFigures(deal, formatFullDate).map(({ label, value }) => `${label}: ${value}`),
    `Its description, which nobody has verified: ${deal.summary}`,
  ].join('\n');
}
