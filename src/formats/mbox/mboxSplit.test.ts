import { buildMailXml } from '../../../dev/fixtures/mailXml';
import { splitMbox } from '../../../tests/support/mailOutput';
import { parseRecord } from '../../olm/parseRecord';
import { createMboxExporter } from './mboxExporter';

const MAX_FILE_BYTES = 5000;
const INBOX = { pathSegments: ['Inbox'] };

function createExporter(state = null) {
  const files = {};
  function openFile(segments) {
    const name = segments.at(-1);
    files[name] = '';
    return {
      getLength: () => files[name].length,
      writeText: (text) => (files[name] += text),
      commit() {},
    };
  }
  return { files, exporter: createMboxExporter({ output: { openFile } }, state, MAX_FILE_BYTES) };
}

async function writeFolder(exporter, folder, bodyLengths) {
  exporter.openFolder(folder);
  for (const length of bodyLengths) {
    const record = parseRecord('mail', buildMailXml({ text: 'line\n'.repeat(length / 5) }), {});
    await exporter.writeItem({ item: { ordinal: 1 }, record }, folder);
  }
}

test('a folder continues in a numbered file before the limit', async () => {
  const { files, exporter } = createExporter();

  await writeFolder(exporter, INBOX, Array(7).fill(500));

  expect(Object.keys(files)).toEqual([
    'Inbox.mbox',
    'Inbox  (part 2).mbox',
    'Inbox  (part 3).mbox',
  ]);
  expect(Math.max(...Object.values(files).map((text) => text.length))).toBeLessThan(MAX_FILE_BYTES);
  expect(Object.values(files).flatMap(splitMbox)).toHaveLength(7);
});

test('a message larger than the limit stays whole', async () => {
  const { files, exporter } = createExporter();

  await writeFolder(exporter, INBOX, [2 * MAX_FILE_BYTES]);

  expect(Object.keys(files)).toEqual(['Inbox.mbox']);
});

test('a resumed job continues in the part that was open', async () => {
  const interrupted = createExporter();
  await writeFolder(interrupted.exporter, INBOX, [4000, 4000]);
  const { files, exporter } = createExporter(interrupted.exporter.getState());

  exporter.openFolder(INBOX);

  expect(Object.keys(files)).toEqual(['Inbox  (part 2).mbox']);
});

test('the folder after a split one starts without a number', async () => {
  const { files, exporter } = createExporter({ partNumber: 2 });
  exporter.openFolder(INBOX);
  exporter.closeFolder(INBOX);

  exporter.openFolder({ pathSegments: ['Sent'] });

  expect(files).toHaveProperty(['Sent.mbox']);
});
