export type PatientRoutes = {
  /** With `highlightQuery`, it opens on the general notes. */
  PatientDetail: { patientId: string; highlightQuery?: string };
  /** Without `patientId`, the form creates a patient. */
  PatientForm: { patientId?: string };
};
