// SEAM: replaced by its feature.
export type PrintService = object;
