export type ValuationRoutes = {
  ValuationDetail: { valuationId: string };
};
