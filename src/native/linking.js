import { Linking, Platform } from 'react-native';

const COORDINATE_DECIMAL_COUNT = 6;

async function openNavigation({ lat, lng }) {
  const destination = [lat, lng]
    .map(degrees => degrees.toFixed(COORDINATE_DECIMAL_COUNT))
    .join(',');
  const mapsAppUrl =
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${destination}`
      : `geo:0,0?q=${destination}`;
  try {
    await Linking.openURL(mapsAppUrl);
  } catch {
    await Linking.openURL(
      `https://www.google.com/maps/dir/?api=1&destination=${destination}`,
    );
  }
}

// openURL rejects when no app handles the URL. canOpenURL is avoided because
// it needs every scheme declared in both native projects.
export const linking = {
  openUrl: url => Linking.openURL(url),
  openNavigation,
  openSettings: () => Linking.openSettings(),
};
