import './app.css';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createPreviewServices } from './device/createPreviewServices';

createRoot(document.getElementById('root')!).render(
  <App services={createPreviewServices()} />,
);
