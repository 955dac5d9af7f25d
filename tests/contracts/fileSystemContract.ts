const matchError = (code) => expect.objectContaining({ name: 'AppError', code });

export function describeFileSystemContract(name, createFileSystem) {
  describe(`${name} file system`, () => {
    let fileSystem;
    let root;

    function writeFile(path, bytes, offset = 0) {
      const file = fileSystem.openFile(`${root}/${path}`, 'write');
      file.writeBytes(offset, Uint8Array.from(bytes));
      file.close();
    }

    function readFile(path, offset = 0, length = 100) {
      const file = fileSystem.openFile(`${root}/${path}`, 'read');
      const bytes = [...file.readBytes(offset, length)];
      file.close();
      return bytes;
    }

    beforeEach(() => {
      fileSystem = createFileSystem();
      root = fileSystem.directories.temporary;
    });

    test.each(['data', 'exports', 'temporary'])('the %s directory exists', (key) => {
      expect(fileSystem.getInfo(fileSystem.directories[key])).toEqual({
        isDirectory: true,
        size: 0,
      });
    });

    test('reads a range', () => {
      writeFile('file', [1, 2, 3, 4]);
      expect(readFile('file', 1, 2)).toEqual([2, 3]);
    });

    test.each([
      [2, [3]],
      [3, []],
      [9, []],
    ])('a read at offset %i stops at the end', (offset, expected) => {
      writeFile('file', [1, 2, 3]);
      expect(readFile('file', offset)).toEqual(expected);
    });

    test('a write keeps the bytes around it', () => {
      writeFile('file', [1, 2, 3]);
      writeFile('file', [9], 1);
      expect(readFile('file')).toEqual([1, 9, 3]);
    });

    test('a write handle reads what it wrote from a view', () => {
      const file = fileSystem.openFile(`${root}/file`, 'write');
      file.writeBytes(0, Uint8Array.of(1, 2, 3, 4).subarray(1, 3));
      expect([file.getSize(), ...file.readBytes(0, 9)]).toEqual([2, 2, 3]);
      file.close();
    });

    test('a later read does not change the bytes of an earlier one', () => {
      writeFile('file', [1, 2]);
      const file = fileSystem.openFile(`${root}/file`, 'read');
      const firstBytes = file.readBytes(0, 1);
      file.readBytes(1, 1);
      file.close();
      expect([...firstBytes]).toEqual([1]);
    });

    test('a read handle cannot write', () => {
      writeFile('file', [1]);
      const file = fileSystem.openFile(`${root}/file`, 'read');
      expect(() => file.writeBytes(0, Uint8Array.of(2))).toThrow(matchError(expect.any(String)));
      file.close();
    });

    test.each([-1, NaN])('rejects the offset %p', (offset) => {
      const file = fileSystem.openFile(`${root}/file`, 'write');
      expect(() => file.readBytes(offset, 1)).toThrow(matchError('ioError'));
      file.close();
    });

    test('opening a missing file for reading fails', () => {
      expect(() => readFile('missing')).toThrow(matchError('fileNotFound'));
    });

    test('opening a file does not create its directory', () => {
      expect(() => writeFile('missing/file', [1])).toThrow(matchError('fileNotFound'));
    });

    test('getInfo returns the size of a file', () => {
      writeFile('file', [1, 2]);
      expect(fileSystem.getInfo(`${root}/file`)).toEqual({ isDirectory: false, size: 2 });
    });

    test('getInfo returns null for a missing path', () => {
      expect(fileSystem.getInfo(`${root}/missing/file`)).toBeNull();
    });

    test('creating an existing directory keeps its content', () => {
      fileSystem.createDirectory(`${root}/parent/child`);
      writeFile('parent/child/file', [1]);
      fileSystem.createDirectory(`${root}/parent`);
      expect(readFile('parent/child/file')).toEqual([1]);
    });

    test('lists only direct children', async () => {
      fileSystem.createDirectory(`${root}/parent/child`);
      writeFile('file', [1]);
      expect((await fileSystem.listDirectory(root)).sort()).toEqual(['file', 'parent']);
    });

    test('listing a missing directory fails', async () => {
      await expect(fileSystem.listDirectory(`${root}/missing`)).rejects.toEqual(
        matchError('fileNotFound'),
      );
    });

    test.each(['100%25 #1?.txt', '会議 [2] + é.eml'])(
      'keeps the name %s literally',
      async (fileName) => {
        writeFile(fileName, [1]);
        expect(await fileSystem.listDirectory(root)).toEqual([fileName]);
      },
    );

    test('a move replaces the destination file', async () => {
      writeFile('source', [1]);
      writeFile('destination', [2, 2]);
      fileSystem.movePath(`${root}/source`, `${root}/destination`);
      expect(await fileSystem.listDirectory(root)).toEqual(['destination']);
      expect(readFile('destination')).toEqual([1]);
    });

    test('a move includes the content of a directory', () => {
      fileSystem.createDirectory(`${root}/source/child`);
      writeFile('source/child/file', [1]);
      fileSystem.movePath(`${root}/source`, `${root}/destination`);
      expect(readFile('destination/child/file')).toEqual([1]);
    });

    test('a move onto an existing directory fails', () => {
      fileSystem.createDirectory(`${root}/source`);
      fileSystem.createDirectory(`${root}/destination`);
      expect(() => fileSystem.movePath(`${root}/source`, `${root}/destination`)).toThrow(
        matchError('ioError'),
      );
    });

    test('a move from a missing source keeps the destination', () => {
      writeFile('destination', [2]);
      expect(() => fileSystem.movePath(`${root}/missing`, `${root}/destination`)).toThrow(
        matchError('fileNotFound'),
      );
      expect(readFile('destination')).toEqual([2]);
    });

    test('deleting a file is idempotent', () => {
      writeFile('file', [1]);
      fileSystem.deleteFile(`${root}/file`);
      fileSystem.deleteFile(`${root}/file`);
      expect(fileSystem.getInfo(`${root}/file`)).toBeNull();
    });

    test('deleting a directory is recursive and idempotent', async () => {
      fileSystem.createDirectory(`${root}/parent/child`);
      writeFile('parent-sibling', [1]);
      await fileSystem.deleteDirectory(`${root}/parent`);
      await fileSystem.deleteDirectory(`${root}/parent`);
      expect(await fileSystem.listDirectory(root)).toEqual(['parent-sibling']);
    });

    test('copies from the URI of a file', async () => {
      writeFile('source #1', [1, 2]);
      await fileSystem.copyFromUri(fileSystem.getFileUri(`${root}/source #1`), `${root}/copy`);
      expect(readFile('copy')).toEqual([1, 2]);
    });

    test('reports free space', () => {
      expect(fileSystem.getAvailableBytes(root)).toBeGreaterThan(0);
    });
  });
}
