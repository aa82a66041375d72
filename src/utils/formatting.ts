import { getLocales } from 'expo-localization';

const BYTES_PER_KILOBYTE = 1024;

/** Returns the BCP 47 tag of the device's preferred locale. */
export function getDeviceLocale(): string {
  return getLocales()[0].languageTag;
}

/** Formats a number with the locale's separators: `4,000`. */
export function formatDecimal(value: number, maximumFractionDigits = 0): string {
  return value.toLocaleString(getDeviceLocale(), { maximumFractionDigits });
}

/** Formats a count with its noun: `1 member`, `38 members`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatDecimal(count)} ${count === 1 ? singular : plural}`;
}

/** Formats a size in binary units, which the upload limit also uses: `412 KB`, `1.2 MB`. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  if (kilobytes < BYTES_PER_KILOBYTE) {
    return `${formatDecimal(kilobytes)} KB`;
  }
  const megabytes = kilobytes / BYTES_PER_KILOBYTE;
  if (megabytes < BYTES_PER_KILOBYTE) {
    return `${formatDecimal(megabytes, 1)} MB`;
  }
  return `${formatDecimal(megabytes / BYTES_PER_KILOBYTE, 1)} GB`;
}

/** Formats an estimated chance or share. Rounding never presents it as 0% or 100%. */
export function formatPercentage(fraction: number): string {
  if (fraction < 0.01) return '<1%';
  if (fraction > 0.99) return '>99%';
  return `${Math.round(fraction * 100)}%`;
}
