import { useState, type ReactElement } from 'react';
import { showErrorToast } from '../../hooks/feedback';
import type { Mailbox } from '../../types/recordParts';
import { formatNumber } from '../../utils/format';
import { getMailboxLabel } from '../../utils/mailbox';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { getAddressCaption } from './addressCaption';
import { copyText, useViewerActions } from './viewerActions';

const INITIAL_ROW_COUNT = 8;
const ROW_COUNT_STEP = 50;

export interface PersonEntry {
  person: Mailbox;
  /** Shown at the end of the row, such as "Cc". */
  headerLabel?: string;
  /** Shown in place of the address, such as "Organizer". */
  roleLabel?: string;
}

function PersonRow({ person, headerLabel, roleLabel }: PersonEntry): ReactElement {
  const { searchPeople } = useViewerActions();
  const name = getMailboxLabel(person);
  const copyAddress = (): void => void copyText(person.address || name).catch(showErrorToast);
  return (
    <Row
      title={name}
      caption={roleLabel ?? getAddressCaption(person)}
      value={headerLabel}
      trailing={headerLabel ? null : undefined}
      leading={<Avatar name={name} size={34} />}
      accessibilityHint="Shows their emails and events"
      accessibilityActions={[{ name: 'copy', label: 'Copy address' }]}
      onAccessibilityAction={copyAddress}
      onLongPress={copyAddress}
      onPress={() => searchPeople([person])}
    />
  );
}

export function PeopleCard({ entries }: { entries: PersonEntry[] }): ReactElement {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = entries.length - rowCount;
  return (
    <Card>
      {entries.slice(0, rowCount).map((entry, index) => (
        <PersonRow key={index} {...entry} />
      ))}
      {hiddenCount > 0 && (
        <Row
          title={`${formatNumber(hiddenCount)} more`}
          trailing={<Icon name="chevron-down" size={18} />}
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </Card>
  );
}
