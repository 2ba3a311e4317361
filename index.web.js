import {createRoot} from 'react-dom/client';
import {App} from './App';
import {createWebAdapters} from './src/platform/web';
import {prepareDocument} from './src/platform/web/prepareDocument';

prepareDocument();
createRoot(document.getElementById('root')).render(
  <App adapters={createWebAdapters()} />,
);
