import { buildFileName, UniqueNameAllocator } from '../../formats/fileNames';
import type { ExportFolder } from '../../types/exporter';
import type { Folder, FolderKind } from '../../types/model';
import { encodeUtf8 } from '../../utils/bytes';
import { buildFolderTree, flattenFolderTree } from '../../utils/folderTree';

const LOCAL_ACCOUNT_NAME = 'On My Computer';

/** Leaves room for the output directory and a file name within the 1,024 bytes of an iOS path. */
const MAX_PARENT_PATH_BYTES = 200;

/** A directory with such a name would collide with the file of a sibling folder. */
const OUTPUT_EXTENSION_PATTERN = /\.(mbox|eml|ics|vcf|html|pdf|csv)$/i;

const KIND_ORDER: readonly FolderKind[] = ['mail', 'calendar', 'tasks', 'contacts', 'notes'];

/** Tasks are written beside the calendars, so they share their names. */
function getNamespace(folder: Folder): FolderKind {
  return folder.kind === 'tasks' ? 'calendar' : folder.kind;
}

/** Returns an archive's folders in the order of processing, each with its output path. */
export function listExportFolders(folders: readonly Folder[]): ExportFolder[] {
  const sortedFolders = KIND_ORDER.flatMap((kind) =>
    flattenFolderTree(buildFolderTree(folders.filter((folder) => folder.kind === kind))),
  );
  return [...new Set(sortedFolders.map(getNamespace))].flatMap((namespace) =>
    assignPaths(sortedFolders.filter((folder) => getNamespace(folder) === namespace)),
  );
}

/** Each of `folders` comes after its parent. */
function assignPaths(folders: readonly Folder[]): ExportFolder[] {
  const allocators = new Map<string, UniqueNameAllocator>();
  const appendSegment = (parentSegments: string[], name: string): string[] => {
    const parentPath = parentSegments.join('/');
    if (encodeUtf8(parentPath).length > MAX_PARENT_PATH_BYTES) {
      return appendSegment(parentSegments.slice(0, -1), name);
    }
    const allocator = allocators.get(parentPath) ?? new UniqueNameAllocator();
    allocators.set(parentPath, allocator);
    const stem = buildFileName(name, '').replace(OUTPUT_EXTENSION_PATTERN, '_$1');
    return [...parentSegments, allocator.allocateName(stem, '')];
  };

  type Parent = Omit<ExportFolder, 'folder'>;
  const accountNames = new Set(folders.map((folder) => folder.accountName));
  const accounts = new Map<string, Parent>();
  if (accountNames.size > 1) {
    for (const accountName of accountNames) {
      const displayPath = accountName || LOCAL_ACCOUNT_NAME;
      accounts.set(accountName, { pathSegments: appendSegment([], displayPath), displayPath });
    }
  }

  const foldersById = new Map<number | null, ExportFolder>();
  for (const folder of folders) {
    const parent = foldersById.get(folder.parentId) ?? accounts.get(folder.accountName);
    foldersById.set(folder.id, {
      folder,
      pathSegments: appendSegment(parent?.pathSegments ?? [], folder.name),
      displayPath: parent ? `${parent.displayPath} › ${folder.name}` : folder.name,
    });
  }
  return [...foldersById.values()];
}
