import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import { type ApiState, baseApi } from './baseApi';
import type {
  CreatePlanRequest,
  CreateProjectionRequest,
  Plan,
  PlanList,
  Projection,
} from './generated/schema';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

const LIST_TAG = { type: 'Plan', id: 'LIST' } as const;
const PROJECTION_RETENTION_SECONDS = 30;

type ApiDispatch = ThunkDispatch<ApiState, unknown, UnknownAction>;

interface StepUpdate {
  planId: string;
  order: number;
  isDone: boolean;
}

function getPlanTags(planId: string) {
  return [LIST_TAG, { type: 'Plan', id: planId } as const];
}

/** Applies `update` to the plan in the list and in its own entry. Returns a function that undoes it. */
function updateCachedPlan(dispatch: ApiDispatch, planId: string, update: (plan: Plan) => void) {
  const patches: { undo: () => void }[] = [
    dispatch(plansApi.util.updateQueryData('getPlan', planId, update)),
    dispatch(
      plansApi.util.updateQueryData('listPlans', undefined, ({ pages }) => {
        const plan = pages.flatMap((page) => page.items).find(({ id }) => id === planId);
        if (plan) update(plan);
      }),
    ),
  ];
  return () => patches.forEach((patch) => patch.undo());
}

export const plansApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listPlans: build.infiniteQuery<PlanList, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/plans', params: { cursor: pageParam } }),
      providesTags: [LIST_TAG],
    }),
    getPlan: build.query<Plan, string>({
      query: (planId) => ({ url: `/plans/${planId}` }),
      providesTags: (_plan, _error, planId) => [{ type: 'Plan', id: planId }],
    }),
    createPlan: build.mutation<Plan, CreatePlanRequest>({
      query: (data) => ({ url: '/plans', method: 'POST', data }),
      invalidatesTags: [LIST_TAG],
    }),
    restartPlan: build.mutation<Plan, { planId: string; action: 'regenerate' | 'retry' }>({
      query: ({ planId, action }) => ({ url: `/plans/${planId}/${action}`, method: 'POST' }),
      invalidatesTags: (_plan, _error, { planId }) => getPlanTags(planId),
      // Without this, the old status and its Retry button would show until the refetch answers.
      onQueryStarted: ({ planId }, { dispatch, queryFulfilled }): Promise<void> =>
        queryFulfilled.then(
          ({ data }) => {
            updateCachedPlan(dispatch, planId, (plan) => {
              plan.status = data.status;
            });
          },
          // The caller reports the error.
          () => undefined,
        ),
    }),
    updatePlanStep: build.mutation<Plan, StepUpdate>({
      query: ({ planId, order, isDone }) => ({
        url: `/plans/${planId}/steps/${order}`,
        method: 'PATCH',
        data: { isDone },
      }),
      invalidatesTags: (_plan, _error, { planId }) => getPlanTags(planId),
      async onQueryStarted({ planId, order, isDone }, { dispatch, queryFulfilled }) {
        const undoUpdate = updateCachedPlan(dispatch, planId, (plan) => {
          const step = plan.steps.find((candidate) => candidate.order === order);
          if (step) step.isDone = isDone;
        });
        await queryFulfilled.catch(undoUpdate);
      },
    }),
    deletePlan: build.mutation<void, string>({
      query: (planId) => ({ url: `/plans/${planId}`, method: 'DELETE' }),
      invalidatesTags: [LIST_TAG],
    }),
    // A query although it is a POST: it stores nothing, and equal inputs give equal results.
    getProjection: build.query<Projection, CreateProjectionRequest>({
      query: (data) => ({ url: '/projections', method: 'POST', data }),
      keepUnusedDataFor: PROJECTION_RETENTION_SECONDS,
    }),
  }),
});

export const {
  useCreatePlanMutation,
  useDeletePlanMutation,
  useGetPlanQuery,
  useGetProjectionQuery,
  useListPlansInfiniteQuery,
  useRestartPlanMutation,
  useUpdatePlanStepMutation,
} = plansApi;
