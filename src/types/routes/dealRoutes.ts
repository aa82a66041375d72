export type DealRoutes = {
  DealAttachment: { dealId: string };
  DealCreate: { groupId?: string } | undefined;
  DealDetail: { dealId: string };
  DealEdit: { dealId: string };
  DealInterests: { dealId: string };
};
