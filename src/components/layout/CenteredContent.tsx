import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';

/** Centres the content of a scrollable `Screen` vertically while it is shorter than the window. */
export function CenteredContent({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.content}>{children}</View>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
});
