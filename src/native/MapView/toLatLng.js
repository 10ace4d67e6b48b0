export function toLatLng({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}
