const INSERT_SQL = 'INSERT INTO samples (value) VALUES (?)';
const SELECT_SQL = 'SELECT value FROM samples ORDER BY id';

export function describeDatabaseContract(name, openDatabase) {
  describe(`${name} database`, () => {
    let database;
    const insertValues = (...values) =>
      values.map((value) => database.runStatement(INSERT_SQL, [value]));

    beforeEach(async () => {
      database = await openDatabase();
      database.executeScript('CREATE TABLE samples (id INTEGER PRIMARY KEY, value UNIQUE)');
    });
    afterEach(() => database.close());

    test.each([null, '', '会議 😀', "'; --", 0, -1.5, 5 * 2 ** 32, Number.MAX_SAFE_INTEGER])(
      'returns the bound value %p unchanged',
      (value) => {
        insertValues(value);
        expect(database.getFirstRow(SELECT_SQL)).toEqual({ value });
      },
    );

    test('returns an integer above 32 bits as a number', () => {
      expect(database.getFirstRow('SELECT 5000000000 AS value')).toEqual({ value: 5e9 });
    });

    test('an insert reports its row ID', () => {
      expect(insertValues('a', 'b')[1]).toEqual({ lastInsertRowId: 2, changeCount: 1 });
    });

    test('a delete reports its row count', () => {
      insertValues('a', 'b', 'c');
      expect(database.runStatement('DELETE FROM samples WHERE id > ?', [1]).changeCount).toBe(2);
    });

    test('getFirstRow returns null without a row', () => {
      expect(database.getFirstRow(SELECT_SQL)).toBeNull();
    });

    test('a cached statement starts from its first row again', () => {
      insertValues('a', 'b');
      database.getFirstRow(SELECT_SQL);
      expect(database.getAllRows(SELECT_SQL)).toEqual([{ value: 'a' }, { value: 'b' }]);
    });

    test('getFirstRow leaves no statement open', () => {
      insertValues('a', 'b');
      database.getFirstRow(SELECT_SQL);
      expect(() => database.executeScript('DROP TABLE samples')).not.toThrow();
    });

    test('getAllRows runs a statement with RETURNING once', () => {
      expect(database.getAllRows(`${INSERT_SQL} RETURNING id`, [null])).toEqual([{ id: 1 }]);
      expect(database.getAllRows(SELECT_SQL)).toHaveLength(1);
    });

    test('a rollback discards its writes', () => {
      database.executeScript('BEGIN');
      insertValues('a');
      database.executeScript('ROLLBACK');
      expect(database.getAllRows(SELECT_SQL)).toEqual([]);
    });

    test('invalid SQL throws an AppError', () => {
      expect(() => database.getAllRows('SELECT missing FROM samples')).toThrow(
        expect.objectContaining({ name: 'AppError', code: 'ioError' }),
      );
    });

    test('a statement works again after a constraint failure', () => {
      expect(() => insertValues('a', 'a')).toThrow(expect.objectContaining({ name: 'AppError' }));
      expect(insertValues('b')[0].changeCount).toBe(1);
    });

    test('contentless FTS5 supports phrases and deletion', () => {
      database.executeScript(`
        CREATE VIRTUAL TABLE documents USING fts5(body, content='', contentless_delete=1);
        INSERT INTO documents (rowid, body) VALUES (1, '会 議'), (2, '議 会'), (3, '会 議 室');
        DELETE FROM documents WHERE rowid = 1;
      `);
      const sql = 'SELECT rowid FROM documents WHERE documents MATCH ?';
      expect(database.getAllRows(sql, ['"会 議"'])).toEqual([{ rowid: 3 }]);
    });
  });
}
