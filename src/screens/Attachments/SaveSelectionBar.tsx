import type { ReactElement } from 'react';
import { SelectionBar } from '../../components/items/SelectionBar';
import { useServiceContext } from '../../contexts/AppContext';
import { useAppNavigation } from '../../navigation/routes';
import { listAttachmentKeys } from '../../services/gallery/galleryQueries';
import { startAttachmentJob } from '../../services/gallery/saveAttachments';
import type { AttachmentKey, GalleryQuery } from '../../types/gallery';

interface SaveSelectionBarProps {
  query: GalleryQuery;
  totalCount: number;
  keys: AttachmentKey[];
  onChange: (keys: AttachmentKey[] | null) => void;
}

export function SaveSelectionBar({
  query,
  totalCount,
  keys,
  onChange,
}: SaveSelectionBarProps): ReactElement {
  const context = useServiceContext();
  const navigation = useAppNavigation();

  async function saveSelection(): Promise<void> {
    const job = await startAttachmentJob(context, query.archiveId, keys);
    onChange(null);
    navigation.navigate('Job', { jobId: job.id });
  }

  return (
    <SelectionBar
      selectedCount={keys.length}
      totalCount={totalCount}
      onReset={(isAllSelected) => onChange(isAllSelected ? listAttachmentKeys(context, query) : [])}
      action={{ icon: 'download-outline', label: 'Save', onPress: saveSelection }}
    />
  );
}
