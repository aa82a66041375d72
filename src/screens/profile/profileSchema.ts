import { array, object } from 'yup';

import { apiLimits } from '../../services/generated/apiLimits';
import { createOptionalTextSchema, createRequiredTextSchema } from '../../utils/fieldSchemas';
import { displayNameSchema } from '../auth/authSchemas';

export const profileLimits = apiLimits.UpdateProfileRequest;

export const profileSchema = object({
  displayName: displayNameSchema,
  handle: createRequiredTextSchema(profileLimits.handle, 'Choose a handle.')
    .transform((handle: string) => handle.replace(/^@/, '').toLowerCase())
    .matches(new RegExp(profileLimits.handle.pattern), {
      message: 'Use only letters a to z, numbers and underscores.',
      excludeEmptyString: true,
    }),
  aboutMe: createOptionalTextSchema(profileLimits.aboutMe),
  interests: array(createRequiredTextSchema(profileLimits.interests.items, 'Enter an interest.'))
    .defined()
    .max(profileLimits.interests.maxItems),
});
