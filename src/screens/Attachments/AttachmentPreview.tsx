import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../components/Icon';
import { getAttachmentStyle } from '../../components/reader/attachmentStyle';
import { useServiceContext } from '../../contexts/AppContext';
import { useTheme } from '../../contexts/ThemeContext';
import { requestPreview } from '../../services/gallery/previewFiles';
import type { GalleryEntry } from '../../types/gallery';

const MAX_PREVIEW_BYTES = 40_000_000;

/** SVG is left out, because it can refer to remote content. */
const RASTER_IMAGE_PATTERN = /\.(jpe?g|png|gif|heic|webp|tiff?|bmp)$/i;

export function hasPreview({ fileName, size }: GalleryEntry): boolean {
  return RASTER_IMAGE_PATTERN.test(fileName) && size <= MAX_PREVIEW_BYTES;
}

function usePreviewUri(entry: GalleryEntry): string | null {
  const context = useServiceContext();
  const [preview, setPreview] = useState<{ id: number; uri: string } | null>(null);
  useEffect(() => {
    if (!hasPreview(entry)) {
      return undefined;
    }
    const releasePreview = requestPreview(context, entry, (uri) =>
      setPreview({ id: entry.id, uri }),
    );
    return () => {
      setPreview(null);
      void releasePreview();
    };
  }, [context, entry]);
  return preview?.id === entry.id ? preview.uri : null;
}

interface AttachmentPreviewProps {
  entry: GalleryEntry;
  contentFit?: 'cover' | 'contain';
  style: StyleProp<ViewStyle>;
}

/** The attachment's image, or the icon of its type. */
export function AttachmentPreview({
  entry,
  contentFit = 'cover',
  style,
}: AttachmentPreviewProps): ReactElement {
  const theme = useTheme();
  const uri = usePreviewUri(entry);
  const [shownUri, setShownUri] = useState<string | null>(null);
  const { icon, tone } = getAttachmentStyle(entry.mimeType, entry.fileName);
  const isImageShown = uri !== null && uri === shownUri;
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { backgroundColor: isImageShown ? theme.controlFill : theme.tones[tone].fill },
        style,
      ]}
    >
      {!isImageShown && <Icon name={icon} tone={tone} size={22} />}
      {uri !== null && (
        // A disk cache would keep the image after its archive is deleted.
        <Image
          source={{ uri }}
          alt=""
          cachePolicy="none"
          recyclingKey={uri}
          contentFit={contentFit}
          onLoad={() => setShownUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
