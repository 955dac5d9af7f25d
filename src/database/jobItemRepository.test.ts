import { createTestContext } from '../../tests/support/testContext';
import { insertJobItems } from './jobItemRepository';

const ITEM_COUNT = 20_000;
const PAGE_SIZE = 500;

test('adding a page of mail with scattered dates to a long work list writes few pages', async () => {
  const { database } = await createTestContext();
  database.executeScript(`
    WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers LIMIT ${ITEM_COUNT})
    INSERT INTO items (archive_id, folder_id, kind, ordinal, date_utc, source_path, source_offset,
      source_length, attachment_bytes, subject, recipients, body_text_snippet, has_attachments,
      is_read, is_flagged)
    SELECT 1, 1, 'mail', n, n * 7919 % ${ITEM_COUNT}, '', 0, 0, 0, '', '[]', '', 0, 0, 0 FROM numbers`);
  const itemIds = Array.from({ length: ITEM_COUNT }, (_, index) => index + 1);
  insertJobItems(database, 1, itemIds.slice(0, -PAGE_SIZE));
  database.getFirstRow('PRAGMA wal_checkpoint(TRUNCATE)');

  insertJobItems(database, 1, itemIds.slice(-PAGE_SIZE));

  const writtenPageCount = database.getFirstRow('PRAGMA wal_checkpoint(PASSIVE)').log;
  expect(writtenPageCount).toBeLessThan(15);
});
