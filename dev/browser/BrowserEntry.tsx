import { use, useState, type ReactNode } from 'react';
import { App } from '../../src/App';
import { clock } from '../../src/device/clock';
import { random } from '../../src/device/random';
import { createFakes } from '../createFakes';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { createBrowserSqlite } from './browserSqlite';
import { IframePdfWebView } from './IframePdfWebView';
import { createAiSection } from './panel/aiSection';
import { createCalendarSection } from './panel/calendarSection';
import { createDataSection, createLockSection, createPhoneSection } from './panel/coreSections';
import { DevPanel } from './panel/DevPanel';
import { createDocumentSection } from './panel/documentSection';
import { PhoneFrame } from './PhoneFrame';
import { PHONE_MODELS, PhoneModelContext, type PhoneModelName } from './PhoneModel';
import './preview.css';
import { PreviewSafeArea } from './PreviewSafeArea';
import { requestPdf } from './requestPdf';
import { prepareStorage } from './startup';

const fakes = createFakes({
  baseClock: clock,
  storage: localStorage,
  externalFiles: browserFiles,
  renderPdf: requestPdf,
});
const services = {
  ...fakes,
  random,
  sqlite: fakes.sqliteFaults.wrapService(createBrowserSqlite(fakes.files)),
  DatePicker: BrowserDatePicker,
  PdfWebView: IframePdfWebView,
  SafeAreaProvider: PreviewSafeArea,
};
const storagePreparation = prepareStorage(services);

export default function BrowserEntry(): ReactNode {
  use(storagePreparation);
  const [modelName, setModelName] = useState<PhoneModelName>('390 × 844');
  const sections = [
    createPhoneSection(fakes, setModelName),
    createLockSection(fakes),
    createDataSection(fakes),
    createAiSection(fakes),
    createCalendarSection(fakes),
    createDocumentSection(fakes),
  ];
  return (
    <div className="preview">
      <PhoneModelContext value={PHONE_MODELS[modelName]}>
        <PhoneFrame authentication={fakes.authentication}>
          <App services={services} />
        </PhoneFrame>
      </PhoneModelContext>
      <DevPanel sections={sections} />
    </div>
  );
}
