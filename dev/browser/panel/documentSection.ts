// SEAM: replaced by its feature.
import type { Fakes } from '../../createFakes';
import type { PanelSection } from './PanelSection';

export function createDocumentSection(_fakes: Fakes): PanelSection {
  return { title: 'Documents', controls: [] };
}
