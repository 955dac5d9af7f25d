import type { ReactElement } from 'react';
import { useUnlockGate } from '../../hooks/useUnlockGate';
import { useAppNavigation } from '../../navigation/routes';
import type { ArchiveDetails } from '../../services/archives/archiveQueries';
import { useIsUnlocked } from '../../stores/serviceStore';
import { formatBytes, formatCount } from '../../utils/format';
import { Row } from '../Row';

/** The entry to an archive's attachment gallery. */
export function AttachmentsRow({ archive, overview }: ArchiveDetails): ReactElement {
  const navigation = useAppNavigation();
  const runUnlocked = useUnlockGate();
  return (
    <Row
      tileIcon="attach"
      title="Attachments"
      caption={`${formatCount(overview.attachmentCount, 'file')} · ${formatBytes(overview.attachmentBytes)}`}
      isLocked={!useIsUnlocked()}
      onPress={() =>
        runUnlocked(() => navigation.navigate('Attachments', { archiveId: archive.id }))
      }
    />
  );
}
