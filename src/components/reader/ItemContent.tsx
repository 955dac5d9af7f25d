import type { ReactElement } from 'react';
import { KIND_STYLES } from '../../constants/itemKinds';
import type { OpenedItem } from '../../services/reader/openItem';
import type { Timestamp } from '../../types/time';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { ContactDetails } from './ContactDetails';
import { EventDetails } from './EventDetails';
import { GenericDetails } from './GenericDetails';
import { ItemLayout } from './ItemLayout';
import { MailDetails } from './MailDetails';
import { NoteDetails } from './NoteDetails';

interface ItemContentProps {
  openedItem: OpenedItem;
  occurrenceStart: Timestamp | undefined;
}

function renderDetails({ openedItem, occurrenceStart }: ItemContentProps): ReactElement {
  const { record } = openedItem;
  switch (record.kind) {
    case 'mail':
      return <MailDetails {...openedItem} record={record} />;
    case 'event':
      return <EventDetails {...openedItem} record={record} occurrenceStart={occurrenceStart} />;
    case 'contact':
      return <ContactDetails contact={record} />;
    case 'note':
      return <NoteDetails {...openedItem} record={record} />;
    default:
      return <GenericDetails {...openedItem} />;
  }
}

export function ItemContent(props: ItemContentProps): ReactElement {
  const { item, record, body } = props.openedItem;
  const { noun } = KIND_STYLES[record.kind];
  const isBodyMissing = !body && (record.kind === 'mail' || record.kind === 'note');
  return (
    <ItemLayout body={body} bodyLabel={`Text of the ${noun}`}>
      {item.errorCode === 'checksumMismatch' && (
        <Notice
          severity="warning"
          title={`This ${noun} may be damaged`}
          detail="It changed after Outlook exported it, so parts of it can be wrong."
        />
      )}
      {renderDetails(props)}
      {isBodyMissing && (
        <Card isPadded>
          <AppText color="secondary">This {noun} has no text.</AppText>
        </Card>
      )}
    </ItemLayout>
  );
}
