import { useState, type ReactElement } from 'react';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { showErrorToast } from '../../hooks/feedback';
import type { Mailbox } from '../../types/recordParts';
import { formatNumber } from '../../utils/format';
import { getMailboxLabel, isInternetAddress } from '../../utils/mailbox';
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

/** Returns the address unless it is the label already, or an X.500 path that tells nobody anything. */
export function getAddressCaption(person: Mailbox): string {
  const { address } = person;
  return address !== getMailboxLabel(person) && isInternetAddress(address) ? address : '';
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
