import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from './App';
import { createAppRuntime } from './src/createAppRuntime';
import { createNativeServices } from './src/services/native/createNativeServices';
import { registerHeadlessTask } from './src/services/native/lifecycleService';

// The bundler inlines these settings after metro.config.cjs has validated them.
const serverUrl = new URL(process.env.EXPO_PUBLIC_SERVER_URL).origin;
const sentryDsn = process.env.EXPO_PUBLIC_SENTRY_DSN || null;
const googleMapsKey =
  Platform.OS === 'ios'
    ? process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY
    : process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY;

// The app and the headless task can share a process, which must have one sync coordinator.
const services = createNativeServices({ sentryDsn, hasGoogleMapsKey: Boolean(googleMapsKey) });
const runtime = createAppRuntime(services, { serverUrl });

registerRootComponent(() => createElement(App, { runtime }));
registerHeadlessTask(runtime.runBackgroundSync);
