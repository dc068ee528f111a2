export type FeeRoutes = {
  UnpaidSessions: undefined;
};
