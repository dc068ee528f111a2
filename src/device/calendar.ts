// SEAM: replaced by its feature.
export const calendar = {};
