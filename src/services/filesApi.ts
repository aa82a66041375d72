import { baseApi } from './baseApi';
import type { AccountExportUrl, SignedUrl, StorageUsage, TaxPackageUrl } from './generated/schema';
import { createRequestThunk } from './thunkServices';

const filesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getStorageUsage: build.query<StorageUsage, void>({
      query: () => ({ url: '/storage' }),
      providesTags: ['Document'],
    }),
  }),
});

export const { useGetStorageUsageQuery } = filesApi;

/** A URL is signed for each download and never cached, so none can expire before its use. */
function createSigningThunk<Result, Argument>(name: string, getPath: (value: Argument) => string) {
  return createRequestThunk<Result, Argument>(name, async (value, { extra, rejectWithValue }) => {
    const { data, error } = await extra.apiClient.send<Result>({ url: getPath(value) });
    return error ? rejectWithValue(error) : data;
  });
}

export const signFileUrl = createSigningThunk<SignedUrl, string>(
  'files/signFileUrl',
  (fileKey) => `/files/${fileKey}/url`,
);

export const signTaxPackageUrl = createSigningThunk<TaxPackageUrl, number>(
  'files/signTaxPackageUrl',
  (taxYear) => `/tax-years/${taxYear}/package-url`,
);

export const signAccountExportUrl = createSigningThunk<AccountExportUrl, void>(
  'files/signAccountExportUrl',
  () => '/users/me/export-url',
);

export const signDealAttachmentUrl = createSigningThunk<SignedUrl, string>(
  'files/signDealAttachmentUrl',
  (dealId) => `/deals/${dealId}/attachment-url`,
);
