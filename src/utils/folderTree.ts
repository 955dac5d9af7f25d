import type { Folder } from '../types/model';

export interface FolderNode {
  folder: Folder;
  children: FolderNode[];
  /** The items of the folder and all its subfolders. */
  totalItemCount: number;
}

/** Returns the folder names from the top level down to `folderId`, without the account. */
export function getFolderPath(folders: readonly Folder[], folderId: number): string[] {
  const folder = folders.find(({ id }) => id === folderId);
  if (!folder) {
    return [];
  }
  const parentPath = folder.parentId === null ? [] : getFolderPath(folders, folder.parentId);
  return [...parentPath, folder.name];
}

/** Returns the top-level folders. Siblings keep their order in `folders`. */
export function buildFolderTree(folders: readonly Folder[]): FolderNode[] {
  const foldersByParentId = new Map<number | null, Folder[]>();
  for (const folder of folders) {
    const siblings = foldersByParentId.get(folder.parentId) ?? [];
    siblings.push(folder);
    foldersByParentId.set(folder.parentId, siblings);
  }
  const buildNodes = (parentId: number | null): FolderNode[] =>
    (foldersByParentId.get(parentId) ?? []).map((folder) => {
      const children = buildNodes(folder.id);
      const totalItemCount = children.reduce(
        (sum, child) => sum + child.totalItemCount,
        folder.itemCount,
      );
      return { folder, children, totalItemCount };
    });
  return buildNodes(null);
}

/** Returns the folders of `nodes` and all their subfolders, each before its children. */
export function flattenFolderTree(nodes: readonly FolderNode[]): Folder[] {
  return nodes.flatMap((node) => [node.folder, ...flattenFolderTree(node.children)]);
}
