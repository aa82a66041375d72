import { weakMapMemoize } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';

const BYTES_PER_KILOBYTE = 1024;

// Reading the locale and constructing a formatter are too slow to repeat for each row of a list.
let deviceLocale: string | undefined;
const getDecimalFormatter = weakMapMemoize(
  (locale: string, maximumFractionDigits: number) =>
    new Intl.NumberFormat(locale, { maximumFractionDigits }),
);

/** Makes `getDeviceLocale` read the system's setting again. */
export function invalidateDeviceLocale() {
  deviceLocale = undefined;
}

/** Returns the BCP 47 tag of the device's preferred locale. */
export function getDeviceLocale(): string {
  deviceLocale ??= getLocales()[0].languageTag;
  return deviceLocale;
}

/** Formats a number with the locale's separators: `4,000`. */
export function formatDecimal(value: number, maximumFractionDigits = 0): string {
  return getDecimalFormatter(getDeviceLocale(), maximumFractionDigits).format(value);
}

/** Formats a count with its noun, joined by a no-break space: `1 member`, `38 members`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatDecimal(count)}\u00A0${count === 1 ? singular : plural}`;
}

/** Formats a size in binary units, which the upload limit also uses: `412 KB`, `1.2 MB`. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  if (kilobytes < BYTES_PER_KILOBYTE) {
    return `${formatDecimal(kilobytes)}\u00A0KB`;
  }
  const megabytes = kilobytes / BYTES_PER_KILOBYTE;
  if (megabytes < BYTES_PER_KILOBYTE) {
    return `${formatDecimal(megabytes, 1)}\u00A0MB`;
  }
  return `${formatDecimal(megabytes / BYTES_PER_KILOBYTE, 1)}\u00A0GB`;
}

/** Formats an estimated chance or share. Rounding never presents it as 0% or 100%. */
export function formatFractionAsPercent(fraction: number): string {
  if (fraction < 0.01) return '<1%';
  if (fraction > 0.99) return '>99%';
  return `${Math.round(fraction * 100)}%`;
}
