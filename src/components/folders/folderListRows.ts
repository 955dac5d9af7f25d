import type { FolderNode } from '../../utils/folderTree';

export interface FolderRowData {
  type: 'folder';
  node: FolderNode;
  depth: number;
  isExpanded: boolean;
  /** Whether the row starts or ends its account's card. */
  isFirst: boolean;
  isLast: boolean;
}

export type FolderListRow = FolderRowData | { type: 'account'; accountName: string };

/** Returns each account's heading, followed by its folders that no collapsed parent hides. */
export function listFolderRows(
  roots: readonly FolderNode[],
  isExpanded: (node: FolderNode, depth: number) => boolean,
): FolderListRow[] {
  function listVisibleNodes(
    node: FolderNode,
    depth: number,
  ): Omit<FolderRowData, 'isFirst' | 'isLast'>[] {
    const row = { type: 'folder', node, depth, isExpanded: isExpanded(node, depth) } as const;
    const children = row.isExpanded ? node.children : [];
    return [row, ...children.flatMap((child) => listVisibleNodes(child, depth + 1))];
  }

  const accountNames = [...new Set(roots.map(({ folder }) => folder.accountName))];
  return accountNames.flatMap((accountName): FolderListRow[] => [
    { type: 'account', accountName },
    ...roots
      .filter(({ folder }) => folder.accountName === accountName)
      .flatMap((root) => listVisibleNodes(root, 0))
      .map((row, index, rows) => ({
        ...row,
        isFirst: index === 0,
        isLast: index === rows.length - 1,
      })),
  ]);
}
