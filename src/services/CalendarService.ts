// SEAM: replaced by its feature.
export type CalendarService = object;
