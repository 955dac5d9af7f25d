import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useServiceContext } from '../../contexts/AppContext';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { listInterruptedImports } from '../../services/archives/archiveQueries';
import { deleteArchive } from '../../services/archives/deleteArchive';
import { getCodeMessage } from '../../services/errorMessages';

/** Explains each import that ended because the app was closed, until the user dismisses it. */
export function InterruptedImports(): ReactElement {
  const context = useServiceContext();
  const archives = useServiceQuery(listInterruptedImports, []);
  const { title, advice } = getCodeMessage('importInterrupted');
  return (
    <>
      {archives.map(({ id, displayName }) => (
        <Notice
          key={id}
          severity="warning"
          title={`“${displayName}” was not added`}
          detail={`${title}. ${advice}`}
          action={{ label: 'Dismiss', onPress: () => deleteArchive(context, id) }}
        />
      ))}
    </>
  );
}
