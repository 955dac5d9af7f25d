import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EntryList } from '../../components/items/EntryList';
import { IndexNotice } from '../../components/items/IndexNotice';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../constants/layout';
import { useServiceContext } from '../../contexts/AppContext';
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
    <Screen
      isScrollable={false}
      title="Conversation"
      subtitle={isSingle ? '1 email' : `${formatCount(entries.length, 'email')} · Oldest first`}
      footer={<Button icon="document-text-outline" label="Export as one PDF" onPress={exportPdf} />}
    >
      <IndexNotice progress={progress} title="Some emails may be missing" />
      <EntryList
        entries={entries}
        headerStyle="none"
        layout="conversation"
        currentItemId={isSingle ? undefined : itemId}
        getLocation={({ folderId }) => folderLabels.get(folderId)}
        header={
          <>
            <AppText
              role="heading"
              variant="figure"
              numberOfLines={4}
              style={[styles.text, styles.subject]}
            >
              {subject || 'No subject'}
            </AppText>
            {isSingle && progress.isComplete && (
              <AppText color="secondary" style={styles.text}>
                No other email in this archive belongs to this conversation.
              </AppText>
            )}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  subject: { paddingTop: SPACING.sm },
  text: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
