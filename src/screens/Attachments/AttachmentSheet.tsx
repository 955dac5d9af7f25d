import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { RADIUS } from '../../constants/layout';
import { useServiceContext } from '../../contexts/AppContext';
import { useShareAnchor } from '../../hooks/useShareAnchor';
import { useAppNavigation } from '../../navigation/routes';
import { openAttachment } from '../../services/reader/attachmentFiles';
import type { GalleryEntry } from '../../types/gallery';
import { AttachmentPreview, hasPreview } from './AttachmentPreview';
import { describeEntry } from './GalleryCells';

export function AttachmentSheet({
  entry,
  onClose,
}: {
  entry: GalleryEntry;
  onClose: () => void;
}): ReactElement {
  const context = useServiceContext();
  const navigation = useAppNavigation();
  const anchor = useShareAnchor();

  function showItem(): void {
    onClose();
    navigation.push('ItemViewer', { itemId: entry.itemId });
  }

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={entry.fileName}
      message={describeEntry(entry)}
      footer={
        <Button
          icon="share-outline"
          label="Open or save"
          onPress={() => openAttachment(context, entry.itemId, entry.attachmentIndex, anchor)}
        />
      }
    >
      {hasPreview(entry) && (
        <AttachmentPreview entry={entry} contentFit="contain" style={styles.preview} />
      )}
      <Card>
        <Row
          icon="attach"
          title={entry.itemSubject || 'No subject'}
          titleLineCount={2}
          caption="Show where it came from"
          onPress={showItem}
        />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADIUS.card },
});
