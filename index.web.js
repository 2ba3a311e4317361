import {createRoot} from 'react-dom/client';
import {App} from './App';
import {createWebAdapters} from './src/platform/web';

createRoot(document.getElementById('root')).render(
  <App adapters={createWebAdapters()} />,
);
