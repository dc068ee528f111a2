// SEAM: replaced by its feature.
export type FeeRoutes = {
  UnpaidSessions: undefined;
};
