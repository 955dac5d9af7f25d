import { useEffect, useState, type ReactElement } from 'react';
import { useServiceContext } from '../../contexts/AppContext';
import { showSuccessToast } from '../../hooks/feedback';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useShareAnchor } from '../../hooks/useShareAnchor';
import { getJob } from '../../services/export/jobQueries';
import {
  canShareWithoutZip,
  saveJobOutputCopy,
  shareJobOutput,
} from '../../services/sharing/shareOutput';
import {
  cancelSharing,
  listZipParts,
  shareZipPart,
  type NamedZipPart,
} from '../../services/sharing/shareZip';
import { formatBytes, formatCount } from '../../utils/format';
import { joinPhrases } from '../../utils/phrases';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { KeepAwake } from '../KeepAwakeDuringWork';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { ZipPartList } from './ZipPartList';
import { ZipProgress } from './ZipProgress';

function ShareChoices({ jobId, onClose }: { jobId: number; onClose: () => void }): ReactElement {
  const context = useServiceContext();
  const job = useServiceQuery(getJob, [jobId], ['jobs']);
  const anchor = useShareAnchor();
  const [zipParts, setZipParts] = useState<NamedZipPart[] | null>(null);
  const [zipFraction, setZipFraction] = useState<number | null>(null);

  useEffect(() => () => void cancelSharing(context, jobId), [context, jobId]);

  async function sharePart(part: NamedZipPart): Promise<void> {
    try {
      await shareZipPart(context, job, part, { anchor, onProgress: setZipFraction });
    } finally {
      setZipFraction(null);
    }
  }

  async function shareAsZip(): Promise<void> {
    const parts = await listZipParts(context, job);
    if (parts.length === 1 && parts[0]) {
      await sharePart(parts[0]);
      onClose();
    } else {
      setZipParts(parts);
    }
  }

  async function saveCopy(): Promise<void> {
    if (await saveJobOutputCopy(context, job)) {
      showSuccessToast('Copy saved');
      onClose();
    }
  }

  return (
    <>
      <KeepAwake />
      <AppText color="secondary">
        {job.archiveName} ·{' '}
        {joinPhrases([formatCount(job.fileCount, 'file'), formatBytes(job.outputBytes)])}
      </AppText>
      {zipParts ? (
        <ZipPartList parts={zipParts} isBusy={zipFraction !== null} onSharePart={sharePart} />
      ) : (
        <Card>
          {canShareWithoutZip(context, job) && (
            <Row
              tileIcon="share-outline"
              title="Share"
              caption="To your computer or another app"
              onPress={() => shareJobOutput(context, job, anchor).then(onClose)}
            />
          )}
          <Row
            tileIcon="folder-open"
            title="Save a copy"
            caption="To a folder or a USB drive"
            onPress={saveCopy}
          />
          {job.fileCount > 1 && (
            <Row
              tileIcon="archive"
              title="Share as ZIP"
              caption="Packed into one file"
              onPress={shareAsZip}
            />
          )}
        </Card>
      )}
      {zipFraction !== null && <ZipProgress fraction={zipFraction} />}
    </>
  );
}

interface ShareOutputSheetProps {
  /** Null hides the sheet. */
  jobId: number | null;
  onClose: () => void;
}

/** Shares a job's whole output. Closing the sheet cancels a ZIP that is being written. */
export function ShareOutputSheet({ jobId, onClose }: ShareOutputSheetProps): ReactElement {
  return (
    <Sheet isVisible={jobId !== null} onClose={onClose} title="Share or save">
      {jobId !== null && <ShareChoices jobId={jobId} onClose={onClose} />}
    </Sheet>
  );
}
