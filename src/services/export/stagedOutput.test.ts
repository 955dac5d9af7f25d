import fs from 'node:fs';
import * as fc from 'fast-check';
import { createNodeFileSystem } from '../../../dev/node/nodeFileSystem';
import { createTemporaryDirectory } from '../../../tests/support/testContext';
import { WRITE_BUFFER_BYTES } from './bufferedFile';
import { StagedOutput } from './stagedOutput';

const task = { yieldIfDue: async () => {} };

function createDirectory() {
  const fileSystem = createNodeFileSystem(createTemporaryDirectory());
  const path = fileSystem.directories.exports;
  async function openOutput(state?) {
    const output = new StagedOutput(fileSystem, path);
    await output.open(state);
    return output;
  }
  return { path, openOutput, readText: (name) => fs.readFileSync(`${path}/${name}`, 'utf8') };
}

/** Writes `kept`, takes a checkpoint, writes `lost` and stops. Returns the checkpoint. */
async function interruptFile(directory, { isCommitted = false } = {}) {
  const output = await directory.openOutput();
  const file = output.openFile(['a.txt']);
  file.writeText('kept ');
  const state = await output.flush(task);
  file.writeText('lost in the crash');
  await output.flush(task);
  if (isCommitted) {
    file.commit();
  }
  output.close();
  return state;
}

async function resumeFile(directory, state, text) {
  const output = await directory.openOutput(state);
  const file = output.openFile(['a.txt']);
  file.writeText(text);
  file.commit();
  return output.flush(task);
}

test('a file has its final name only after the commit', async () => {
  const directory = createDirectory();
  const output = await directory.openOutput();
  const file = output.openFile(['Mail', 'a.txt']);
  file.writeText('text');
  await output.flush(task);
  expect(fs.existsSync(`${directory.path}/Mail/a.txt`)).toBe(false);
  file.commit();
  expect(directory.readText('Mail/a.txt')).toBe('text');
});

test('writes of any size around the buffer size arrive in order', async () => {
  const directory = createDirectory();
  const output = await directory.openOutput();
  const write = fc.record({
    character: fc.constantFrom('a', 'é', '会', '😀'),
    count: fc.oneof(fc.nat(10), fc.nat(WRITE_BUFFER_BYTES)),
    isBytes: fc.boolean(),
  });
  const property = fc.property(fc.array(write, { maxLength: 8 }), (writes) => {
    const file = output.openFile(['a.txt']);
    const texts = writes.map(({ character, count }) => character.repeat(count));
    texts.forEach((text, index) =>
      writes[index].isBytes
        ? file.writeBytes(new TextEncoder().encode(text))
        : file.writeText(text),
    );
    file.commit();
    return directory.readText('a.txt') === texts.join('');
  });
  expect(fc.check(property, { seed: 1, numRuns: 30 }).failed).toBe(false);
});

test.each([false, true])(
  'a resumed file continues at the checkpoint (committed after it: %s)',
  async (isCommitted) => {
    const directory = createDirectory();
    const state = await interruptFile(directory, { isCommitted });
    await resumeFile(directory, state, 'and written again in full');
    expect(directory.readText('a.txt')).toBe('kept and written again in full');
  },
);

test('a resumed file that ends earlier keeps no bytes of the first run', async () => {
  const directory = createDirectory();
  const finalState = await resumeFile(directory, await interruptFile(directory), 'end');
  expect(directory.readText('a.txt')).toBe('kept end');
  expect(finalState).toEqual({ openFiles: [], fileCount: 1, outputBytes: 8 });
});

test('a resume refuses an open file that was deleted', async () => {
  const directory = createDirectory();
  const state = await interruptFile(directory);
  fs.rmSync(`${directory.path}/.incomplete`, { recursive: true });
  await expect(directory.openOutput(state)).rejects.toMatchObject({ code: 'outputMissing' });
});

test.each(['..', '', 'a/b'])('the path segment "%s" is refused', async (segment) => {
  const output = await createDirectory().openOutput();
  expect(() => output.openFile([segment, 'a.txt'])).toThrow('not a safe path');
});
