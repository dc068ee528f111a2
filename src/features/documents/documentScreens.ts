// SEAM: replaced by its feature.
import type { DocumentRoutes } from '../../navigation/routes/DocumentRoutes';
import type { ScreenMap } from '../../navigation/routes/RootRoutes';

export const DOCUMENT_SCREENS: ScreenMap<DocumentRoutes> = {
  DocumentDetail: {
    component: function Seam() {
      return null;
    },
  },
};
