import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CountCards } from '../../components/archives/CountCards';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ProgressBar } from '../../components/ProgressBar';
import { Sheet } from '../../components/Sheet';
import { SPACING } from '../../constants/layout';
import { useServiceContext } from '../../contexts/AppContext';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useProgressAnnouncements } from '../../hooks/useProgressAnnouncements';
import { cancelImport } from '../../services/import/importArchive';
import { setImportSheetMinimized, useImportSheetStore } from '../../stores/importSheetStore';
import type { ImportProgress } from '../../types/importProgress';
import { formatBytes, formatPercent } from '../../utils/format';
import { formatRemainingTime } from '../../utils/remainingTime';

function describeAmount({ processedBytes, totalBytes }: ImportProgress): string {
  return processedBytes === 0
    ? `Opening ${formatBytes(totalBytes)}`
    : `${formatBytes(processedBytes)} of ${formatBytes(totalBytes)}`;
}

/** Closing the sheet only moves the import to the activity bar. */
export function ImportProgressSheet({ progress }: { progress: ImportProgress }): ReactElement {
  const context = useServiceContext();
  const hasLargeText = useHasLargeText();
  const isMinimized = useImportSheetStore((state) => state.isMinimized);
  const [isCancelling, setIsCancelling] = useState(false);
  const title = `Reading ${progress.fileName}`;
  const fraction = progress.processedBytes / Math.max(1, progress.totalBytes);
  useProgressAnnouncements(fraction);

  function requestCancellation(): void {
    setIsCancelling(true);
    void cancelImport(context);
  }

  return (
    <Sheet
      isVisible={!isMinimized}
      title={title}
      isTitleHidden
      onClose={() => setImportSheetMinimized(true)}
      footer={
        <View style={styles.buttons}>
          <Button
            variant="text"
            label="Hide"
            onPress={() => setImportSheetMinimized(true)}
            style={styles.flexible}
          />
          <Button
            variant="secondary"
            label={isCancelling ? 'Cancelling' : 'Cancel'}
            isLoading={isCancelling}
            onPress={requestCancellation}
            style={styles.flexible}
          />
        </View>
      }
    >
      <View style={styles.heading}>
        {!hasLargeText && <IconTile icon="archive" size={44} />}
        <View style={styles.flexible}>
          <AppText
            role="heading"
            variant="strong"
            numberOfLines={hasLargeText ? 2 : 1}
            ellipsizeMode="middle"
          >
            {title}
          </AppText>
          <AppText variant="caption" color="secondary">
            {describeAmount(progress)}
          </AppText>
        </View>
        <AppText variant="figure">{formatPercent(fraction)}</AppText>
      </View>
      <View style={styles.bar}>
        <ProgressBar fraction={fraction} label={title} />
        <AppText variant="caption" color="secondary">
          {progress.remainingMs === null
            ? 'Keep Mailtrunk open'
            : `About ${formatRemainingTime(progress.remainingMs)} left`}
        </AppText>
      </View>
      <CountCards counts={progress.counts} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.xs },
  bar: { gap: SPACING.xs },
  flexible: { flex: 1 },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
});
