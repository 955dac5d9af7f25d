import { getItem } from '../../database/itemRepository';
import { AppError } from '../../types/errors';
import type { ServiceContext } from '../serviceContext';

/** The system can still show a result after its archive has been deleted. */
export function assertResultExists(context: ServiceContext, itemId: number): void {
  if (getItem(context.database, itemId) === null) {
    throw new AppError('itemNotFound', `The system search result itemId=${itemId} is stale`);
  }
}
