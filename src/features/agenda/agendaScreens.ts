import type { AgendaRoutes } from '../../navigation/routes/AgendaRoutes';
import type { ScreenMap } from '../../navigation/routes/RootRoutes';
import { SessionsAwaitingAttendanceScreen, SessionsNeedingNotesScreen } from './PendingSessionsScreen';

export const AGENDA_SCREENS: ScreenMap<AgendaRoutes> = {
  SessionsNeedingNotes: { component: SessionsNeedingNotesScreen },
  SessionsAwaitingAttendance: { component: SessionsAwaitingAttendanceScreen },
};
