import { string } from 'yup';

import { formatDecimal } from './formatting';
import { countCharacters, normalizeText } from './textLength';

interface TextLimits {
  minLength?: number;
  maxLength: number;
}

function createTextSchema(requiredMessage: string | undefined, limits: TextLimits) {
  const { minLength = 0, maxLength } = limits;
  // yup's own `min` and `max` count UTF-16 units, in which an emoji is two.
  return string()
    .defined()
    .transform(normalizeText)
    .test('length', (text, { createError }) => {
      const length = countCharacters(text);
      if (length === 0) return !requiredMessage || createError({ message: requiredMessage });
      if (length < minLength) {
        return createError({ message: `Use at least ${minLength} characters.` });
      }
      if (length > maxLength) {
        return createError({ message: `Use at most ${formatDecimal(maxLength)} characters.` });
      }
      return true;
    });
}

/** A mandatory text field. `limits` is its entry in `apiLimits`. The value is submitted trimmed. */
export function createRequiredTextSchema(limits: TextLimits, requiredMessage: string) {
  return createTextSchema(requiredMessage, limits);
}

/** A text field that may stay empty, in which case its value is the empty string. */
export function createOptionalTextSchema(limits: TextLimits) {
  return createTextSchema(undefined, limits);
}
