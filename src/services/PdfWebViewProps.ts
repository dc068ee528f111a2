// SEAM: replaced by its feature.
export type PdfWebViewProps = object;
