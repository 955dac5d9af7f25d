import { Asset } from 'expo-asset';
import sampleArchiveAsset from '../../assets/sample.olm';
import type { FileSystem } from '../../src/types/fileSystem';
import type { DocumentPicker, SourceFile } from '../../src/types/platform';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: '.olm,.pst',
      onchange: () => resolve(input.files?.[0]),
      oncancel: () => resolve(undefined),
    });
    input.click();
  });
}

/** Like the iOS picker, it returns a temporary copy of the chosen file. */
export function createBrowserDocumentPicker(fileSystem: FileSystem): DocumentPicker {
  async function createTemporaryCopy(name: string, content: Blob): Promise<SourceFile> {
    const bytes = new Uint8Array(await content.arrayBuffer());
    const path = `${fileSystem.directories.temporary}/picked-${Date.now()}`;
    const file = fileSystem.openFile(path, 'write');
    file.writeBytes(0, bytes);
    file.close();
    return { name, size: bytes.length, access: 'temporaryCopy', path };
  }

  return {
    async pickArchive() {
      const file = await chooseFile();
      return file ? createTemporaryCopy(file.name, file) : null;
    },
    async loadSampleArchive() {
      const response = await fetch(Asset.fromModule(sampleArchiveAsset).uri);
      return createTemporaryCopy('Sample archive.olm', await response.blob());
    },
    // No other app can open a file in a page. The developer panel simulates it.
    addIncomingFileListener: () => () => {},
  };
}
