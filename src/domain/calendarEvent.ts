import type { TimeRange } from './calendarDate';
import type { Patient } from './patient';
import { getSessionEnd } from './session';
import type { CalendarTitleStyle } from './settings';
import { getInitials } from './text';

/** All that the app writes to the phone's calendar. */
export interface CalendarEventDetails extends TimeRange {
  title: string;
}

type PatientNames = Pick<Patient, 'fullName' | 'preferredName'>;

/** The values that determine a session's event. `sessions.calendarEventState` holds them as JSON. */
export interface CalendarEventState extends PatientNames {
  calendarId: string;
  titleStyle: CalendarTitleStyle;
  patientId: string;
  startsAt: number;
  durationMin: number;
}

export function parseEventState(serializedState: string): CalendarEventState {
  return JSON.parse(serializedState) as CalendarEventState;
}

export function formatEventTitle(patient: PatientNames, titleStyle: CalendarTitleStyle): string {
  const preferredName = titleStyle === 'name' ? patient.preferredName : null;
  const label = preferredName ?? getInitials(patient.fullName);
  return label === '' ? 'Session' : `Session – ${label}`;
}

export function buildEventDetails(state: CalendarEventState): CalendarEventDetails {
  return {
    title: formatEventTitle(state, state.titleStyle),
    startsAt: state.startsAt,
    endsAt: getSessionEnd(state),
  };
}
