import { throwAppError } from './nativeErrors';

test.each([
  ['diskFull', 'You can’t save the file “a” because the volume “Data” is out of space.'],
  ['diskFull', 'The file couldn’t be saved because there isn’t enough space.'],
  ['diskFull', "Unable to write to a file handle: 'No space left on device'"],
  ['diskFull', 'Error code 13: database or disk is full'],
  ['fileNotFound', 'The file “a” doesn’t exist.'],
  ['fileNotFound', '/data/a: open failed: ENOENT (No such file or directory)'],
  ['accessDenied', 'The file “a” couldn’t be opened because you don’t have permission to view it.'],
  ['accessDenied', "Missing 'READ' permission for accessing the file."],
  ['ioError', 'The file “Out of space warning.eml” couldn’t be saved.'],
])('the code is %s for: %s', (code, message) => {
  expect(() => throwAppError(new Error(message))).toThrow(expect.objectContaining({ code }));
});
