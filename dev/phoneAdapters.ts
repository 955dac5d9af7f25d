import { createExpoAdapters } from '../src/adapters/expoAdapters';
import type { BaseAdapters } from './devEnvironment';
import { createFakeDragSource } from './fakeDragSource';

export function createPhoneAdapters(): BaseAdapters {
  return { ...createExpoAdapters(), DragSource: createFakeDragSource().DragSource };
}
