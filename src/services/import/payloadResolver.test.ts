import { readAllItems } from '../../../tests/support/archiveState';
import { importIntoNewContext } from '../../../tests/support/importContexts';
import { encodeUtf8 } from '../../utils/bytes';
import { findArchiveDetails } from '../archives/archiveQueries';

test.each([
  ['outside the attachments directory', 'Local/Calendar/Files/plan_0000'],
  [
    'with a tab in its name',
    'Local/com.microsoft.__Messages/Inbox/com.microsoft.__Attachments/\tid@example.com_0000',
  ],
])('a payload %s is found', async (_location, entryName) => {
  const { context, archive } = await importIntoNewContext({
    mails: [{ attachments: [{ entryName, content: 'data' }] }],
  });
  const [{ attachmentBytes }] = await readAllItems(context, archive.id);
  expect(attachmentBytes).toEqual([encodeUtf8('data')]);
});

test('the overview does not count an attachment whose payload is missing', async () => {
  const { context, archive } = await importIntoNewContext({
    mails: [{ attachments: [{ content: 'data' }, { content: null }] }],
  });
  expect(findArchiveDetails(context, archive.id).overview.attachmentCount).toBe(1);
});
