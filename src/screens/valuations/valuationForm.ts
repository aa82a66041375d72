import { array, mixed, object, string, type InferType } from 'yup';

import { apiLimits } from '../../services/generated/apiLimits';
import type { SignedImage, ValuationCategory } from '../../services/generated/schema';
import type { LocalPhoto } from '../../services/photoPicker';
import { createOptionalTextSchema, createRequiredTextSchema } from '../../utils/fieldSchemas';

export const valuationLimits = apiLimits.CreateValuationRequest;

/** A photo that the valuation already has, or one that was just picked. */
export type AssetPhoto = SignedImage | LocalPhoto;

/** What the model looks at. It is the whole form of a re-run. */
export const assetSchema = object({
  photos: array(mixed<AssetPhoto>().defined()).defined(),
  description: createOptionalTextSchema(valuationLimits.description).test(
    'photoOrDescription',
    'Add a photo or describe the asset.',
    (description, { parent }) => description !== '' || parent.photos.length > 0,
  ),
});

export const newValuationSchema = assetSchema.shape({
  title: createOptionalTextSchema(valuationLimits.title),
  category: string<ValuationCategory>().required('Choose a category.'),
  currency: string().required(),
});

export const renameSchema = createRequiredTextSchema(valuationLimits.title, 'Enter a name.');

export type AssetValues = InferType<typeof assetSchema>;
export type NewValuationValues = InferType<typeof newValuationSchema>;
