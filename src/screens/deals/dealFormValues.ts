import { mixed, object, string, type InferType } from 'yup';

import { apiLimits } from '../../services/generated/apiLimits';
import type { Deal, DealAttachment, DealRequest } from '../../services/generated/schema';
import { amountTextSchema, formatAmountText, parseAmountText } from '../../utils/amountParsing';
import { getDeviceCurrency } from '../../utils/currencies';
import { createOptionalTextSchema, createRequiredTextSchema } from '../../utils/fieldSchemas';

export const dealLimits = apiLimits.DealRequest;

/** A percentage has no thousands, so either separator is the decimal one. */
const PERCENT_PATTERN = /^(\d+(?:[.,]\d{1,2})?) ?%?$/;

function parsePercent(text: string): number | undefined {
  const digits = PERCENT_PATTERN.exec(text.trim())?.[1];
  return digits === undefined ? undefined : Number(digits.replace(',', '.'));
}

function isValidPercent(text: string): boolean {
  const { minimum, maximum } = dealLimits.targetReturnPercent;
  const percent = parsePercent(text);
  return percent === undefined ? text.trim() === '' : percent >= minimum && percent <= maximum;
}

function addMissingScheme(link: string): string {
  return link === '' || link.includes('://') ? link : `https://${link}`;
}

function isValidLink(link: string): boolean {
  return (
    link === '' || (/^https:\/\/[^\s/@]+\.[^\s/@]+(\/\S*)?$/i.test(link) && URL.canParse(link))
  );
}

export const dealFormSchema = object({
  groupId: string().nullable().defined(),
  title: createRequiredTextSchema(dealLimits.title, 'Give the deal a title.'),
  sponsor: createRequiredTextSchema(dealLimits.sponsor, 'Say who is offering it.'),
  category: string().oneOf(dealLimits.category.enum).required('Choose a category.'),
  summary: createRequiredTextSchema(dealLimits.summary, 'Describe the deal.'),
  relation: string().oneOf(dealLimits.relation.enum).required('Say what your stake is.'),
  currency: string().required(),
  minimumAmount: amountTextSchema,
  targetReturnPercent: string()
    .defined()
    .test(
      'percent',
      `Enter a percentage above 0 and up to ${dealLimits.targetReturnPercent.maximum}.`,
      isValidPercent,
    ),
  closingDate: string().defined(),
  link: createOptionalTextSchema(dealLimits.link)
    .transform(addMissingScheme)
    .test('https', 'Enter a secure web address, such as https://example.com.', isValidLink),
  attachment: mixed<DealAttachment>().nullable().defined(),
});

export type DealFormValues = InferType<typeof dealFormSchema>;

/** The category and the relation start unset, so that neither is posted by default. */
export function getDefaultValues(deal?: Deal, groupId?: string): Partial<DealFormValues> {
  const currency = deal?.currency ?? getDeviceCurrency();
  return {
    groupId: groupId ?? null,
    title: deal?.title ?? '',
    sponsor: deal?.sponsor ?? '',
    category: deal?.category,
    summary: deal?.summary ?? '',
    relation: deal?.relation,
    currency,
    minimumAmount: formatAmountText(deal?.minimumAmount, currency),
    targetReturnPercent: String(deal?.targetReturnPercent ?? ''),
    closingDate: deal?.closingDate ?? '',
    link: deal?.link ?? '',
    attachment: deal?.attachment ?? null,
  };
}

export function buildDealRequest(values: DealFormValues): DealRequest {
  const { title, sponsor, category, summary, relation, currency, attachment } = values;
  const minimumAmount = parseAmountText(values.minimumAmount, currency).amount;
  return {
    title,
    sponsor,
    category,
    summary,
    relation,
    groupId: values.groupId ?? undefined,
    ...(minimumAmount && { minimumAmount, currency }),
    targetReturnPercent: parsePercent(values.targetReturnPercent),
    closingDate: values.closingDate || undefined,
    link: values.link || undefined,
    attachmentKey: attachment?.key,
    attachmentName: attachment?.name,
  };
}
