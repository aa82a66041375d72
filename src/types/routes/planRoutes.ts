export type PlanRoutes = {
  PlanCreate: { title?: string; scenario?: string } | undefined;
  PlanDetail: { planId: string };
};
