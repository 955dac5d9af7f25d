import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useServiceContext } from '../../contexts/AppContext';
import { buildSearchIndexes } from '../../services/search/indexing';
import type { IndexProgress } from '../../types/query';
import { formatNumber } from '../../utils/format';
import { Notice } from '../Notice';

interface IndexNoticeProps {
  progress: IndexProgress;
  /** Describes what is missing until the index is complete. */
  title: string;
}

/** Shows nothing once the index is complete. */
export function IndexNotice({ progress, title }: IndexNoticeProps): ReactElement | null {
  const context = useServiceContext();
  const { indexedCount, totalCount, isComplete, isRunning } = progress;
  if (isComplete) {
    return null;
  }
  const counts = `${formatNumber(indexedCount)} of ${formatNumber(totalCount)} items`;
  return (
    <View style={styles.notice}>
      {isRunning ? (
        <Notice severity="info" title={title} detail={`Indexing, newest first: ${counts}`} />
      ) : (
        <Notice
          severity="warning"
          title={title}
          detail={`Indexing stopped at ${counts}. Check that there is free storage.`}
          action={{ label: 'Resume', onPress: () => buildSearchIndexes(context) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
