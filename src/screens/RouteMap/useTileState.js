import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsOffline } from '../../store/selectors';

export const TILE_TIMEOUT_MS = 12 * 1000;

/**
 * The map reports no tile errors: Android stays silent, and iOS reports a load
 * even after a failure. A timeout and the connection stand in for that event.
 *
 * @returns {{ tileState: 'ok' | 'failed' | 'offline', handleTilesLoad: () => void }}
 */
export function useTileState() {
  const isOffline = useSelector(selectIsOffline);
  const [hasLoaded, setHasLoaded] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  function getTileState() {
    if (!hasLoaded && (hasTimedOut || isOffline)) {
      return 'failed';
    }
    return isOffline ? 'offline' : 'ok';
  }

  return {
    tileState: getTileState(),
    handleTilesLoad: () => setHasLoaded(true),
  };
}
