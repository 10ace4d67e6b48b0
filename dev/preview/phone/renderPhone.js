import { createRoot } from 'react-dom/client';
import { App } from '../../../src/App.js';
import { createPreviewControls } from '../previewControls.js';
import { createPreviewServices } from '../services/createPreviewServices.js';
import './phone.css';
import { simulateFontScale } from './simulateFontScale.js';
import { StatusBar } from './StatusBar.js';

export async function renderPhone(container) {
  // A phone has its fonts before the first layout.
  await Promise.all([...document.fonts].map(font => font.load()));

  const controls = createPreviewControls();
  window.previewControls = controls;
  window.parent.dispatchEvent(
    new CustomEvent('phonelaunch', { detail: controls }),
  );
  simulateFontScale(controls);

  createRoot(container).render(
    <>
      <App services={createPreviewServices(controls)} />
      <StatusBar controls={controls} />
    </>,
  );
}
