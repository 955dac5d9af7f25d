import 'react-native-gesture-handler/jestSetup';
import './unmountAfterEach';
import { configure } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { joinActScope } from './actScope';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// A phone has no Buffer, and libraries choose their implementation by it.
delete globalThis.Buffer;

// Screen transitions start in an animation frame. They end there too, inside an act() scope.
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });
beforeAll(() => {
  // The worklets mock replaces requestAnimationFrame when the test's imports load it.
  const requestFrame = globalThis.requestAnimationFrame;
  globalThis.requestAnimationFrame = (callback) =>
    requestFrame((time) => joinActScope(() => callback(time)));
});

// Screen tests wait for real imports and jobs.
configure({ asyncUtilTimeout: 15_000 });

/** Drops a library's own message, which no change to the app can prevent. */
function ignoreMessage(method, text) {
  const print = console[method];
  console[method] = (message, ...details) => {
    if (!String(message).includes(text)) {
      print(message, ...details);
    }
  };
}

// @react-navigation/stack reads the deprecated InteractionManager when it loads.
ignoreMessage('warn', 'InteractionManager has been deprecated');
// ReanimatedSwipeable mixes both kinds of callback.
ignoreMessage('error', 'Some of the callbacks in the gesture are worklets');
