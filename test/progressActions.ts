import { openPatient, pressControl } from './actions';

/** From the Patients tab. */
export async function openProgress() {
  await openPatient();
  await pressControl('radio', 'Progress');
}
