import { spawnSync } from 'node:child_process';
import { createDirectoryReader, createSourceFile } from '../../tests/support/fixtures';
import { createTemporaryDirectory } from '../../tests/support/testContext';
import { STANDARD_ARCHIVE } from '../fixtures/standardArchive';
import { PROFILES } from './profiles';

function runHarness(...harnessArguments) {
  const { status, stdout } = spawnSync(
    process.execPath,
    ['dev/scripts/run-harness.mjs', ...harnessArguments],
    { encoding: 'utf8' },
  );
  return { status, lastLine: stdout.trim().split('\n').at(-1) };
}

test.each(PROFILES)('convert reports its counts in the %s profile', (profile) => {
  const { path } = createSourceFile(STANDARD_ARCHIVE);

  const { lastLine } = runHarness(
    'convert',
    path,
    createTemporaryDirectory(),
    '--outputs=mbox,ics',
    `--profile=${profile}`,
  );

  expect(JSON.parse(lastLine)).toEqual({
    counts: { mail: 50, event: 5, contact: 10, note: 3 },
    processed: 55,
    skipped: 0,
    importMs: expect.any(Number),
    jobMs: expect.any(Number),
    peakRssBytes: expect.any(Number),
  });
});

test('convert prints a PDF without a JIT', () => {
  const { path } = createSourceFile({ mails: [{}] });
  const outputDirectory = createTemporaryDirectory();

  runHarness('convert', path, outputDirectory, '--outputs=pdf', '--profile=iphone');

  const { listFiles, readText } = createDirectoryReader(outputDirectory);
  const pdfPaths = listFiles().filter((relativePath) => relativePath.endsWith('.pdf'));
  expect(pdfPaths.map(readText)).toEqual([expect.stringMatching(/^%PDF-/)]);
});

test("a failure prints the user's message and exits with 1", () => {
  const { path } = createSourceFile(new TextEncoder().encode('!BDN'.padEnd(512)), 'Mail.pst');

  expect(runHarness('convert', path, createTemporaryDirectory(), '--outputs=mbox')).toEqual({
    status: 1,
    lastLine: expect.stringContaining('Windows .pst files are not supported'),
  });
});

test('search prints the subject of every result', () => {
  const { path } = createSourceFile({ mails: [{ subject: 'Agenda', text: '明日の会議' }, {}] });

  expect(JSON.parse(runHarness('search', path, '会議').lastLine).subjects).toEqual(['Agenda']);
});
