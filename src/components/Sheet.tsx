import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import { useTheme } from '../contexts/ThemeContext';
import { useScrollOverflow } from '../hooks/useScrollOverflow';
import { AppText } from './AppText';
import { Separator } from './Card';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { SheetFrame } from './SheetFrame';

export interface SheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** The heading and the dialog's accessibility label. */
  title: string;
  /** Hides the heading, for content that draws its own. */
  isTitleHidden?: boolean;
  message?: string;
  /** Gives the sheet its full height and leaves scrolling and padding to the content, a list. */
  isFullHeight?: boolean;
  /** Pinned below the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A bottom sheet. Its content is mounted only while it is visible and its screen is in front. */
export function Sheet({
  isVisible,
  onClose,
  title,
  isTitleHidden = false,
  message,
  isFullHeight = false,
  footer,
  children,
}: SheetProps): ReactElement | null {
  const theme = useTheme();
  const isFocused = useIsFocused();
  const { isOverflowing, measurementProps } = useScrollOverflow();
  if (!isVisible || !isFocused) {
    return null;
  }
  const heading = !isTitleHidden && (
    <View style={styles.heading}>
      <AppText role="heading" variant="section" numberOfLines={3} style={styles.title}>
        {title}
      </AppText>
      <IconButton icon="close" label="Close" color={theme.textSecondary} onPress={onClose} />
    </View>
  );
  return (
    <Overlay>
      <SheetFrame label={title} onClose={onClose} isFullHeight={isFullHeight} heading={heading}>
        {isFullHeight ? (
          <View style={styles.fullHeightContent}>{children}</View>
        ) : (
          <ScrollView
            {...measurementProps}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            {Boolean(message) && <AppText color="secondary">{message}</AppText>}
            {children}
          </ScrollView>
        )}
        {Boolean(footer) && (isOverflowing || isFullHeight) && <Separator />}
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </SheetFrame>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  title: { flex: 1 },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  fullHeightContent: { flex: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
