import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING } from '../constants/layout';
import { useTheme } from '../contexts/ThemeContext';
import { useScrollOverflow } from '../hooks/useScrollOverflow';
import { ActivityBar } from './ActivityBar';
import { Separator } from './Card';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  /**
   * True scrolls the children, padded and spaced. False lets them fill the screen edge to edge, for
   * a list, a web view or a `StateView`.
   */
  isScrollable?: boolean;
  /** Marks a screen beside another one, which shows the activity bar for both. */
  isPane?: boolean;
  /** The primary action, pinned above the safe area. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, activity bar, keyboard and footer. */
export function Screen({
  isScrollable = true,
  isPane = false,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const { isOverflowing, measurementProps } = useScrollOverflow();
  const isFooterOverContent = Boolean(footer) && (isOverflowing || !isScrollable);
  const scrollEndPadding = SPACING.lg + (footer ? 0 : insets.bottom);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: theme.background }]}
    >
      <View style={[styles.fill, safeAreaStyle]}>
        <View style={styles.column}>
          {!isPane && <ActivityBar />}
          <ScreenHeader {...headerProps} />
        </View>
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            {...measurementProps}
            contentContainerStyle={[
              styles.column,
              styles.content,
              { paddingBottom: scrollEndPadding },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>{children}</View>
        )}
        {isFooterOverContent && <Separator />}
        {Boolean(footer) && (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={styles.footerViewport}
            contentContainerStyle={[
              styles.column,
              styles.footer,
              { paddingBottom: Math.max(insets.bottom, SPACING.lg) },
            ]}
          >
            {footer}
          </ScrollView>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  // With large text or in landscape, a footer can be as tall as the screen.
  footerViewport: { flexGrow: 0, flexShrink: 0, maxHeight: '55%' },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
