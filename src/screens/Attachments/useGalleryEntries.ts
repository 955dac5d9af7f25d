import { useState } from 'react';
import { useServiceContext } from '../../contexts/AppContext';
import { listGalleryPage } from '../../services/gallery/galleryQueries';
import type { GalleryEntry, GalleryQuery } from '../../types/gallery';

interface GalleryEntries {
  entries: GalleryEntry[];
  loadNextPage: () => void;
}

/** Keeps the loaded pages, so `query` must not change while the component is mounted. */
export function useGalleryEntries(query: GalleryQuery): GalleryEntries {
  const context = useServiceContext();
  const [entries, setEntries] = useState(() => listGalleryPage(context, query, null));

  function loadNextPage(): void {
    const page = listGalleryPage(context, query, entries.at(-1) ?? null);
    if (page.length > 0) {
      setEntries([...entries, ...page]);
    }
  }

  return { entries, loadNextPage };
}
