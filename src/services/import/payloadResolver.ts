import {
  findStagedPayload,
  markPayloadStored,
  type StagedPayload,
} from '../../database/stagingRepository';
import { getSortKey, listPayloadNames } from '../../olm/entries/entryNames';
import type { Database } from '../../types/database';
import type { AttachmentContent } from '../../types/recordParts';
import type { ZipEntry } from '../../types/zipEntry';
import type { EntryStore } from './entryStore';

/** Finds the entries that records name as attachments, and stores each when it is first named. */
export class PayloadResolver {
  constructor(
    private readonly database: Database,
    private readonly archiveId: number,
    private readonly entryStore: EntryStore,
    private readonly onChunk: (byteCount: number) => void,
  ) {}

  async resolvePayload(url: string, recordEntry: ZipEntry): Promise<AttachmentContent> {
    const payload = this.findPayload(url, recordEntry);
    if (!payload) {
      return { type: 'missing' };
    }
    const { storedOffset: offset, storedLength: length } = payload;
    if (offset !== null && length !== null) {
      return { type: 'range', offset, length, isDamaged: payload.isDamaged === 1 };
    }
    const { range, condition } = await this.entryStore.storeEntry(payload, this.onChunk);
    const isDamaged = condition !== 'intact';
    markPayloadStored(this.database, payload.id, range, isDamaged);
    return { type: 'range', ...range, isDamaged };
  }

  private findPayload(url: string, { name, headerOffset }: ZipEntry): StagedPayload | null {
    for (const payloadName of listPayloadNames(url, name)) {
      const sortKey = getSortKey(payloadName);
      const payload = findStagedPayload(this.database, this.archiveId, sortKey, headerOffset);
      if (payload) {
        return payload;
      }
    }
    return null;
  }
}
