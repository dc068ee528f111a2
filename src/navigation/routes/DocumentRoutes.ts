// SEAM: replaced by its feature.
export type DocumentRoutes = {
  DocumentDetail: { documentId: string; pageIndex?: number; highlightQuery?: string };
};
