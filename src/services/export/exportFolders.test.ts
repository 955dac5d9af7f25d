import { listExportFolders } from './exportFolders';

function listPaths(descriptions) {
  const folders = descriptions.map((description, index) => ({
    id: index + 1,
    parentId: null,
    accountName: '',
    kind: 'mail',
    itemCount: 0,
    ...description,
  }));
  return listExportFolders(folders).map(({ pathSegments }) => pathSegments.join('/'));
}

test('a subfolder is nested below its parent', () => {
  const paths = listPaths([{ name: 'Clients', parentId: 2 }, { name: 'Inbox' }]);
  expect(paths).toEqual(['Inbox', 'Inbox/Clients']);
});

test('a single account is left out of the path', () => {
  expect(listPaths([{ name: 'Inbox', accountName: 'ada@example.com' }])).toEqual(['Inbox']);
});

test('several accounts each get a directory', () => {
  const paths = listPaths([{ name: 'Inbox' }, { name: 'Inbox', accountName: 'ada@example.com' }]);
  expect(paths).toEqual(['On My Computer/Inbox', 'ada@example.com/Inbox']);
});

test('names that differ only in case or in illegal characters stay apart', () => {
  const paths = listPaths([{ name: 'Q1' }, { name: 'q1' }, { name: 'Q:1' }]);
  expect(paths).toEqual(['Q1', 'q1 2', 'Q1 3']);
});

test('a name cannot leave the output directory', () => {
  expect(listPaths([{ name: '..' }, { name: '../../etc' }])).toEqual(['Untitled', 'etc']);
});

test('a folder is not named like the file of its sibling', () => {
  expect(listPaths([{ name: 'Inbox' }, { name: 'Inbox.mbox' }])).toEqual(['Inbox', 'Inbox_mbox']);
});

test('folders of different kinds can share a name', () => {
  const paths = listPaths([{ name: 'Work' }, { name: 'Work', kind: 'contacts' }]);
  expect(paths).toEqual(['Work', 'Work']);
});

test('a task list does not share the name of a calendar', () => {
  const paths = listPaths([
    { name: 'Work', kind: 'tasks' },
    { name: 'Work', kind: 'calendar' },
  ]);
  expect(paths).toEqual(['Work', 'Work 2']);
});

test('very deep nesting gives short paths that are still unique', () => {
  const paths = listPaths(
    Array.from({ length: 40 }, (_, index) => ({ name: 'x'.repeat(90), parentId: index || null })),
  );
  expect(new Set(paths).size).toBe(40);
  expect(Math.max(...paths.map((path) => path.length))).toBeLessThan(500);
});
