export type HelpRoutes = {
  HelpCenter: undefined;
  HelpArticle: { articleId: string };
  SupportTicketCreate: undefined;
};
