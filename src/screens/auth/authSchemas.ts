import { object, string } from 'yup';

import { apiLimits } from '../../services/generated/apiLimits';
import { createRequiredTextSchema } from '../../utils/fieldSchemas';

const MIN_PASSWORD_LENGTH = apiLimits.Password.minLength;

export const NEW_PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters.`;
export const RESET_CODE_LENGTH = apiLimits.ConfirmPasswordResetRequest.code.maxLength;

const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

const emailSchema = createRequiredTextSchema(apiLimits.Email, 'Enter your email address.')
  .lowercase()
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, {
    message: INVALID_EMAIL_MESSAGE,
    excludeEmptyString: true,
  });

/** A password is sent as typed: it is neither trimmed nor normalized. */
const passwordSchema = string()
  .defined()
  .test('length', (password, { createError }) => {
    if (password === '') return createError({ message: 'Enter a password.' });
    if (Array.from(password).length < MIN_PASSWORD_LENGTH) {
      return createError({ message: `Use at least ${MIN_PASSWORD_LENGTH} characters.` });
    }
    if (new TextEncoder().encode(password).length > apiLimits.Password['x-maxBytes']) {
      return createError({ message: 'This password is too long.' });
    }
    return true;
  });

export const displayNameSchema = createRequiredTextSchema(
  apiLimits.DisplayName,
  'Enter your name.',
);

export const signInSchema = object({ email: emailSchema, password: passwordSchema });

export const signUpSchema = signInSchema.shape({ displayName: displayNameSchema });

export const passwordResetRequestSchema = object({ email: emailSchema });

export const passwordResetSchema = object({
  code: string()
    .defined()
    .transform((code: string) => code.replace(/[\s-]/g, ''))
    .length(RESET_CODE_LENGTH, `Enter the ${RESET_CODE_LENGTH} characters from the email.`),
  password: passwordSchema,
});

export const passwordChangeSchema = object({
  currentPassword: passwordSchema,
  newPassword: passwordSchema,
});

export const accountDeletionSchema = object({ password: passwordSchema });
