import { useState, type ReactElement } from 'react';
import { ArchiveSheets, type ArchiveSheet } from '../../components/archives/ArchiveSheets';
import { useAppNavigation } from '../../navigation/routes';
import type { Archive } from '../../types/model';
import { ArchiveCard } from './ArchiveCard';
import { SwipeToDelete } from './SwipeToDelete';

export function ArchiveListItem({ archive }: { archive: Archive }): ReactElement {
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<ArchiveSheet | null>(null);
  return (
    <>
      <SwipeToDelete onDelete={() => setOpenSheet('delete')}>
        {(isSwiped) => (
          <ArchiveCard
            archive={archive}
            onPress={() =>
              !isSwiped && navigation.navigate('ArchiveDetail', { archiveId: archive.id })
            }
            onLongPress={() => !isSwiped && setOpenSheet('menu')}
            onRename={() => setOpenSheet('rename')}
            onDelete={() => setOpenSheet('delete')}
          />
        )}
      </SwipeToDelete>
      <ArchiveSheets archive={archive} openSheet={openSheet} onChange={setOpenSheet} />
    </>
  );
}
