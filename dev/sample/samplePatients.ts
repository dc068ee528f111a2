import type { PatientFields } from '../../src/domain/patient';
import type { SessionStatus } from '../../src/domain/session';
import type { SampleTopic } from './sampleNotes';

export interface SamplePatient {
  id: string;
  fields: Partial<PatientFields> & { fullName: string };
  topic: SampleTopic;
  /** The weekly time, as days after today and a local hour. Absent for a patient with no sessions. */
  schedule?: { dayOffset: number; hour: number; pastWeekCount: number; futureWeekCount: number };
  /** Statuses that differ from the default, by weeks from this one. */
  statusByWeek?: Record<number, SessionStatus>;
  isLastNoteMissing?: boolean;
  unpaidSessionCount?: number;
}

// All people and numbers are fictional.
export const SAMPLE_PATIENTS: SamplePatient[] = [
  {
    id: 'sample-helena',
    fields: {
      fullName: 'Helena Duarte',
      preferredName: 'Lena',
      birthDate: '1992-05-14',
      phone: '(555) 010-0142',
      email: 'lena@example.com',
      emergencyContact: 'Marta Duarte, (555) 010-0177',
      feeCents: 14_000,
      notes:
        'Referred by her psychiatrist for panic attacks. Prefers morning sessions. Sertraline 50 mg since September.',
    },
    topic: 'panic',
    schedule: { dayOffset: 0, hour: 10, pastWeekCount: 14, futureWeekCount: 12 },
    statusByWeek: { [-3]: 'missed' },
    unpaidSessionCount: 2,
  },
  {
    id: 'sample-noah',
    fields: { fullName: 'Noah Weiss', birthDate: '2001-11-02', phone: '(555) 010-0119', feeCents: 12_000 },
    topic: 'mood',
    schedule: { dayOffset: 0, hour: 11, pastWeekCount: 6, futureWeekCount: 8 },
    statusByWeek: { 0: 'scheduled' },
  },
  {
    id: 'sample-maya',
    fields: {
      fullName: 'Maya Thompson',
      birthDate: '1988-02-23',
      email: 'maya.t@example.com',
      feeCents: 14_000,
    },
    topic: 'panic',
    schedule: { dayOffset: 0, hour: 17, pastWeekCount: 5, futureWeekCount: 10 },
  },
  {
    id: 'sample-jose',
    fields: {
      fullName: 'José Álvarez',
      preferredName: 'Pepe',
      birthDate: '1975-08-30',
      phone: '(555) 010-0163',
      feeCents: 14_000,
      notes: 'History of insomnia in winter.',
    },
    topic: 'work',
    schedule: { dayOffset: 1, hour: 9, pastWeekCount: 9, futureWeekCount: 2 },
    unpaidSessionCount: 1,
  },
  {
    id: 'sample-camille',
    fields: {
      fullName: 'Camille Roux',
      birthDate: '2010-04-09',
      emergencyContact: 'Anne Roux (mother), (555) 010-0108',
      feeCents: 11_000,
    },
    topic: 'mood',
    schedule: { dayOffset: 1, hour: 16, pastWeekCount: 7, futureWeekCount: 9 },
    statusByWeek: { [-2]: 'cancelled' },
  },
  {
    id: 'sample-ben',
    fields: { fullName: 'Ben Lindqvist', birthDate: '1983-12-17', phone: '(555) 010-0131' },
    topic: 'grief',
    schedule: { dayOffset: 2, hour: 14, pastWeekCount: 4, futureWeekCount: 8 },
    isLastNoteMissing: true,
  },
  {
    id: 'sample-amara',
    fields: {
      fullName: 'Amara Okafor',
      birthDate: '1995-07-21',
      email: 'amara@example.com',
      feeCents: 14_000,
    },
    topic: 'work',
    schedule: { dayOffset: 3, hour: 10, pastWeekCount: 8, futureWeekCount: 8 },
  },
  {
    id: 'sample-imran',
    fields: {
      fullName: 'Imran Siddiqui',
      birthDate: '1990-01-05',
      phone: '(555) 010-0154',
      feeCents: 9_000,
      notes: 'Night-shift nurse. Reduced fee agreed until spring.',
    },
    topic: 'work',
    schedule: { dayOffset: 3, hour: 15, pastWeekCount: 6, futureWeekCount: 6 },
    statusByWeek: { [-1]: 'missed' },
  },
  {
    id: 'sample-yuki',
    fields: { fullName: 'Yuki Tanaka', birthDate: '1968-10-12', phone: '(555) 010-0186', feeCents: 14_000 },
    topic: 'grief',
    schedule: { dayOffset: 4, hour: 11, pastWeekCount: 3, futureWeekCount: 10 },
    isLastNoteMissing: true,
  },
  {
    id: 'sample-daniel',
    fields: {
      fullName: 'Daniel Park',
      phone: '(555) 010-0125',
      notes: 'First contact by phone. Asked for evening times.',
    },
    topic: 'work',
  },
  {
    id: 'sample-ingrid',
    fields: {
      fullName: 'Ingrid Møller',
      birthDate: '1979-03-28',
      status: 'archived',
      notes: 'Care completed. Insomnia resolved.',
    },
    topic: 'mood',
    schedule: { dayOffset: -120, hour: 13, pastWeekCount: 5, futureWeekCount: 0 },
  },
];
