import { addItemCounts } from '../../database/peopleRepository';
import {
  addEntries,
  appendDocuments,
  createPartition,
  getLastPartition,
  insertText,
  isPartitionFull,
  MAX_APPENDED_DOCUMENTS,
  mergePartitionSegments,
} from '../../database/searchPartitionRepository';
import { addMailToThread } from '../../database/threadRepository';
import { runInTransaction } from '../../database/transaction';
import type { Task } from '../../types/task';
import { repeatBatch } from '../../utils/batches';
import type { ServiceContext } from '../serviceContext';
import { assertIndexSpace } from './indexSpace';
import { splitIntoPassages } from './passages';
import { PersonRegistry } from './personRegistry';
import type { SearchableContent } from './searchableContent';
import { BOUNDARY_TOKEN, foldText, getPersonToken } from './tokens';

/** A transaction cannot yield. This limit keeps one at about 25 ms without a JIT. */
const MAX_BATCH_TEXT_LENGTH = 250_000;

/** A longer item is written passage by passage. Each has its own table, so they must be rare. */
export const MAX_DOCUMENT_TEXT_LENGTH = 300_000;

interface IndexedItem {
  itemId: number;
  content: SearchableContent;
}

interface IndexDocument extends IndexedItem {
  /** The folded text of all fields. */
  text: string;
}

function foldFields(fields: string[]): string {
  return fields.map(foldText).join(` ${BOUNDARY_TOKEN} `);
}

/**
 * Appends items, in list order, to an archive's index. Each transaction also stores the position to
 * resume from.
 */
export class IndexWriter {
  private documents: IndexDocument[] = [];
  private textLength = 0;
  private readonly people: PersonRegistry;

  constructor(
    private readonly context: ServiceContext,
    private readonly archiveId: number,
    private readonly task: Task,
  ) {
    this.people = new PersonRegistry(context.database, archiveId);
  }

  async addItem(itemId: number, content: SearchableContent): Promise<void> {
    const fields = [content.subject, ...content.fields];
    if (fields.reduce((length, field) => length + field.length, 0) > MAX_DOCUMENT_TEXT_LENGTH) {
      await this.finishPartition();
      await this.writePassages(itemId, content, fields);
      return;
    }
    const text = foldFields(fields);
    this.documents.push({ itemId, text, content });
    this.textLength += text.length;
    if (
      this.documents.length >= MAX_APPENDED_DOCUMENTS ||
      this.textLength >= MAX_BATCH_TEXT_LENGTH
    ) {
      await this.writeDocuments();
    }
  }

  /** Writes what is pending, and merges the last partition. */
  async finishPartition(): Promise<void> {
    await this.writeDocuments();
    await this.mergeLastPartition();
  }

  private async mergeLastPartition(): Promise<void> {
    const { database } = this.context;
    const partition = getLastPartition(database, this.archiveId);
    if (partition) {
      await repeatBatch(this.task, () => mergePartitionSegments(database, partition.id));
    }
  }

  /** Merges a full partition before the next one starts, so that a resumed pass finishes the merge. */
  private async writeDocuments(): Promise<void> {
    const { database } = this.context;
    const partition = getLastPartition(database, this.archiveId);
    if (this.documents.length > 0 && partition && isPartitionFull(partition)) {
      await this.mergeLastPartition();
      assertIndexSpace(this.context);
    }
    await this.task.yieldIfDue();
    runInTransaction(database, () => {
      const personTokens = this.writeRelations(this.documents);
      const rows = this.documents.map(({ itemId, text }, index) => ({
        itemId,
        text: `${text} ${personTokens[index]}`,
      }));
      appendDocuments(database, this.archiveId, rows);
    });
    this.documents = [];
    this.textLength = 0;
  }

  private async writePassages(
    itemId: number,
    content: SearchableContent,
    fields: string[],
  ): Promise<void> {
    const { database } = this.context;
    assertIndexSpace(this.context);
    const partition = runInTransaction(database, () =>
      createPartition(database, this.archiveId, itemId, 1),
    );
    let rowIndex = 0;
    for (const passage of fields.flatMap(splitIntoPassages)) {
      const text = foldText(passage);
      await this.task.yieldIfDue();
      insertText(database, partition.id, rowIndex++, text);
      await this.task.yieldIfDue();
    }
    runInTransaction(database, () => {
      const [personTokens = ''] = this.writeRelations([{ itemId, content }]);
      insertText(database, partition.id, rowIndex, personTokens);
      addEntries(database, partition, [itemId], 0);
    });
  }

  /** Adds the items to their threads and people, and returns each item's person tokens. */
  private writeRelations(items: IndexedItem[]): string[] {
    const { database } = this.context;
    const personIdsByItem = items.map(({ itemId, content: { threadKeys = [], participants } }) => {
      if (threadKeys.length > 0) {
        addMailToThread(database, this.archiveId, itemId, threadKeys);
      }
      return this.people.resolvePersonIds(participants);
    });
    addItemCounts(database, personIdsByItem.flat());
    return personIdsByItem.map((personIds) => personIds.map(getPersonToken).join(' '));
  }
}
