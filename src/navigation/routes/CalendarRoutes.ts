// SEAM: replaced by its feature.
export type CalendarRoutes = {
  CalendarSettings: undefined;
};
