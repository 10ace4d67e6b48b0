import { layerGroup, map as createMap } from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { DEFAULT_POSITION } from '../previewControls.js';
import { useControlState } from '../useControlState.js';
import { createStreetLayer } from './createStreetLayer.js';
import './map.css';
import {
  createPinLayer,
  createPolylineLayer,
  createPositionLayer,
} from './overlayLayers.js';

const MAX_FIT_ZOOM = 15;
const PIN_MARGIN = 32;
const MAP_OPTIONS = {
  center: DEFAULT_POSITION,
  zoom: 12,
  minZoom: 6,
  maxZoom: 18,
  zoomSnap: 0.25,
  zoomControl: false,
  attributionControl: false,
  // A zoom animation throws if the map is removed before it ends.
  zoomAnimation: false,
  fadeAnimation: false,
  keyboard: false,
};

/** Returns a Leaflet map once its container has a size, and null until then. */
function useLeafletMap(containerRef) {
  const [map, setMap] = useState(null);
  useEffect(() => {
    const leafletMap = createMap(containerRef.current, MAP_OPTIONS);
    const observer = new ResizeObserver(([{ contentRect }]) => {
      if (contentRect.height > 0) {
        leafletMap.invalidateSize();
        setMap(leafletMap);
      }
    });
    observer.observe(containerRef.current);
    return () => {
      observer.disconnect();
      leafletMap.remove();
    };
  }, [containerRef]);
  return map;
}

function addLayer(map, layer) {
  layer.addTo(map);
  return () => {
    layer.remove();
  };
}

function moveCamera(map, { coordinates, shouldKeepZoom }, padding) {
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding ?? {};
  map.fitBounds(coordinates, {
    paddingTopLeft: [left + PIN_MARGIN, top + PIN_MARGIN],
    paddingBottomRight: [right + PIN_MARGIN, bottom + PIN_MARGIN],
    maxZoom: shouldKeepZoom ? map.getZoom() : MAX_FIT_ZOOM,
    animate: false,
  });
}

export function createFakeMapView(controls) {
  return function FakeMapView({ ref, ...props }) {
    const { pins, polylines, currentPosition, isDark } = props;
    const { shouldFailTiles } = useControlState(controls);
    const containerRef = useRef(null);
    const map = useLeafletMap(containerRef);
    const [camera, setCamera] = useState(null);

    const handlePinPress = useEffectEvent(id => props.onPinPress?.(id));
    const handleMapPress = useEffectEvent(() => props.onMapPress?.());
    const handleTilesLoad = useEffectEvent(() => props.onTilesLoad?.());
    const getPadding = useEffectEvent(() => props.padding);

    useImperativeHandle(
      ref,
      () => ({
        fitToCoordinates: coordinates => setCamera({ coordinates }),
        centerOn: coordinate =>
          setCamera({ coordinates: [coordinate], shouldKeepZoom: true }),
      }),
      [],
    );

    useEffect(() => {
      map?.on('click', () => handleMapPress());
    }, [map]);

    useEffect(() => {
      if (map && camera?.coordinates.length > 0) {
        moveCamera(map, camera, getPadding());
      }
    }, [map, camera]);

    useEffect(() => {
      if (map && !shouldFailTiles) {
        const layer = createStreetLayer({ map, isDark });
        layer.on('load', () => handleTilesLoad());
        return addLayer(map, layer);
      }
    }, [map, isDark, shouldFailTiles]);

    useEffect(() => {
      if (map) {
        const layers = [
          ...polylines.map(createPolylineLayer),
          ...pins.map(pin => createPinLayer(pin, id => handlePinPress(id))),
          ...(currentPosition ? [createPositionLayer(currentPosition)] : []),
        ];
        return addLayer(map, layerGroup(layers));
      }
    }, [map, pins, polylines, currentPosition]);

    return <div ref={containerRef} className="map" data-dark={isDark} />;
  };
}
