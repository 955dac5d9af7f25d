import { type ReactNode, use } from 'react';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { createBrowserAdapters } from './browser/browserAdapters';
import { createDevEnvironment, type DevEnvironment } from './devEnvironment';
import { DevPanel } from './panel/DevPanel';

async function loadEnvironment(): Promise<DevEnvironment> {
  if (Platform.OS === 'web') {
    const environment = createDevEnvironment(await createBrowserAdapters());
    // Browser flows drive the same controls as the panel.
    Object.assign(globalThis, { devControls: environment.controls });
    return environment;
  }
  // Imported on demand, because Expo's native modules cannot load in a browser.
  const { createPhoneAdapters } = await import('./phoneAdapters');
  return createDevEnvironment(createPhoneAdapters());
}

const environmentPromise = loadEnvironment();

export function DevApp(): ReactNode {
  const { adapters, controls } = use(environmentPromise);
  return (
    <>
      <App adapters={adapters} />
      <DevPanel controls={controls} />
    </>
  );
}
