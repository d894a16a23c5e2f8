import './panel.css';
import { createRoot } from 'react-dom/client';
import { PHONE_SIZE, type PanelConfig } from '../config';
import { Panel } from './Panel';

/** Defined by vite.config.mts. */
declare const PANEL_CONFIG: PanelConfig;

createRoot(document.getElementById('root')!).render(
  <main>
    <div className="phone">
      <iframe title="Mastline app" src="/" {...PHONE_SIZE} />
    </div>
    <Panel config={PANEL_CONFIG} />
  </main>,
);
