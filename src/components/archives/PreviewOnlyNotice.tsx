import type { ReactElement } from 'react';
import { formatCount } from '../../utils/format';
import { Notice } from '../Notice';

export function PreviewOnlyNotice({ mailCount }: { mailCount: number }): ReactElement {
  return (
    <Notice
      severity="warning"
      title={`${formatCount(mailCount, 'email has', 'emails have')} only a preview`}
      detail="Outlook had not downloaded the full text. Let it finish syncing, then export again."
    />
  );
}
