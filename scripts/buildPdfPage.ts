// SEAM: replaced by its feature.
export {};
