import type { ServiceContext } from '../serviceContext';
import type { ServiceStore } from '../serviceState';

interface AppActivity {
  isInBackground: boolean;
  /** The number of moves to the background since the launch. */
  backgroundCount: number;
}

const activitiesByStore = new WeakMap<ServiceStore, AppActivity>();

export function getAppActivity({ store }: ServiceContext): AppActivity {
  return activitiesByStore.get(store) ?? { isInBackground: false, backgroundCount: 0 };
}

export function recordAppActivity(context: ServiceContext, isInBackground: boolean): void {
  const backgroundCount = getAppActivity(context).backgroundCount + Number(isInBackground);
  activitiesByStore.set(context.store, { isInBackground, backgroundCount });
}

/** True when the app has been in the background at any time since `earlier` was read. */
export function wasInBackgroundSince(context: ServiceContext, earlier: AppActivity): boolean {
  return (
    earlier.isInBackground || getAppActivity(context).backgroundCount > earlier.backgroundCount
  );
}
