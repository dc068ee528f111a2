// SEAM: replaced by its feature.
export type StructuringService = object;
export type StructuringServiceFactory = () => StructuringService;
