import type { CreatePlanRequest } from '../../services/generated/schema';

export type PlanPrefill = Partial<Omit<CreatePlanRequest, 'id'>>;

export type PlanRoutes = {
  PlanCreate: PlanPrefill | undefined;
  PlanDetail: { planId: string };
};
