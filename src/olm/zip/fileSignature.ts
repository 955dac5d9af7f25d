import { AppError } from '../../types/errors';
import { readView, type ZipSource } from './zipStructure';

/** `!BDN`, read as a big-endian integer. */
const PST_SIGNATURE = 0x2142444e;
/** `PK`, which starts every ZIP structure. */
const ZIP_SIGNATURE = 0x504b;

/** Judges the type of the source by its content, since its name can be anything. */
export function assertZipSignature(source: ZipSource): void {
  const view = readView(source, 0, 4);
  if (view?.getUint32(0) === PST_SIGNATURE) {
    throw new AppError('pstFile', 'The source starts with the PST signature');
  }
  if (view?.getUint16(0) !== ZIP_SIGNATURE) {
    throw new AppError('notZip', 'The source does not start with a ZIP signature');
  }
}
