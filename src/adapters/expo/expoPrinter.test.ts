import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { getLocales } from 'expo-localization';
import { createAppContainer, nativeModules } from '../../../tests/support/expoMocks/device';
import { createExpoFileSystem } from './expoFileSystem';
import { createExpoPrinter } from './expoPrinter';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ regionCode: 'US' }]) }));

const { printToFileAsync } = nativeModules.ExpoPrint;

let container;
let printer;

beforeEach(() => {
  container = createAppContainer();
  printer = createExpoPrinter(createExpoFileSystem());
  printToFileAsync.mockImplementation(async () => {
    fs.writeFileSync(`${container}/Caches/print.pdf`, '%PDF');
    return { uri: pathToFileURL(`${container}/Caches/print.pdf`).href };
  });
});

test('the PDF is in the temporary directory, which the next launch empties', async () => {
  const path = await printer.printToFile('<p>Hello</p>');

  expect(path).toContain(`${container}/Caches/Temporary/`);
  expect(fs.readFileSync(path, 'utf8')).toBe('%PDF');
});

test.each([
  ['US', 612],
  ['DE', 595],
])('the page in region %s is %i points wide', async (regionCode, width) => {
  getLocales.mockReturnValueOnce([{ regionCode }]);

  await printer.printToFile('<p>Hello</p>');

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ width }));
});

test('a rendering failure reports printFailed', async () => {
  printToFileAsync.mockRejectedValue(new Error('Error occurred while printing to PDF'));

  await expect(printer.printToFile('')).rejects.toMatchObject({ code: 'printFailed' });
});
