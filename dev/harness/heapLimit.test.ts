import { spawnSync } from 'node:child_process';
import { MAX_ELEMENT_COUNT, MAX_RECORD_BYTES } from '../../src/olm/xml/limits';
import { createSourceFile } from '../../tests/support/fixtures';
import { createTemporaryDirectory } from '../../tests/support/testContext';

/** Less than one record at the size limit. */
const HEAP_LIMIT_MB = 100;
const MEBIBYTE = 1024 * 1024;

const OVERSIZED_ENTRY = {
  name: 'Local/com.microsoft.__Messages/Inbox/message_00099.xml',
  content: Array(MAX_RECORD_BYTES / MEBIBYTE + 1).fill('a'.repeat(MEBIBYTE)),
};

test.each([
  ['size', { mails: [{}], extraEntries: [OVERSIZED_ENTRY] }],
  ['nesting', { mails: [{}, { xml: `<email>${'<a>'.repeat(1_000_000)}` }] }],
  ['element count', { mails: [{}, { xml: `<email>${'<a/>'.repeat(8 * MAX_ELEMENT_COUNT)}` }] }],
])('a mail past the %s limit is skipped within the heap limit', (_limit, description) => {
  const { path } = createSourceFile(description);

  const { stdout } = spawnSync(
    process.execPath,
    ['dev/scripts/run-harness.mjs', 'convert', path, createTemporaryDirectory(), '--outputs=mbox'],
    {
      encoding: 'utf8',
      env: { ...process.env, NODE_OPTIONS: `--max-old-space-size=${HEAP_LIMIT_MB}` },
    },
  );

  expect(JSON.parse(stdout)).toMatchObject({ processed: 2, skipped: 1 });
});
