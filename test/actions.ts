import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import type { TestServices } from './createTestServices';

type Name = string | RegExp;

/** Waits for the control, then presses it. */
export async function pressControl(role: string, name: Name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

/** Replaces a field's text in one change, as pasting or dictation does. */
export async function fillField(label: Name, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Opens a date or time control and confirms `value` in the picker. */
export async function pickDate(controlName: Name, value: Date | number) {
  await pressButton(controlName);
  const picker = await screen.findByTestId('date-picker');
  await act(async () => picker.props.onConfirm(new Date(value)));
}

/** From the Patients tab. */
export async function openPatient(fullName = 'Helena Duarte') {
  await pressButton(new RegExp(fullName));
  await screen.findByRole('button', { name: 'New session' });
}

/** From the Patients tab, opens a row of the patient's timeline. Index 0 is the newest. */
export async function openTimelineEntry(entryIndex = 0, fullName = 'Helena Duarte') {
  await openPatient(fullName);
  await userEvent.press((await screen.findAllByTestId('timeline-entry'))[entryIndex]);
}

/** From the Patients tab. */
export async function openNewSession(fullName = 'Helena Duarte') {
  await openPatient(fullName);
  await pressButton('New session');
  await screen.findByLabelText('Notes');
}

export async function simulateBackground({ appLifecycle, clock }: TestServices, durationMs: number) {
  await act(async () => appLifecycle.setStatus('background'));
  clock.advanceTime(durationMs);
  await act(async () => appLifecycle.setStatus('active'));
}

/** Locks the app and leaves the system prompt open. */
export async function lockApp(services: TestServices) {
  services.authentication.doBiometricsMatch = false;
  await simulateBackground(services, 61_000);
  await screen.findByText('Locked');
}

export async function enterPasscode({ authentication }: TestServices) {
  await act(async () => authentication.closePrompt('succeeded'));
}
