import fs from 'node:fs';
import path from 'node:path';
import { writeOlmFile } from '../../dev/fixtures/olmBuilder';
import { describeSourceFile } from '../../dev/node/nodeDocumentPicker';
import { createTemporaryDirectory } from './testContext';

/** Writes a file that is removed after the test, and returns it as an `inPlace` source. */
export function createSourceFile(descriptionOrBytes = {}, name = 'Archive.olm') {
  const filePath = path.join(createTemporaryDirectory(), name);
  if (ArrayBuffer.isView(descriptionOrBytes)) {
    fs.writeFileSync(filePath, descriptionOrBytes);
  } else {
    writeOlmFile(filePath, descriptionOrBytes);
  }
  return describeSourceFile(filePath);
}
