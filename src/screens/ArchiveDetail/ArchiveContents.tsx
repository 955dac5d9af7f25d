import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AttachmentsRow } from '../../components/archives/AttachmentsRow';
import { CountCards } from '../../components/archives/CountCards';
import { SearchButton } from '../../components/archives/SearchButton';
import { Card } from '../../components/Card';
import { FolderList } from '../../components/folders/FolderList';
import { SPACING } from '../../constants/layout';
import { useUnlockGate } from '../../hooks/useUnlockGate';
import { useAppNavigation } from '../../navigation/routes';
import type { ArchiveDetails } from '../../services/archives/archiveQueries';
import { ArchiveWarnings, UncountedItemsNotice } from './ArchiveNotices';
import { OverviewSection } from './OverviewSection';

export function ArchiveContents(details: ArchiveDetails): ReactElement {
  const navigation = useAppNavigation();
  const runUnlocked = useUnlockGate();
  const archiveId = details.archive.id;
  return (
    <FolderList
      title="Folders"
      folders={details.folders}
      onPressFolder={({ node }) =>
        runUnlocked(() => navigation.navigate('ItemList', { archiveId, folderId: node.folder.id }))
      }
      header={
        <View style={styles.header}>
          <SearchButton archiveId={archiveId} />
          <CountCards
            counts={details.archive.counts}
            onPressKind={(kind) =>
              runUnlocked(() => navigation.navigate('Browse', { archiveId, kind }))
            }
          />
          <ArchiveWarnings {...details} />
        </View>
      }
      footer={
        <View style={styles.footer}>
          <UncountedItemsNotice {...details} />
          {details.overview.attachmentCount > 0 && (
            <Card>
              <AttachmentsRow {...details} />
            </Card>
          )}
          <OverviewSection {...details} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.xs },
  footer: { gap: SPACING.md, paddingTop: SPACING.md },
});
