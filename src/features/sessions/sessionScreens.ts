import type { ScreenMap } from '../../navigation/routes/RootRoutes';
import type { SessionRoutes } from '../../navigation/routes/SessionRoutes';
import { SessionEditorScreen } from './SessionEditorScreen';

export const SESSION_SCREENS: ScreenMap<SessionRoutes> = {
  SessionEditor: { component: SessionEditorScreen, isFlow: true },
};
