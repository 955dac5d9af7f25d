import type { ReactElement } from 'react';
import { Avatar } from '../../components/Avatar';
import { ChoiceRow } from '../../components/ChoiceRow';
import { getAddressCaption } from '../../components/reader/addressCaption';
import { Row } from '../../components/Row';
import type { Person } from '../../types/query';
import { getMailboxLabel } from '../../utils/mailbox';

interface PersonRowProps {
  person: Person;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  onPress: () => void;
}

export function PersonRow({ person, isChecked, onPress }: PersonRowProps): ReactElement {
  const title = getMailboxLabel(person);
  const rowProps = {
    title,
    titleLineCount: 1,
    caption: getAddressCaption(person),
    captionLineCount: 1,
    leading: <Avatar name={title} />,
  };
  return isChecked === undefined ? (
    <Row {...rowProps} onPress={onPress} />
  ) : (
    <ChoiceRow {...rowProps} control="checkbox" isChecked={isChecked} onChange={onPress} />
  );
}
