// This import must come first: it adds crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { useEffect } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createHttpApiClient } from './src/api/httpApiClient';
import { App } from './src/App';
import { getApiUrl } from './src/platform/native/apiUrl';
import { createNativeServices } from './src/platform/native/nativeServices';
import { createAppRuntime } from './src/runtime/appRuntime';

const nativeServices = createNativeServices();
const runtime = createAppRuntime({ ...nativeServices, api: createHttpApiClient(getApiUrl()) });

// A background launch renders no component, so the runtime starts outside React.
runtime.start();

/** SceneDelegate.swift sets `launchLink` when a link creates the scene. */
function Root({ launchLink }) {
  useEffect(() => {
    if (launchLink) {
      nativeServices.incomingLinks.publishLink(launchLink);
    }
  }, [launchLink]);

  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(appName, () => Root);
