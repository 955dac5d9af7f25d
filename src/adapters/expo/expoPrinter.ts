import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { AppError } from '../../types/errors';
import type { FileSystem } from '../../types/fileSystem';
import type { Printer } from '../../types/platform';
import { convertUriToPath } from './fileUri';
import { moveToTemporaryDirectory } from './temporaryFiles';

/** Sizes are in points. */
const LETTER_PAGE = { width: 612, height: 792 };
const A4_PAGE = { width: 595, height: 842 };
const MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH', 'CL', 'CO', 'VE'];

async function printToFile(fileSystem: FileSystem, html: string): Promise<string> {
  const page = LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '') ? LETTER_PAGE : A4_PAGE;
  try {
    const { uri } = await printToFileAsync({ html, ...page, margins: MARGINS });
    return moveToTemporaryDirectory(fileSystem, convertUriToPath(uri));
  } catch (cause) {
    throw new AppError('printFailed', `Printing failed for html.length=${html.length}`, { cause });
  }
}

export function createExpoPrinter(fileSystem: FileSystem): Printer {
  return { printToFile: (html) => printToFile(fileSystem, html) };
}
