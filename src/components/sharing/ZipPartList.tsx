import { useState, type ReactElement } from 'react';
import type { NamedZipPart } from '../../services/sharing/shareZip';
import { formatBytes, formatCount } from '../../utils/format';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { Row } from '../Row';

interface ZipPartListProps {
  parts: NamedZipPart[];
  isBusy: boolean;
  onSharePart: (part: NamedZipPart) => Promise<void>;
}

export function ZipPartList({ parts, isBusy, onSharePart }: ZipPartListProps): ReactElement {
  const [openedParts, setOpenedParts] = useState<NamedZipPart[]>([]);

  async function sharePart(part: NamedZipPart): Promise<void> {
    await onSharePart(part);
    setOpenedParts((previous) => [...previous, part]);
  }

  return (
    <>
      <Notice
        severity="info"
        title={`Too large for one ZIP, so it comes in ${parts.length} parts`}
        detail="Share each part, then unzip them all on your computer."
      />
      <Card>
        {parts.map((part, index) => (
          <Row
            key={part.fileName}
            tileIcon={openedParts.includes(part) ? 'checkmark' : 'archive'}
            tone={openedParts.includes(part) ? 'green' : 'blue'}
            title={`Part ${index + 1} of ${parts.length}`}
            caption={`${formatCount(part.fileCount, 'file')} · ${formatBytes(part.byteCount)}`}
            isDisabled={isBusy}
            onPress={() => sharePart(part)}
          />
        ))}
      </Card>
    </>
  );
}
