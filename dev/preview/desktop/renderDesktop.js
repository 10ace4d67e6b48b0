import { useEffect, useRef, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { ControlPanel } from './ControlPanel.js';
import './desktop.css';

function Desktop() {
  const frameRef = useRef(null);
  const [controls, setControls] = useState(null);

  useEffect(() => {
    const handleLaunch = event => setControls(event.detail);
    window.addEventListener('phonelaunch', handleLaunch);
    return () => window.removeEventListener('phonelaunch', handleLaunch);
  }, []);

  function relaunchApp() {
    frameRef.current.contentWindow.location.reload();
  }

  function reinstallApp() {
    localStorage.clear();
    relaunchApp();
  }

  return (
    <main className="desktop">
      <iframe ref={frameRef} className="phone" title="Dropline" src="/" />
      <aside className="control-panel">
        <h1>Preview controls</h1>
        {controls && <ControlPanel controls={controls} />}
        <footer>
          <button type="button" onClick={relaunchApp}>
            Relaunch
          </button>
          <button type="button" onClick={reinstallApp}>
            Reinstall
          </button>
        </footer>
      </aside>
    </main>
  );
}

export function renderDesktop(container) {
  createRoot(container).render(<Desktop />);
}
