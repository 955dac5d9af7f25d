import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useServiceContext } from '../../contexts/AppContext';
import { useTheme } from '../../contexts/ThemeContext';
import { describeAttachmentSize } from '../../formats/description/attachmentText';
import { showErrorToast } from '../../hooks/feedback';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useShareAnchor } from '../../hooks/useShareAnchor';
import {
  openAttachment,
  writeAttachmentToTemporaryFile,
} from '../../services/reader/attachmentFiles';
import type { RecordAttachment } from '../../types/recordParts';
import { AppText } from '../AppText';
import { Draggable } from '../drag/Draggable';
import { IconTile } from '../IconTile';
import { Touchable } from '../Touchable';
import { getAttachmentStyle } from './attachmentStyle';

interface AttachmentChipProps {
  itemId: number;
  attachment: RecordAttachment;
  attachmentIndex: number;
}

function AttachmentChip({
  itemId,
  attachment,
  attachmentIndex,
}: AttachmentChipProps): ReactElement {
  const context = useServiceContext();
  const theme = useTheme();
  const anchor = useShareAnchor();
  const maxWidth = useHasLargeText() ? 300 : 230;
  const { fileName, mimeType, content } = attachment;
  const isIntact = content.type === 'bytes' || (content.type === 'range' && !content.isDamaged);
  const sizeText = describeAttachmentSize(attachment);
  const openFile = (): Promise<void> => openAttachment(context, itemId, attachmentIndex, anchor);
  return (
    <Draggable
      createFile={() => writeAttachmentToTemporaryFile(context, itemId, attachmentIndex)}
      onFallback={() => void openFile().catch(showErrorToast)}
    >
      {(onLongPress) => (
        <Touchable
          aria-label={`Attachment ${fileName}, ${sizeText}`}
          onPress={openFile}
          onLongPress={onLongPress}
          style={[
            styles.chip,
            { maxWidth, backgroundColor: theme.card, borderColor: theme.border },
          ]}
        >
          {(isPending) => (
            <>
              {isIntact ? (
                <IconTile size={36} {...getAttachmentStyle(mimeType, fileName)} />
              ) : (
                <IconTile size={36} icon="warning" tone="amber" />
              )}
              <View style={styles.text}>
                <AppText variant="label" numberOfLines={1} ellipsizeMode="middle">
                  {fileName}
                </AppText>
                <AppText
                  variant="caption"
                  color={isIntact ? 'secondary' : 'amber'}
                  numberOfLines={1}
                >
                  {isPending ? 'Opening…' : sizeText}
                </AppText>
              </View>
            </>
          )}
        </Touchable>
      )}
    </Draggable>
  );
}

interface AttachmentStripProps {
  itemId: number;
  /** All of the record's attachments, because services address one by its index. */
  attachments: RecordAttachment[];
  hiddenAttachments?: ReadonlySet<RecordAttachment>;
}

export function AttachmentStrip({
  itemId,
  attachments,
  hiddenAttachments,
}: AttachmentStripProps): ReactElement | null {
  const chips = attachments
    .map((attachment, attachmentIndex) => ({ itemId, attachment, attachmentIndex }))
    .filter(({ attachment }) => !hiddenAttachments?.has(attachment));
  if (chips.length === 0) {
    return null;
  }
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      data={chips}
      keyExtractor={({ attachmentIndex }) => String(attachmentIndex)}
      renderItem={({ item: chip }) => <AttachmentChip {...chip} />}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  stripContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  chip: {
    minWidth: 140,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
  },
  text: { flexShrink: 1 },
});
