import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { toLatLng } from './toLatLng';

const STREET_ZOOM = 15;
// Keeps the outermost pins whole and clear of the map's edges.
const FIT_PADDING = { top: 40, right: 40, bottom: 40, left: 40 };

/** Fitting a single point would zoom in as far as the map allows. */
function isSinglePoint([first, ...others]) {
  return others.every(({ lat, lng }) => lat === first.lat && lng === first.lng);
}

function moveCamera(map, coordinates, isAnimated) {
  if (!isSinglePoint(coordinates)) {
    map.fitToCoordinates(coordinates.map(toLatLng), {
      edgePadding: FIT_PADDING,
      animated: isAnimated,
    });
    return;
  }
  const camera = { center: toLatLng(coordinates[0]), zoom: STREET_ZOOM };
  if (isAnimated) {
    map.animateCamera(camera);
  } else {
    map.setCamera(camera);
  }
}

/**
 * Exposes the camera methods on `ref`, and returns the ref for the native map.
 * The latest request waits until `canMove` is true.
 */
export function useMapCamera(ref, canMove) {
  const mapRef = useRef(null);
  const hasMovedRef = useRef(false);
  const [targetCoordinates, setTargetCoordinates] = useState([]);
  const shouldReduceMotion = useReducedMotion();

  useImperativeHandle(
    ref,
    () => ({
      // The copy makes a repeated request move the camera again.
      fitToCoordinates: coordinates => setTargetCoordinates([...coordinates]),
      centerOn: coordinate => setTargetCoordinates([coordinate]),
    }),
    [],
  );

  useEffect(() => {
    if (!canMove || targetCoordinates.length === 0) {
      return;
    }
    // An animated first move would fly in from the whole world.
    const isAnimated = hasMovedRef.current && !shouldReduceMotion;
    moveCamera(mapRef.current, targetCoordinates, isAnimated);
    hasMovedRef.current = true;
  }, [canMove, targetCoordinates, shouldReduceMotion]);

  return mapRef;
}
