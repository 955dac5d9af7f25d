import { insertFolder, updateFolderItemCount } from '../../database/folderRepository';
import { getFolderLocation } from '../../olm/entries/entryNames';
import type { Database } from '../../types/database';
import type { FolderKind } from '../../types/model';

/** Deeper levels are joined into the name of the last one. */
export const MAX_FOLDER_DEPTH = 32;

/** The names for items that are in no folder. */
const DEFAULT_FOLDER_NAMES: Record<FolderKind, string> = {
  mail: 'Mail',
  calendar: 'Calendar',
  contacts: 'Contacts',
  notes: 'Notes',
  tasks: 'Tasks',
};

/** Creates an archive's folders as their directories turn up, and counts their items. */
export class FolderRegistry {
  private readonly idsByDirectory = new Map<string, number>();
  private readonly idsByLocation = new Map<string, number>();
  private readonly itemCounts = new Map<number, number>();

  constructor(
    private readonly database: Database,
    private readonly archiveId: number,
  ) {}

  /** Creates the folder and its parents where they do not exist. */
  resolveFolderId(kind: FolderKind, directoryName: string): number {
    const key = `${kind}/${directoryName}`;
    let folderId = this.idsByDirectory.get(key);
    if (folderId === undefined) {
      const { accountName, names } = getFolderLocation(directoryName);
      const parentNames = names.slice(0, -1).slice(0, MAX_FOLDER_DEPTH - 1);
      let parentId: number | null = null;
      for (const name of parentNames) {
        parentId = this.resolveChildId(kind, accountName, parentId, name);
      }
      const name = names.slice(parentNames.length).join('/') || DEFAULT_FOLDER_NAMES[kind];
      folderId = this.resolveChildId(kind, accountName, parentId, name);
      this.idsByDirectory.set(key, folderId);
    }
    return folderId;
  }

  countItem(folderId: number): void {
    this.itemCounts.set(folderId, (this.itemCounts.get(folderId) ?? 0) + 1);
  }

  saveItemCounts(): void {
    this.itemCounts.forEach((count, folderId) =>
      updateFolderItemCount(this.database, folderId, count),
    );
  }

  private resolveChildId(
    kind: FolderKind,
    accountName: string,
    parentId: number | null,
    name: string,
  ): number {
    const key = JSON.stringify([kind, accountName, parentId, name]);
    const folder = { archiveId: this.archiveId, parentId, accountName, name, kind };
    const folderId = this.idsByLocation.get(key) ?? insertFolder(this.database, folder);
    this.idsByLocation.set(key, folderId);
    return folderId;
  }
}
