import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ArchiveNotFound } from '../../components/archives/ArchiveNotFound';
import { ArchiveSheets, type ArchiveSheet } from '../../components/archives/ArchiveSheets';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { SPACING } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useUnlockGate } from '../../hooks/useUnlockGate';
import type { ScreenProps } from '../../navigation/routes';
import { findArchiveDetails, type ArchiveDetails } from '../../services/archives/archiveQueries';
import { useIsUnlocked } from '../../stores/serviceStore';
import { formatBytes, formatPattern } from '../../utils/format';
import { ArchiveContents } from './ArchiveContents';

function describeArchive({ archive, overview: { dateSpan } }: ArchiveDetails): string {
  const size = formatBytes(archive.sourceSize);
  if (!dateSpan) {
    return size;
  }
  const months = [dateSpan.first, dateSpan.last].map((time) => formatPattern(time, 'LLL yyyy'));
  return `${size} · ${[...new Set(months)].join(' to ')}`;
}

function hasItems({ archive }: ArchiveDetails): boolean {
  const counts = [...Object.values(archive.counts), archive.taskCount, archive.groupCount];
  return counts.some((count) => count > 0);
}

export function ArchiveDetailScreen({
  navigation,
  route,
}: ScreenProps<'ArchiveDetail'>): ReactElement {
  const { archiveId } = route.params;
  const runUnlocked = useUnlockGate();
  const isUnlocked = useIsUnlocked();
  const hasLargeText = useHasLargeText();
  const [openSheet, setOpenSheet] = useState<ArchiveSheet | null>(null);
  // The screen keeps showing an archive that it deleted while it slides away.
  const [deletedDetails, setDeletedDetails] = useState<ArchiveDetails | null>(null);
  const details = useServiceQuery(findArchiveDetails, [archiveId]) ?? deletedDetails;
  if (!details) {
    return <ArchiveNotFound />;
  }

  function leaveDeletedArchive(): void {
    setDeletedDetails(details);
    navigation.popToTop();
  }

  const buttonStyle = !hasLargeText && styles.button;
  return (
    <Screen
      title={details.archive.displayName}
      subtitle={describeArchive(details)}
      isScrollable={false}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label="Archive actions"
          onPress={() => setOpenSheet('menu')}
        />
      }
      footer={
        hasItems(details) && (
          <View style={[styles.buttons, !hasLargeText && styles.sideBySide]}>
            <Button
              variant="secondary"
              label="Browse"
              icon={isUnlocked ? 'albums-outline' : 'lock-closed'}
              onPress={() => runUnlocked(() => navigation.navigate('Browse', { archiveId }))}
              style={buttonStyle}
            />
            <Button
              label="Convert"
              icon="swap-horizontal"
              onPress={() => navigation.navigate('Convert', { archiveId })}
              style={buttonStyle}
            />
          </View>
        )
      }
    >
      {hasItems(details) ? (
        <ArchiveContents {...details} />
      ) : (
        <StateView
          icon="archive"
          tone="neutral"
          title="This archive is empty"
          message="Outlook exported no items. Export again, and select the types that you want to keep."
          action={{ label: 'Delete this archive', onPress: () => setOpenSheet('delete') }}
        />
      )}
      <ArchiveSheets
        archive={details.archive}
        openSheet={openSheet}
        onChange={setOpenSheet}
        onDelete={leaveDeletedArchive}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
  sideBySide: { flexDirection: 'row' },
  button: { flex: 1 },
});
