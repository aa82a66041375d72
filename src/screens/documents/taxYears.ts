import type { SelectOption } from '../../components/modals/OptionSheet';

const SELECTABLE_YEAR_COUNT = 50;

/** Returns the year whose K-1s are arriving now: the last one that has ended. */
export function getFilingTaxYear(): number {
  return new Date().getFullYear() - 1;
}

/** Returns each distinct year as an option, newest first. */
export function toTaxYearOptions(taxYears: number[]): SelectOption<number>[] {
  return [...new Set(taxYears)]
    .sort((left, right) => right - left)
    .map((taxYear) => ({ value: taxYear, label: String(taxYear) }));
}

/** Returns the current year and those before it, and `selectedYear` even when it is older. */
export function getTaxYearOptions(selectedYear?: number | null): SelectOption<number>[] {
  const currentYear = new Date().getFullYear();
  const taxYears = Array.from({ length: SELECTABLE_YEAR_COUNT }, (_, age) => currentYear - age);
  return toTaxYearOptions([...taxYears, selectedYear ?? currentYear]);
}
