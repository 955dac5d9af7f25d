import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../AppText';
import { ItemViewer } from './ItemViewer';
import type { ReadingPane } from './useReadingPane';

const LIST_WIDTH = 390;

interface SplitViewProps {
  pane: ReadingPane;
  /** The `Screen` of the list. It stays mounted when the window is resized. */
  children: ReactElement;
}

function EmptyPane(): ReactElement {
  return (
    <View style={styles.emptyPane}>
      <AppText color="secondary">What you open appears here.</AppText>
    </View>
  );
}

/** A list with, in a large window, the viewer beside it. */
export function SplitView({ pane, children }: SplitViewProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.row, { backgroundColor: theme.background }]}>
      <View style={pane.isVisible ? [styles.list, { borderColor: theme.border }] : styles.fill}>
        {children}
      </View>
      {pane.shownItem && <ItemViewer isPane params={pane.shownItem} />}
      {pane.isVisible && !pane.shownItem && <EmptyPane />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  list: { width: LIST_WIDTH, borderRightWidth: StyleSheet.hairlineWidth },
  emptyPane: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
