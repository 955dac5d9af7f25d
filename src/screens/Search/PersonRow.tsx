import type { ReactElement } from 'react';
import { Avatar } from '../../components/Avatar';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Row } from '../../components/Row';
import type { Person } from '../../types/query';
import { formatNumber } from '../../utils/format';
import { getMailboxLabel, isInternetAddress } from '../../utils/mailbox';

interface PersonRowProps {
  person: Person;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  onPress: () => void;
}

export function PersonRow({ person, isChecked, onPress }: PersonRowProps): ReactElement {
  const { name, address, itemCount } = person;
  const title = getMailboxLabel(person);
  const rowProps = {
    title,
    titleLineCount: 1,
    caption: name && isInternetAddress(address) ? address : undefined,
    leading: <Avatar name={title} />,
  };
  return isChecked === undefined ? (
    <Row {...rowProps} value={formatNumber(itemCount)} onPress={onPress} />
  ) : (
    <ChoiceRow {...rowProps} control="checkbox" isChecked={isChecked} onChange={onPress} />
  );
}
