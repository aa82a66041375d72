export type ValuationRoutes = {
  ValuationCreate: undefined;
  ValuationDetail: { valuationId: string };
  ValuationRerun: { valuationId: string };
};
