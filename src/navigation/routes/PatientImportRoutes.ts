// SEAM: replaced by its feature.
export type PatientImportRoutes = {
  PatientImport: undefined;
};
