import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/App.tsx';
import { nativeDevice } from './src/device/nativeDevice.ts';
import { defineLocationTask } from './src/tasks/locationSharing.task.ts';

// The system can start the app for a location update without mounting any UI, so the task is defined at module scope.
defineLocationTask(nativeDevice);

registerRootComponent(() =>
  createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { device: nativeDevice }),
  ),
);
