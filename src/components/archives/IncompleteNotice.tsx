import type { ReactElement } from 'react';
import { Notice } from '../Notice';

/** Belongs on every screen that shows the counts of a truncated archive. */
export function IncompleteNotice(): ReactElement {
  return (
    <Notice
      severity="warning"
      title="This archive is incomplete"
      detail="The file is cut short or damaged, so items may be missing. Everything readable is here. Copy or export it again to get the rest."
    />
  );
}
