import './src/platform/native/installRandomValues';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { createAppRuntime } from './src/createAppRuntime';
import { createNativeAdapters } from './src/platform/native/createNativeAdapters';
import { nativeComponents } from './src/platform/native/nativeComponents';
import { registerNotificationTask } from './src/platform/native/registerNotificationTask';
import { syncColorScheme } from './src/platform/native/syncColorScheme';

// One runtime per process: it outlives Android's activity, and background tasks share it.
const runtime = createAppRuntime(createNativeAdapters());

runtime.lifecycle.onStart(() => syncColorScheme(runtime.settingsService));
registerNotificationTask(runtime.handleBackgroundAction).catch(runtime.errorReporter.reportError);
SplashScreen.preventAutoHideAsync().catch(runtime.errorReporter.reportError);
registerRootComponent(() =>
  createElement(App, { runtime, components: nativeComponents, onReady: SplashScreen.hide }),
);
