import {createRoot} from 'react-dom/client';
import {createWebAdapters} from '../../src/platform/web';
import {addStandIns, DevApp} from '../DevApp';

createRoot(document.getElementById('root')!).render(
  <DevApp adapters={addStandIns(createWebAdapters())} />,
);
