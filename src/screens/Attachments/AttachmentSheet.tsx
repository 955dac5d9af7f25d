import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { StepSwipe } from '../../components/gestures/StepSwipe';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { KIND_STYLES } from '../../constants/itemKinds';
import { RADIUS, SPACING } from '../../constants/layout';
import { useServiceContext } from '../../contexts/AppContext';
import { useShareAnchor } from '../../hooks/useShareAnchor';
import { useAppNavigation } from '../../navigation/routes';
import { openAttachment } from '../../services/reader/attachmentFiles';
import type { GalleryEntry } from '../../types/gallery';
import { AttachmentPreview, hasPreview } from './AttachmentPreview';
import { describeSizeAndDate, describeSource } from './entryText';

/** Leaves room for the row below the image on a small phone. */
const PREVIEW_WINDOW_FRACTION = 0.36;

interface AttachmentSheetProps {
  entry: GalleryEntry;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (step: number) => void;
  onClose: () => void;
}

export function AttachmentSheet({
  entry,
  hasPrevious,
  hasNext,
  onStep,
  onClose,
}: AttachmentSheetProps): ReactElement {
  const context = useServiceContext();
  const navigation = useAppNavigation();
  const anchor = useShareAnchor();
  const previewHeight = useWindowDimensions().height * PREVIEW_WINDOW_FRACTION;
  const { icon, tone, noun } = KIND_STYLES[entry.itemKind];
  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={entry.fileName}
      message={describeSizeAndDate(entry)}
      footer={
        <View style={styles.footer}>
          <IconButton
            icon="chevron-back"
            label="Previous attachment"
            isDisabled={!hasPrevious}
            onPress={() => onStep(-1)}
          />
          <Button
            icon="share-outline"
            label="Open or save"
            onPress={() => openAttachment(context, entry.itemId, entry.attachmentIndex, anchor)}
            style={styles.openButton}
          />
          <IconButton
            icon="chevron-forward"
            label="Next attachment"
            isDisabled={!hasNext}
            onPress={() => onStep(1)}
          />
        </View>
      }
    >
      {hasPreview(entry) && (
        <StepSwipe onStep={onStep}>
          <AttachmentPreview
            entry={entry}
            contentFit="contain"
            style={[styles.preview, { height: previewHeight }]}
          />
        </StepSwipe>
      )}
      <Card>
        <Row
          tileIcon={icon}
          tone={tone}
          title={`Show the ${noun}`}
          caption={describeSource(entry)}
          captionLineCount={1}
          onPress={() => navigation.push('ItemViewer', { itemId: entry.itemId })}
        />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: RADIUS.card, pointerEvents: 'none' },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  openButton: { flex: 1 },
});
