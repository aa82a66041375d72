export type DocumentRoutes = {
  DocumentUpload: undefined;
};
