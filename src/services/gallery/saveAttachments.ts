import type { AttachmentKey } from '../../types/gallery';
import type { Job } from '../../types/job';
import { startJob } from '../export/startJob';
import type { ServiceContext } from '../serviceContext';

/** Starts a job that writes exactly the attachments `keys` to the default output location. */
export function startAttachmentJob(
  context: ServiceContext,
  archiveId: number,
  keys: AttachmentKey[],
): Promise<Job> {
  return startJob(context, {
    archiveId,
    outputs: ['attachments'],
    selection: { type: 'items', itemIds: [...new Set(keys.map(({ itemId }) => itemId))] },
    options: { selectedAttachments: keys },
    outputLocation: context.store.getState().settings.outputLocation,
  });
}
