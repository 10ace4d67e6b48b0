import moment from 'moment';
import { useEffect, useState } from 'react';
import { Glyph } from '../Glyph.js';
import { useControlState } from '../useControlState.js';

const CLOCK_INTERVAL_MS = 5000;

function formatCurrentTime() {
  return moment().format('HH:mm');
}

export function StatusBar({ controls }) {
  const { isOffline } = useControlState(controls);
  const [time, setTime] = useState(formatCurrentTime);

  useEffect(() => {
    const timer = setInterval(
      () => setTime(formatCurrentTime()),
      CLOCK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  const iconNames = isOffline
    ? ['airplane', 'battery-80']
    : ['signal', 'wifi', 'battery-80'];
  // CSS draws the time, so that a test's text query matches only the app.
  return (
    <div className="status-bar" aria-hidden="true" data-time={time}>
      {iconNames.map(name => (
        <Glyph key={name} name={name} />
      ))}
    </div>
  );
}
