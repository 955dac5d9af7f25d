import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createServiceContext, type ServiceContext } from '../services/serviceContext';
import { startServices } from '../services/startServices';
import type { ServiceAdapters } from '../types/adapters';

type Startup =
  | { state: 'starting' }
  | { state: 'ready'; services: ServiceContext }
  | { state: 'failed'; error: unknown };

function addBackgroundListener(listener: (isInBackground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background' || state === 'active') {
      listener(state === 'background');
    }
  });
  return () => subscription.remove();
}

/** Opens the stored data and runs the background services while the caller is mounted. */
export function useServiceStartup(adapters: ServiceAdapters): {
  startup: Startup;
  retry: () => void;
} {
  const [startup, setStartup] = useState<Startup>({ state: 'starting' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    async function openAndStartServices(): Promise<(() => void) | null> {
      try {
        const services = await createServiceContext(adapters);
        const stopServices = await startServices(services, addBackgroundListener);
        setStartup({ state: 'ready', services });
        return stopServices;
      } catch (error) {
        setStartup({ state: 'failed', error });
        return null;
      }
    }
    const started = openAndStartServices();
    return () => void started.then((stopServices) => stopServices?.());
  }, [adapters, attemptCount]);

  return { startup, retry: () => setAttemptCount(attemptCount + 1) };
}
