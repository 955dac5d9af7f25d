import type { AttachmentCategory, GalleryOrder } from '../../types/gallery';

export const CATEGORY_OPTIONS: { category: AttachmentCategory; label: string; isGrid: boolean }[] =
  [
    { category: 'photo', label: 'Photos', isGrid: true },
    { category: 'pdf', label: 'PDFs', isGrid: false },
    { category: 'document', label: 'Documents', isGrid: false },
    { category: 'other', label: 'Other', isGrid: false },
    { category: 'inlineImage', label: 'Small images', isGrid: true },
  ];

export const DEFAULT_ORDER: GalleryOrder = 'newest';

export const ORDER_OPTIONS: { value: GalleryOrder; title: string }[] = [
  { value: 'newest', title: 'Newest first' },
  { value: 'oldest', title: 'Oldest first' },
  { value: 'largest', title: 'Largest first' },
];
