import { baseApi } from './baseApi';
import type { CreateReportRequest, Report } from './generated/schema';

export const reportsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    createReport: build.mutation<Report, CreateReportRequest>({
      query: (data) => ({ url: '/reports', method: 'POST', data }),
    }),
  }),
});
