import {createRoot} from 'react-dom/client';
import {createWebAdapters} from '../../src/platform/web';
import {prepareDocument} from '../../src/platform/web/prepareDocument';
import {addStandIns, DevApp} from '../DevApp';

prepareDocument();
createRoot(document.getElementById('root')!).render(
  <DevApp adapters={addStandIns(createWebAdapters())} />,
);
