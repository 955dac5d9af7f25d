import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { FOLDER_STYLES, KIND_STYLES } from '../../constants/itemKinds';
import type { JobFolder } from '../../types/job';
import { formatCount, formatNumber } from '../../utils/format';
import { joinPhrases } from '../../utils/phrases';

function describeFolderCounts(folder: JobFolder): string {
  const { archiveCount, selectedCount, processed, skipped, repeatedMessageIdCount } = folder;
  if (archiveCount === 0) {
    return 'No items of its own';
  }
  const phrases = [
    `${formatNumber(archiveCount)} in the archive`,
    selectedCount !== archiveCount && `${formatNumber(selectedCount)} chosen`,
    `${formatNumber(processed - skipped)} converted`,
    skipped > 0 && `${formatNumber(skipped)} skipped`,
    repeatedMessageIdCount > 0 && formatCount(repeatedMessageIdCount, 'duplicate'),
  ];
  return joinPhrases(phrases.filter((phrase) => phrase !== false));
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
