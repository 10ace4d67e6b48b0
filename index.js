// Must run first: it adds the crypto.getRandomValues that ids and keys need.
import 'react-native-get-random-values';
import { useState } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/native/createNativeServices';
import { ignoreBackgroundNotificationEvents } from './src/native/notifications';

/** MainActivity and AppDelegate pass the build's settings as props. */
function Root({ apiUrl, appVersion }) {
  const [services] = useState(() =>
    createNativeServices({ apiUrl, appVersion }),
  );
  return <App services={services} />;
}

ignoreBackgroundNotificationEvents();
AppRegistry.registerComponent(appName, () => Root);
