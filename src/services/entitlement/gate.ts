import { AppError } from '../../types/errors';
import type { ServiceContext } from '../serviceContext';

export function isUnlocked(context: ServiceContext): boolean {
  return context.store.getState().entitlement.unlocked;
}

/** The one gate of the unlocked features. */
export function assertUnlocked(context: ServiceContext): void {
  if (!isUnlocked(context)) {
    throw new AppError('locked', 'entitlement.unlocked is false');
  }
}
