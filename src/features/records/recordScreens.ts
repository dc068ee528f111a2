import type { RecordRoutes } from '../../navigation/routes/RecordRoutes';
import type { ScreenMap } from '../../navigation/routes/RootRoutes';
import { AiSettingsScreen } from '../ai/AiSettingsScreen';
import { EditRecordScreen } from './EditRecordScreen';
import { NewRecordScreen } from './NewRecordScreen';
import { RecordDetailScreen } from './RecordDetailScreen';
import { AiSheetScreen } from './sheet/AiSheetScreen';

export const RECORD_SCREENS: ScreenMap<RecordRoutes> = {
  AiSettings: { component: AiSettingsScreen, isFlow: true },
  AiSheet: { component: AiSheetScreen, isFlow: true },
  NewRecord: { component: NewRecordScreen, isFlow: true },
  RecordDetail: { component: RecordDetailScreen },
  EditRecord: { component: EditRecordScreen, isFlow: true },
};
