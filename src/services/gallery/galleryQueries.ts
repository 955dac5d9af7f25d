import {
  selectAttachmentKeys,
  selectCategoryTotals,
  selectGalleryPage,
} from '../../database/galleryRepository';
import type { AttachmentKey, CategoryTotal, GalleryEntry, GalleryQuery } from '../../types/gallery';
import { assertUnlocked } from '../entitlement/gate';
import type { ServiceContext } from '../serviceContext';

const GALLERY_PAGE_SIZE = 60;

export function listGalleryPage(
  context: ServiceContext,
  query: GalleryQuery,
  lastEntry: GalleryEntry | null,
): GalleryEntry[] {
  assertUnlocked(context);
  return selectGalleryPage(context.database, query, lastEntry, GALLERY_PAGE_SIZE);
}

export function listAttachmentKeys(context: ServiceContext, query: GalleryQuery): AttachmentKey[] {
  assertUnlocked(context);
  return selectAttachmentKeys(context.database, query);
}

export function listCategoryTotals(context: ServiceContext, archiveId: number): CategoryTotal[] {
  assertUnlocked(context);
  return selectCategoryTotals(context.database, archiveId);
}
