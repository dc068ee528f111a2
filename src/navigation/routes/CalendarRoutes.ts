export type CalendarRoutes = {
  CalendarSettings: undefined;
};
