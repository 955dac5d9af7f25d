import type { Job } from '../../types/job';

/** Returns the title for a job's final state. */
export function getEndTitle({ state }: Job): string {
  if (state === 'done') {
    return 'Finished';
  }
  return state === 'cancelled' ? 'Cancelled' : 'Stopped';
}
