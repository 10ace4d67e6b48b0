import { divIcon, marker, polyline } from 'leaflet';

const PIN_SIZE = 32;
const EMPHASIZED_PIN_SIZE = 40;
const POSITION_SIZE = 44;

export function createPinLayer(pin, onPress) {
  const element = document.createElement('button');
  element.className = 'map-pin';
  element.textContent = pin.label;
  element.style.background = pin.color;
  element.style.color = pin.textColor;
  element.setAttribute('aria-label', pin.accessibilityLabel);

  const size = pin.isEmphasized ? EMPHASIZED_PIN_SIZE : PIN_SIZE;
  return marker(pin, {
    icon: divIcon({ html: element, className: '', iconSize: [size, size] }),
    keyboard: false,
    zIndexOffset: pin.isEmphasized ? 1000 : 0,
  }).on('click', () => onPress(pin.id));
}

export function createPolylineLayer({ coordinates, color, width }) {
  return polyline(coordinates, { color, weight: width, interactive: false });
}

export function createPositionLayer(position) {
  return marker(position, {
    icon: divIcon({
      className: 'map-position',
      iconSize: [POSITION_SIZE, POSITION_SIZE],
    }),
    interactive: false,
    keyboard: false,
    zIndexOffset: -1000,
  });
}
