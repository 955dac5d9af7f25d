import fs from 'node:fs';
import { importFixture } from '../../../tests/support/fixtures';
import { parseCalendar } from '../../../tests/support/icalendar';
import { createTestContext } from '../../../tests/support/testContext';
import { exportItemToTemporaryFile } from '../../services/export/exportItem';

async function exportSingleEvent(attachment) {
  const context = await createTestContext({ unlocked: true });
  await importFixture(context, { events: [{ attachments: [attachment] }] });
  const { path } = await exportItemToTemporaryFile(context, 1, 'native');
  return parseCalendar(fs.readFileSync(path, 'utf8')).getFirstSubcomponent('vevent');
}

test('a single exported event holds the bytes and name of its attachment', async () => {
  const content = 'Second floor. '.repeat(20_000);

  const property = (await exportSingleEvent({ name: '見取図.txt', content })).getFirstProperty(
    'attach',
  );

  expect(atob(String(property.getFirstValue()))).toBe(content);
  expect(property.getParameter('x-filename')).toBe('見取図.txt');
});

test('a single exported event names an attachment that is too large for it', async () => {
  const event = await exportSingleEvent({ name: 'talk.mov', content: new Uint8Array(20_000_001) });

  expect(event.getFirstPropertyValue('description')).toBe(
    'Attachments:\ntalk.mov (too large to include)',
  );
});
