import type { DocumentRoutes } from '../../navigation/routes/DocumentRoutes';
import type { ScreenMap } from '../../navigation/routes/RootRoutes';
import { DocumentDetailScreen } from './DocumentDetailScreen';
import { DocumentFormScreen } from './DocumentFormScreen';
import { DocumentOriginalScreen } from './DocumentOriginalScreen';
import { DocumentImportScreen } from './import/DocumentImportScreen';
import { PageEditorScreen } from './PageEditorScreen';

export const DOCUMENT_SCREENS: ScreenMap<DocumentRoutes> = {
  DocumentDetail: { component: DocumentDetailScreen },
  DocumentForm: { component: DocumentFormScreen, isFlow: true },
  DocumentImport: { component: DocumentImportScreen, isFlow: true },
  DocumentOriginal: { component: DocumentOriginalScreen },
  DocumentPageEditor: { component: PageEditorScreen, isFlow: true },
};
