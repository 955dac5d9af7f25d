import type { Job } from '../../types/job';

/** Names the way that a job ended. */
export function getEndTitle({ state }: Job): string {
  if (state === 'done') {
    return 'Finished';
  }
  return state === 'cancelled' ? 'Cancelled' : 'Stopped';
}
