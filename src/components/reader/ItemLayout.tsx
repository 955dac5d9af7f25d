import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/layout';
import type { ViewerBody } from '../../formats/html/viewerDocument';
import { formatCount } from '../../utils/format';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { BodyView } from './BodyView';
import { useViewerActions } from './viewerActions';

/** The scroll offset at which the first line of the title has left the screen. */
const TITLE_HIDDEN_OFFSET = 40;

interface ItemLayoutProps {
  body: ViewerBody | null;
  bodyLabel: string;
  /** The details above the body. */
  children: ReactNode;
}

function BlockedImagesNote({ imageCount }: { imageCount: number }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name="shield-checkmark" tone="green" size={14} />
      <AppText variant="caption" color="secondary" style={styles.fill}>
        {formatCount(imageCount, 'remote image')} blocked
      </AppText>
    </View>
  );
}

/**
 * A web view without scripts cannot report its content's height. So the body is exactly as tall as
 * the screen and scrolls by itself, and the details slide away as soon as the user scrolls it.
 */
export function ItemLayout({ body, bodyLabel, children }: ItemLayoutProps): ReactElement {
  const { setIsTitleHidden } = useViewerActions();
  const insets = useSafeAreaInsets();
  const isAnimated = !useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const isBodyScrolledRef = useRef(false);
  const isTitleHiddenRef = useRef(false);
  const [viewportHeight, setViewportHeight] = useState(0);

  useEffect(() => () => setIsTitleHidden(false), [setIsTitleHidden]);

  function handleBodyScroll(offsetY: number): void {
    const isBodyScrolled = offsetY > 0;
    if (isBodyScrolled === isBodyScrolledRef.current) {
      return;
    }
    isBodyScrolledRef.current = isBodyScrolled;
    if (isBodyScrolled) {
      scrollViewRef.current?.scrollToEnd({ animated: isAnimated });
    } else {
      scrollViewRef.current?.scrollTo({ y: 0, animated: isAnimated });
    }
  }

  /** A rotation changes the height of the details. */
  function keepDetailsHidden(): void {
    if (isBodyScrolledRef.current && isTitleHiddenRef.current) {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
  }

  function handleScroll(offsetY: number): void {
    isTitleHiddenRef.current = offsetY > TITLE_HIDDEN_OFFSET;
    setIsTitleHidden(isTitleHiddenRef.current);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      bounces={!body}
      showsVerticalScrollIndicator={!body}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onContentSizeChange={keepDetailsHidden}
      style={styles.fill}
    >
      <View style={[styles.details, !body && { paddingBottom: SPACING.lg + insets.bottom }]}>
        {children}
        {body && body.blockedImageCount > 0 && (
          <BlockedImagesNote imageCount={body.blockedImageCount} />
        )}
      </View>
      {body && (
        <BodyView
          body={body}
          label={bodyLabel}
          height={viewportHeight}
          onScroll={handleBodyScroll}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  details: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  note: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
