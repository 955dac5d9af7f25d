import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EntryList } from '../../components/items/EntryList';
import { IndexNotice } from '../../components/items/IndexNotice';
import { SplitView } from '../../components/reader/SplitView';
import { useReadingPane } from '../../components/reader/useReadingPane';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../constants/layout';
import { useServiceContext } from '../../contexts/AppContext';
import { getItemTitle } from '../../formats/description/itemTitle';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routes';
import { getConversation } from '../../services/browse/conversation';
import { getFolderLabels } from '../../services/browse/folderLabels';
import { startJob } from '../../services/export/startJob';
import { getIndexProgress } from '../../services/search/indexing';
import { formatCount } from '../../utils/format';

export function ConversationScreen({
  route,
  navigation,
}: ScreenProps<'Conversation'>): ReactElement {
  const { itemId } = route.params;
  const context = useServiceContext();
  const { archiveId, subject, entries } = useServiceQuery(
    getConversation,
    [itemId],
    ['archives', 'index'],
  );
  const progress = useServiceQuery(getIndexProgress, [archiveId], ['index']);
  const folderLabels = useServiceQuery(getFolderLabels, [archiveId]);
  const listedItems = useMemo(() => {
    const itemIds = entries.map(({ item }) => item.id);
    return itemIds.map((listedItemId) => ({ itemId: listedItemId, itemIds }));
  }, [entries]);
  const pane = useReadingPane(listedItems, itemId);
  const isSingle = entries.length === 1;

  async function exportPdf(): Promise<void> {
    const job = await startJob(context, {
      archiveId,
      outputs: ['pdf'],
      selection: { type: 'items', itemIds: entries.map(({ item }) => item.id) },
      options: { combinesPdf: true },
      outputLocation: context.store.getState().settings.outputLocation,
    });
    navigation.push('Job', { jobId: job.id });
  }

  return (
    <SplitView pane={pane}>
      <Screen
        isScrollable={false}
        title={getItemTitle('mail', subject)}
        subtitle={`Conversation · ${formatCount(entries.length, 'email')}`}
        footer={
          <Button icon="document-text-outline" label="Export as one PDF" onPress={exportPdf} />
        }
      >
        <IndexNotice progress={progress} title="Some emails may be missing" />
        <EntryList
          entries={entries}
          pane={pane}
          headerStyle="none"
          layout="conversation"
          initialItemId={isSingle ? undefined : itemId}
          getLocation={({ folderId }) => folderLabels.get(folderId)}
          header={
            isSingle && progress.isComplete ? (
              <AppText color="secondary" style={styles.note}>
                No other email in this archive belongs to this conversation.
              </AppText>
            ) : null
          }
        />
      </Screen>
    </SplitView>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
