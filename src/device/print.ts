// SEAM: replaced by its feature.
export const print = {};
