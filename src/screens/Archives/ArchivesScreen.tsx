import type { ReactElement } from 'react';
import { SearchButton } from '../../components/archives/SearchButton';
import { Button } from '../../components/Button';
import { RecentExports } from '../../components/exports/RecentExports';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useAddArchive } from '../../hooks/useAddArchive';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routes';
import { listArchives } from '../../services/archives/archiveQueries';
import { useServiceState } from '../../stores/serviceStore';
import { ArchiveListItem } from './ArchiveListItem';
import { InterruptedImports } from './InterruptedImports';
import { Welcome } from './Welcome';

export function ArchivesScreen({ navigation }: ScreenProps<'Archives'>): ReactElement {
  const archives = useServiceQuery(listArchives, []);
  const isImporting = useServiceState((state) => state.importProgress !== null);
  const { addPickedArchive, addSampleArchive } = useAddArchive();
  const isEmpty = archives.length === 0;
  return (
    <Screen
      title="Archives"
      hasBackButton={false}
      actions={
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={
        <>
          <Button
            label="Add archive"
            icon="add"
            isDisabled={isImporting}
            onPress={addPickedArchive}
          />
          {isEmpty && (
            <Button
              variant="text"
              label="Try a sample archive"
              isDisabled={isImporting}
              onPress={addSampleArchive}
            />
          )}
        </>
      }
    >
      <InterruptedImports />
      {isEmpty ? <Welcome /> : <SearchButton />}
      {archives.map((archive) => (
        <ArchiveListItem key={archive.id} archive={archive} />
      ))}
      <RecentExports />
    </Screen>
  );
}
