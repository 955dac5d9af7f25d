import { toByteArray } from 'base64-js';
import { buildStableUid } from '../../calendar/stableUid';
import type { ContactPhoto, ContactRecord, GroupRecord } from '../../types/contactRecords';
import type {
  ExportContext,
  Exporter,
  ExporterDefinition,
  ExportFolder,
  OutputFile,
} from '../../types/exporter';
import type { Item } from '../../types/model';
import { buildItemFileName } from '../fileNames';
import { buildFolderPath } from '../folderPaths';
import { OUTPUT_DIRECTORIES } from '../outputDirectories';
import { formatContactCard } from './contactCard';
import { formatGroupCards } from './groupCards';

/** iCloud allows 224 KB for a photo and 256 KB for its card, in which the photo is base64. */
const MAX_PHOTO_BASE64_LENGTH = 224_000;

/** A member element of about 150 bytes becomes a card and two lines of the group card. */
const GROUP_GROWTH_FACTOR = 3;

interface VcfState {
  /** True when the current folder's file has a card. */
  hasOpenFile: boolean;
}

function isImage(photo: ContactPhoto): boolean {
  return photo.mimeType.startsWith('image/');
}

function isImportablePhoto(photo: ContactPhoto): boolean {
  return isImage(photo) && photo.base64.length <= MAX_PHOTO_BASE64_LENGTH;
}

function createVcfExporter(
  context: ExportContext,
  state: VcfState | null,
  isPhotoInline: (photo: ContactPhoto) => boolean,
): Exporter<VcfState> {
  let hasOpenFile = state?.hasOpenFile ?? false;

  function openAddressBook(folder: ExportFolder): OutputFile {
    return context.output.openFile(buildFolderPath(OUTPUT_DIRECTORIES.vcf, folder, '.vcf'));
  }

  function openItemFile(
    item: Item,
    folder: ExportFolder,
    qualifier: string,
    extension: string,
  ): OutputFile {
    const directory = buildFolderPath(OUTPUT_DIRECTORIES.vcf, folder, '', qualifier);
    return context.output.openFile([
      ...directory,
      buildItemFileName({ ...item, dateUtc: null }, extension),
    ]);
  }

  function writePhotoFile(photo: ContactPhoto, item: Item, folder: ExportFolder): void {
    const extension = isImage(photo) ? photo.mimeType.replace('image/', '.') : '.bin';
    const file = openItemFile(item, folder, 'photos', extension);
    file.writeBytes(toByteArray(photo.base64));
    file.commit();
    context.logWarning({ code: 'photoSavedSeparately', detail: '' });
  }

  function writeContact(contact: ContactRecord, item: Item, folder: ExportFolder): void {
    const { photo } = contact;
    const isPhotoSeparate = photo !== null && !isPhotoInline(photo);
    const uid = buildStableUid(item.ordinal, contact.displayName, contact.modifiedAt);
    const card = formatContactCard(isPhotoSeparate ? { ...contact, photo: null } : contact, uid);
    if (isPhotoSeparate) {
      writePhotoFile(photo, item, folder);
    }
    openAddressBook(folder).writeText(card);
    hasOpenFile = true;
  }

  function writeGroup(group: GroupRecord, item: Item, folder: ExportFolder): void {
    const cards = formatGroupCards(group, item.ordinal);
    const file = openItemFile(item, folder, 'groups', '.vcf');
    file.writeText(cards);
    file.commit();
  }

  return {
    async writeItem({ item, record }, folder) {
      if (record.kind === 'contact') {
        writeContact(record, item, folder);
      } else if (record.kind === 'group') {
        writeGroup(record, item, folder);
      }
    },
    closeFolder(folder) {
      if (hasOpenFile) {
        openAddressBook(folder).commit();
      }
      hasOpenFile = false;
    },
    getState: () => ({ hasOpenFile }),
  };
}

/** Writes one vCard 3.0 file per address book, and one per group. */
export const vcfExporter: ExporterDefinition<VcfState> = {
  kinds: ['contact', 'group'],
  // Folding adds 4% to a photo.
  estimateBytes: (size, kind) =>
    Math.ceil(size.recordBytes * (kind === 'group' ? GROUP_GROWTH_FACTOR : 1.05)),
  createExporter: (context, state) => createVcfExporter(context, state, isImportablePhoto),
};

/** Keeps any photo in the card, for sharing a single contact. */
export const standaloneVcfExporter: ExporterDefinition<VcfState> = {
  ...vcfExporter,
  createExporter: (context, state) => createVcfExporter(context, state, () => true),
};
