import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { FOLDER_STYLES, KIND_STYLES } from '../../constants/itemKinds';
import type { JobFolder } from '../../types/job';
import { formatCount, formatNumber } from '../../utils/format';

const NO_BREAK_SPACE = '\u00a0';

function describeFolderCounts(folder: JobFolder): string {
  const { archiveCount, selectedCount, processed, skipped, repeatedMessageIdCount } = folder;
  return [
    `${formatNumber(archiveCount)} in the archive`,
    selectedCount !== archiveCount && `${formatNumber(selectedCount)} chosen`,
    `${formatNumber(processed - skipped)} converted`,
    skipped > 0 && `${formatNumber(skipped)} skipped`,
    repeatedMessageIdCount > 0 && formatCount(repeatedMessageIdCount, 'duplicate'),
  ]
    .filter((part) => part !== false)
    .map((part) => part.replaceAll(' ', NO_BREAK_SPACE))
    .join(' · ');
}

export function ReportFolderRow({ folder }: { folder: JobFolder }): ReactElement {
  const { icon, itemKind } = FOLDER_STYLES[folder.kind];
  const isComplete = folder.processed - folder.skipped === folder.selectedCount;
  return (
    <Row
      icon={icon}
      tone={KIND_STYLES[itemKind].tone}
      title={folder.displayPath}
      caption={describeFolderCounts(folder)}
      trailing={
        <Icon
          name={isComplete ? 'checkmark-circle' : 'warning'}
          tone={isComplete ? 'green' : 'amber'}
        />
      }
    />
  );
}
