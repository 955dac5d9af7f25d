import fs from 'node:fs';
import { createAppContainer } from '../../../tests/support/expoMocks/device';
import { createExpoFileSystem } from './expoFileSystem';

let container;
let fileSystem;
let directory;

beforeEach(() => {
  container = createAppContainer();
  fileSystem = createExpoFileSystem();
  directory = fileSystem.directories.exports;
});

const hasCode = (code) => expect.objectContaining({ code });

test('the data directory is hidden inside the document directory, and exports are not', () => {
  expect(fs.readdirSync(`${container}/Documents`).sort()).toEqual(['.data', 'Exports', 'Inbox']);
});

test.each([
  'a#b.eml',
  '100%.eml',
  '%41.eml',
  'why?.eml',
  'a b+c&d.eml',
  '[x] {y}.eml',
  '会議😀.eml',
])('a file named %s is written under exactly that name', (name) => {
  fileSystem.createDirectory(`${directory}/${name}`);

  fileSystem.openFile(`${directory}/${name}/${name}`, 'write').close();

  expect(fs.readdirSync(directory, { recursive: true })).toEqual([name, `${name}/${name}`]);
});

test.each([-1, NaN, Infinity, 0.5])('the offset %d never reaches the native handle', (offset) => {
  const file = fileSystem.openFile(`${directory}/file`, 'write');

  expect(() => file.readBytes(offset, 1)).toThrow(hasCode('ioError'));
  file.close();
});

test('a closed handle rejects a read without seeking', () => {
  const file = fileSystem.openFile(`${directory}/file`, 'write');
  file.close();

  expect(() => file.readBytes(0, 1)).toThrow(hasCode('ioError'));
});

test('moving a missing file keeps the destination', () => {
  fs.writeFileSync(`${directory}/kept`, 'content');

  expect(() => fileSystem.movePath(`${directory}/missing`, `${directory}/kept`)).toThrow(
    hasCode('fileNotFound'),
  );

  expect(fs.readFileSync(`${directory}/kept`, 'utf8')).toBe('content');
});

test('moving a file onto a directory keeps the directory', () => {
  fs.mkdirSync(`${directory}/kept/child`, { recursive: true });
  fs.writeFileSync(`${directory}/file`, '');

  expect(() => fileSystem.movePath(`${directory}/file`, `${directory}/kept`)).toThrow();

  expect(fs.readdirSync(`${directory}/kept`)).toEqual(['child']);
});
