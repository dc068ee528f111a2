export type DocumentRoutes = {
  DocumentDetail: { documentId: string; pageIndex?: number; highlightQuery?: string };
  DocumentForm: { documentId: string };
  DocumentImport: { patientId?: string };
  DocumentOriginal: { documentId: string };
  DocumentPageEditor: { documentId: string; pageIndex: number };
};
