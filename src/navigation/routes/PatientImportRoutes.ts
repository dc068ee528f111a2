export type PatientImportRoutes = {
  PatientImport: undefined;
};
