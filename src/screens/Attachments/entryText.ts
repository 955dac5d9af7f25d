import { getItemTitle } from '../../formats/description/itemTitle';
import type { GalleryEntry } from '../../types/gallery';
import { formatBytes, formatDate } from '../../utils/format';

export function describeSizeAndDate({ size, itemDate }: GalleryEntry): string {
  return itemDate === null ? formatBytes(size) : `${formatBytes(size)} · ${formatDate(itemDate)}`;
}

/** Names the mail or event that the attachment belongs to. */
export function describeSource({ itemSender, itemKind, itemSubject }: GalleryEntry): string {
  return [itemSender, getItemTitle(itemKind, itemSubject)].filter(Boolean).join(' · ');
}
