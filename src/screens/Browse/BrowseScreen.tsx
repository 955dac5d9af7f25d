import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ArchiveNotFound } from '../../components/archives/ArchiveNotFound';
import { AttachmentsRow } from '../../components/archives/AttachmentsRow';
import { IncompleteNotice } from '../../components/archives/IncompleteNotice';
import { Card } from '../../components/Card';
import { FolderList } from '../../components/folders/FolderList';
import { IconButton } from '../../components/IconButton';
import { Pill, PillBar } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { KIND_STYLES } from '../../constants/itemKinds';
import { SPACING } from '../../constants/layout';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { findArchiveDetails, type ArchiveDetails } from '../../services/archives/archiveQueries';
import { FOLDER_KINDS, ITEM_KINDS, type ItemKind } from '../../types/model';

/** A null `kind` shows every kind. */
function BrowsedFolders({
  details,
  kind,
}: {
  details: ArchiveDetails;
  kind: ItemKind | null;
}): ReactElement {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { archive, overview } = details;
  const folders = useMemo(
    () =>
      details.folders.filter((folder) =>
        kind === null ? folder.kind !== 'tasks' : folder.kind === FOLDER_KINDS[kind],
      ),
    [details, kind],
  );
  if (folders.length === 0) {
    return (
      <StateView
        icon="folder-open"
        title="Nothing to browse"
        message="This archive has no emails, events, contacts or notes. Convert it to get its tasks."
        action={{
          label: 'Convert',
          onPress: () => navigation.navigate('Convert', { archiveId: archive.id }),
        }}
      />
    );
  }
  const showsAttachments = overview.attachmentCount > 0 && (kind === null || kind === 'mail');
  const showsMonthView = archive.counts.event > 0 && (kind === null || kind === 'event');
  return (
    <FolderList
      folders={folders}
      bottomInset={insets.bottom}
      onPressFolder={({ node }) =>
        navigation.navigate('ItemList', { archiveId: archive.id, folderId: node.folder.id })
      }
      header={
        <View style={styles.header}>
          {archive.isIncomplete && <IncompleteNotice />}
          {(showsAttachments || showsMonthView) && (
            <Card>
              {showsAttachments && <AttachmentsRow {...details} />}
              {showsMonthView && (
                <Row
                  tileIcon="calendar-number"
                  tone="amber"
                  title="Month view"
                  caption="All calendars together"
                  onPress={() => navigation.navigate('CalendarMonth', { archiveId: archive.id })}
                />
              )}
            </Card>
          )}
        </View>
      }
    />
  );
}

export function BrowseScreen({ navigation, route }: ScreenProps<'Browse'>): ReactElement {
  const { archiveId } = route.params;
  const details = useServiceQuery(findArchiveDetails, [archiveId]);
  const [selectedKind, setSelectedKind] = useState(route.params.kind ?? null);
  if (!details) {
    return <ArchiveNotFound />;
  }
  const kinds = ITEM_KINDS.filter((kind) => details.archive.counts[kind] > 0);
  return (
    <Screen
      title="Browse"
      subtitle={details.archive.displayName}
      isScrollable={false}
      actions={
        <IconButton
          icon="search"
          label="Search this archive"
          onPress={() => navigation.navigate('Search', { archiveId })}
        />
      }
    >
      {kinds.length > 1 && (
        <PillBar>
          {[null, ...kinds].map((kind) => (
            <Pill
              key={kind ?? 'all'}
              label={kind === null ? 'All' : KIND_STYLES[kind].typeLabel}
              isSelected={kind === selectedKind}
              onPress={() => setSelectedKind(kind)}
            />
          ))}
        </PillBar>
      )}
      <BrowsedFolders key={selectedKind} details={details} kind={selectedKind} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.xs },
});
