import type { ProgressRoutes } from '../../navigation/routes/ProgressRoutes';
import type { ScreenMap } from '../../navigation/routes/RootRoutes';
import { ScoreFormScreen } from './ScoreFormScreen';

export const PROGRESS_SCREENS: ScreenMap<ProgressRoutes> = {
  ScoreForm: { component: ScoreFormScreen, isFlow: true },
};
