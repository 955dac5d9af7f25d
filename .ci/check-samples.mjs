// Usage: check-samples.mjs DIRECTORY
// Converts and verifies the real archives in DIRECTORY/samples, which hold real names and so are
// not in the repository. Their README gives the expected counts.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const VERIFIED_OUTPUTS = ['mbox', 'eml', 'ics', 'vcf', 'notesHtml'];
const OTHER_OUTPUTS = [
  'csvMail',
  'csvContacts',
  'csvEvents',
  'csvAddresses',
  'pdf',
  'html',
  'attachments',
];

const directory = path.resolve(process.argv[2]);
const samplesDirectory = path.join(directory, 'samples');
const readmeLines = fs.readFileSync(path.join(samplesDirectory, 'README.md'), 'utf8').split('\n');

function getExpectedCounts(fileName) {
  const row = readmeLines.find((line) => line.startsWith(`| \`${fileName}\``));
  assert.ok(row, `README.md has no row for ${fileName}`);
  const [mail, event, contact, note] = row.split('|')[2].match(/\d+/g).map(Number);
  return { mail, event, contact, note };
}

function runHarness(...harnessArguments) {
  const output = execFileSync(process.execPath, [
    'dev/scripts/run-harness.mjs',
    ...harnessArguments,
  ]);
  return JSON.parse(output.toString().trim().split('\n').at(-1));
}

function checkSample(fileName, outputRoot) {
  const archivePath = path.join(samplesDirectory, fileName);
  const expectedCounts = getExpectedCounts(fileName);
  for (const [name, outputs] of Object.entries({
    verified: VERIFIED_OUTPUTS,
    other: OTHER_OUTPUTS,
  })) {
    const { counts, skipped } = runHarness(
      'convert',
      archivePath,
      path.join(outputRoot, name),
      `--outputs=${outputs}`,
      '--expand-recurrence',
    );
    assert.deepEqual({ counts, skipped }, { counts: expectedCounts, skipped: 0 });
  }
  execFileSync(
    'python3',
    [
      path.join(directory, 'tools/verify_export.py'),
      archivePath,
      path.join(outputRoot, 'verified'),
      ...VERIFIED_OUTPUTS,
    ],
    { stdio: 'inherit' },
  );
  const itemCount = Object.values(expectedCounts).reduce((sum, count) => sum + count);
  assert.deepEqual(runHarness('open-items', archivePath), { openedItemCount: itemCount });
}

for (const fileName of fs.readdirSync(samplesDirectory).filter((name) => name.endsWith('.olm'))) {
  const outputRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'mailtrunk-samples-'));
  try {
    checkSample(fileName, outputRoot);
  } catch (error) {
    console.error(`${fileName}: ${error.message}`);
    process.exitCode = 1;
  } finally {
    fs.rmSync(outputRoot, { recursive: true });
  }
}
