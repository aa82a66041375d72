import { createRequestThunk } from './thunkServices';

/** Resolves to whether the record at a path exists. A cached 404 would show once it is created. */
export const checkRecordExists = createRequestThunk<boolean, string>(
  'records/checkRecordExists',
  async (url, { extra, rejectWithValue }) => {
    const { error } = await extra.apiClient.send({ url });
    return error && error.code !== 'not_found' ? rejectWithValue(error) : !error;
  },
);
