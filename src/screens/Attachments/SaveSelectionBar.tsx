import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SPACING } from '../../constants/layout';
import { useServiceContext } from '../../contexts/AppContext';
import { useAppNavigation } from '../../navigation/routes';
import { listAttachmentKeys } from '../../services/gallery/galleryQueries';
import { startAttachmentJob } from '../../services/gallery/saveAttachments';
import type { AttachmentKey, GalleryQuery } from '../../types/gallery';
import { formatNumber } from '../../utils/format';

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
  const isAllSelected = keys.length === totalCount;

  async function saveSelection(): Promise<void> {
    const job = await startAttachmentJob(context, query.archiveId, keys);
    onChange(null);
    navigation.navigate('Job', { jobId: job.id });
  }

  return (
    <View style={styles.bar}>
      <Button
        variant="text"
        label={isAllSelected ? 'Select none' : 'Select all'}
        onPress={() => onChange(isAllSelected ? [] : listAttachmentKeys(context, query))}
        style={styles.selectAll}
      />
      <Button
        icon="download-outline"
        label={keys.length > 0 ? `Save ${formatNumber(keys.length)}` : 'Save'}
        isDisabled={keys.length === 0}
        onPress={saveSelection}
        style={styles.save}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.md },
  selectAll: { flex: 2 },
  save: { flex: 3 },
});
